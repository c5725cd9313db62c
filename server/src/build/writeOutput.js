import {
  copyFileSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import { CATALOGUE_FILE_NAME, SITES_DIRECTORY_NAME } from './outputFiles.js';

function writeFileAtomically(file, destinationPath, temporaryPath) {
  if (file.sourcePath) {
    copyFileSync(file.sourcePath, temporaryPath);
  } else {
    writeFileSync(temporaryPath, file.bytes);
  }
  mkdirSync(path.dirname(destinationPath), { recursive: true });
  renameSync(temporaryPath, destinationPath);
}

function removeOtherFiles(directory, keptPaths) {
  for (const entry of readdirSync(directory, { recursive: true, withFileTypes: true })) {
    const filePath = path.join(entry.parentPath, entry.name);
    if (entry.isFile() && !keptPaths.has(filePath)) {
      rmSync(filePath, { force: true });
    }
  }
}

/**
 * Writes the hashed `files`, then `catalogue`, then removes the files of earlier builds.
 * In that order `outputDirectory` holds a whole catalogue at every moment, even if a write fails.
 */
export function writeOutput({ outputDirectory, files, catalogue }) {
  const catalogueFile = { outputPath: CATALOGUE_FILE_NAME, bytes: JSON.stringify(catalogue) };
  const filesByPath = new Map(
    [...files, catalogueFile].map((file) => [path.join(outputDirectory, file.outputPath), file]),
  );
  const sitesDirectory = path.join(outputDirectory, SITES_DIRECTORY_NAME);
  mkdirSync(sitesDirectory, { recursive: true });

  const temporaryDirectory = mkdtempSync(path.join(outputDirectory, '.build-'));
  try {
    for (const [destinationPath, file] of filesByPath) {
      writeFileAtomically(file, destinationPath, path.join(temporaryDirectory, 'file'));
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
  removeOtherFiles(sitesDirectory, new Set(filesByPath.keys()));
}
