import { parseJson, parseTour, TOUR_FILE_PATH } from '@sacbe/pack-format';
import * as v from 'valibot';

import { InstalledPackSchema } from '../../stores/downloadsStore';
import {
  getContentPath,
  getManifestPath,
  getMarkerPath,
  getPackDirectory,
  getPackRoot,
  getTemporaryPath,
  PACKS_ROOT,
} from './packPaths';

// A manifest is fully validated before it is stored; this only detects a damaged copy.
const StoredManifestSchema = v.object({
  files: v.array(v.object({ path: v.string(), url: v.string(), sizeBytes: v.number() })),
});

// The version of the layout in packPaths.js, recorded in each pack's marker.
const LAYOUT_VERSION = 1;
const MarkerSchema = v.object({ version: v.literal(LAYOUT_VERSION), pack: InstalledPackSchema });

/** Creates the reader and writer of pack directories. packPaths.js shows their layout. */
export function createPackStorage(fileSystem) {
  let temporaryFileCount = 0;

  /** A path is never reused, because a native download can keep writing after it is aborted. */
  function createTemporaryPath(packKey) {
    temporaryFileCount += 1;
    return getTemporaryPath(packKey, temporaryFileCount);
  }

  /** Resolves to null when the file is missing, truncated or does not match `schema`. */
  async function readMetadata(path, schema) {
    try {
      const metadata = JSON.parse(await fileSystem.readText(path));
      return v.is(schema, metadata) ? metadata : null;
    } catch {
      return null;
    }
  }

  const readManifest = (directory) =>
    readMetadata(getManifestPath(directory), StoredManifestSchema);

  async function readMarker(directory) {
    const marker = await readMetadata(getMarkerPath(directory), MarkerSchema);
    return marker?.pack ?? null;
  }

  function writeMarker(pack) {
    const marker = { version: LAYOUT_VERSION, pack };
    return fileSystem.writeText(getMarkerPath(pack.directory), JSON.stringify(marker));
  }

  /** Returns the directory that belongs to `manifest`, and creates it if it does not exist. */
  async function prepareDirectory({ packKey, packVersion, manifest }) {
    const temporaryPath = createTemporaryPath(packKey);
    await fileSystem.writeText(temporaryPath, JSON.stringify(manifest));
    const manifestMd5 = await fileSystem.computeMd5(temporaryPath);
    const directory = getPackDirectory(packKey, packVersion, manifestMd5);
    // Overwriting is not atomic, and the directory can be that of the installed pack.
    if (!(await readManifest(directory))) {
      await fileSystem.moveFile(temporaryPath, getManifestPath(directory));
    }
    return directory;
  }

  async function isFilePresent(directory, file) {
    const path = getContentPath(directory, file.path);
    if ((await fileSystem.getFileSize(path)) !== file.sizeBytes) return false;
    // Hashing blocks JavaScript, so it is repeated only for the file that no tour opens without.
    if (file.path !== TOUR_FILE_PATH || !file.md5) return true;
    return (await fileSystem.computeMd5(path)) === file.md5;
  }

  /** Returns the entries of `manifest` whose file is absent, unreadable or of the wrong size. */
  async function findMissingFiles(directory, manifest) {
    const presenceFlags = await Promise.all(
      manifest.files.map((file) => isFilePresent(directory, file).catch(() => false)),
    );
    return manifest.files.filter((_file, index) => !presenceFlags[index]);
  }

  async function readTourDocument(directory) {
    const path = getContentPath(directory, TOUR_FILE_PATH);
    return parseTour(parseJson(path, await fileSystem.readText(path)));
  }

  const listPackKeys = () => fileSystem.listDirectory(PACKS_ROOT);

  async function listDirectories(packKey) {
    const names = await fileSystem.listDirectory(getPackRoot(packKey));
    return names.map((name) => `${getPackRoot(packKey)}/${name}`);
  }

  /** Maps each md5 to one path per pack directory that lists it. A path may not exist yet. */
  async function indexPathsByMd5() {
    const directories = await Promise.all((await listPackKeys()).map(listDirectories));
    const pathsByMd5 = new Map();
    for (const directory of directories.flat()) {
      const manifest = await readManifest(directory);
      const hashedFiles = manifest?.files.filter((file) => file.md5) ?? [];
      for (const [md5, path] of new Map(hashedFiles.map((file) => [file.md5, file.path]))) {
        pathsByMd5.set(md5, [...(pathsByMd5.get(md5) ?? []), getContentPath(directory, path)]);
      }
    }
    return pathsByMd5;
  }

  /** Deletes everything stored for `packKey` except `retainedDirectories`. */
  async function deleteDirectories(packKey, retainedDirectories) {
    const directories = await listDirectories(packKey);
    const unusedDirectories = directories.filter((path) => !retainedDirectories.includes(path));
    for (const directory of unusedDirectories) {
      // The marker goes first, so that a half-deleted pack is never recovered.
      await fileSystem.deletePath(getMarkerPath(directory));
      await fileSystem.deletePath(directory);
    }
    if (unusedDirectories.length === directories.length) {
      await fileSystem.deletePath(getPackRoot(packKey));
    }
  }

  return {
    createTemporaryPath,
    deleteDirectories,
    findMissingFiles,
    indexPathsByMd5,
    listDirectories,
    listPackKeys,
    prepareDirectory,
    readManifest,
    readMarker,
    readTourDocument,
    writeMarker,
  };
}
