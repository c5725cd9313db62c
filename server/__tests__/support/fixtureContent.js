import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildContent, releaseContent } from '../../src/build/buildContent.js';
import { computeMd5 } from '../../src/content/computeMd5.js';
import { readSites } from '../../src/content/readSites.js';
import { readBuiltPack } from './readBuiltPack.js';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../../dev/fixtures/content');
const SITE_ID = 'sample-ruins';

/** Copies the fixture site to a temporary directory. File arguments are relative to the site. */
export function createFixtureContent() {
  const rootDirectory = mkdtempSync(path.join(tmpdir(), 'sacbe-content-'));
  const contentDirectory = path.join(rootDirectory, 'content');
  const outputDirectory = path.join(rootDirectory, 'dist');
  cpSync(FIXTURE_DIRECTORY, contentDirectory, { recursive: true });

  const getPath = (file) => path.join(contentDirectory, SITE_ID, file);
  const readFile = (file) => readFileSync(getPath(file));
  const writeFile = (file, data) => writeFileSync(getPath(file), data);

  return {
    outputDirectory,
    readFile,
    writeFile,
    replaceText(file, pattern, replacement) {
      const text = readFile(file).toString();
      const editedText = text.replace(pattern, replacement);
      if (editedText === text) {
        throw new Error(`file=${file}: no match for pattern=${pattern}`);
      }
      writeFile(file, editedText);
    },
    copyPath: (source, destination) =>
      cpSync(getPath(source), getPath(destination), { recursive: true }),
    removePath: (file) => rmSync(getPath(file), { recursive: true }),

    build: () => buildContent({ contentDirectory, outputDirectory }),
    release: () => releaseContent({ contentDirectory, outputDirectory }),
    async listProblems() {
      const problems = [];
      await readSites(contentDirectory, problems);
      return problems.map((problem) => ({
        ...problem,
        file: path.relative(getPath(''), problem.file).replaceAll(path.sep, '/'),
      }));
    },

    readPack: (lang) => readBuiltPack(outputDirectory, SITE_ID, lang),
    hashOutput: () =>
      readdirSync(outputDirectory, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => path.join(entry.parentPath, entry.name))
        .map((file) => `${path.relative(outputDirectory, file)} ${computeMd5(readFileSync(file))}`)
        .sort(),
    removeFiles: () => rmSync(rootDirectory, { recursive: true }),
  };
}
