import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { LANGUAGE_CODES } from '@sacbe/pack-format';

import { assertNoProblems } from '../content/ContentError.js';
import { getStationPaths } from '../content/contentPaths.js';
import { listSubdirectories } from '../content/listSubdirectories.js';
import { readContentFile } from '../content/readContentFile.js';
import { PronunciationsSchema, StationTextSchema } from '../content/schemas.js';
import { NarrationError } from './NarrationError.js';

function selectNames(names, selectedName) {
  return names.filter((name) => selectedName === undefined || name === selectedName);
}

function listStationIds(languageDirectory) {
  const stationDirectory = path.join(languageDirectory, 'stations');
  if (!existsSync(stationDirectory)) return [];
  return readdirSync(stationDirectory)
    .filter((fileName) => /^\w.*\.yaml$/.test(fileName))
    .map((fileName) => path.basename(fileName, '.yaml'))
    .sort();
}

function readPronunciations(languageDirectory, problems) {
  const file = path.join(languageDirectory, 'pronunciation.yaml');
  return existsSync(file) ? readContentFile(file, PronunciationsSchema, problems).value : {};
}

/**
 * Returns one track for each station text that matches the optional `site`, `lang` and `station`:
 * `{ siteId, languageCode, stationId, narration, pronunciations }` and the station's paths.
 */
export function readTracks(contentDirectory, { site, lang, station }) {
  const problems = [];
  const tracks = [];
  for (const siteId of selectNames(listSubdirectories(contentDirectory), site)) {
    for (const languageCode of selectNames(LANGUAGE_CODES, lang)) {
      const languageDirectory = path.join(contentDirectory, siteId, languageCode);
      const pronunciations = readPronunciations(languageDirectory, problems);
      for (const stationId of selectNames(listStationIds(languageDirectory), station)) {
        const paths = getStationPaths(languageDirectory, stationId);
        const text = readContentFile(paths.textPath, StationTextSchema, problems);
        const narration = text.value?.narration;
        tracks.push({ siteId, languageCode, stationId, narration, pronunciations, ...paths });
      }
    }
  }

  assertNoProblems(problems);
  if (tracks.length === 0) {
    const pattern = `${site ?? '*'}/${lang ?? '*'}/stations/${station ?? '*'}.yaml`;
    throw new NarrationError(`No file matches ${path.join(contentDirectory, pattern)}`);
  }
  return tracks;
}
