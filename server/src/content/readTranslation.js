import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { getStationPaths } from './contentPaths.js';
import { hashNarration } from './narrationText.js';
import { readAudio } from './readAudio.js';
import { readContentFile } from './readContentFile.js';
import { AudioMetadataSchema, SiteTextSchema, StationTextSchema } from './schemas.js';

/** Compares the keys of the map `value[field]` with `expectedKeys`. */
function findKeyProblems({ file, value }, field, expectedKeys) {
  const actualKeys = Object.keys(value[field]);
  const createProblem = (key, message) => ({ file, field: `${field}.${key}`, message });
  return [
    ...expectedKeys
      .filter((key) => !actualKeys.includes(key))
      .map((key) => createProblem(key, 'missing translation')),
    ...actualKeys
      .filter((key) => !expectedKeys.includes(key))
      .map((key) => createProblem(key, `unknown field; expected one of ${expectedKeys.join(', ')}`)),
  ];
}

function findCueProblems({ file, value: { cues } }, durationSec) {
  return cues.flatMap(({ startSec, endSec }, index) => {
    const earliestSec = index === 0 ? 0 : cues[index - 1].startSec;
    if (earliestSec <= startSec && startSec < endSec && endSec <= durationSec) {
      return [];
    }
    const message = `expected ${earliestSec} <= startSec < endSec <= ${durationSec} (the audio's duration), received ${startSec} to ${endSec}`;
    return [{ file, field: `cues.${index}`, message }];
  });
}

function readStationTranslation(languageDirectory, station, problems) {
  const { textPath, audioPath, audioMetadataPath } = getStationPaths(languageDirectory, station.id);
  const text = readContentFile(textPath, StationTextSchema, problems);
  if (text.value) {
    const imageNames = station.photos.map((photo) => photo.file);
    problems.push(...findKeyProblems(text, 'captions', imageNames));
  }

  const audio = readAudio(audioPath, problems);
  const metadata = audio && readContentFile(audioMetadataPath, AudioMetadataSchema, problems);
  if (!metadata?.value) {
    return null;
  }
  problems.push(...findCueProblems(metadata, audio.durationSec));
  const { narrationHash, cues, credit } = metadata.value;
  if (text.value && narrationHash !== hashNarration(text.value.narration)) {
    const message = 'the audio is older than this text; synthesize it or import a new recording';
    problems.push({ file: textPath, field: 'narration', message });
  }
  return { ...station, text: text.value, audio, cues, audioCredit: credit };
}

function findPackTextProblems(text, { config, stations }) {
  const landmarkIds = config.value?.landmarks.map((landmark) => landmark.id);
  const problems = landmarkIds ? findKeyProblems(text, 'landmarks', landmarkIds) : [];
  const photos = stations.value.flatMap((station) => station.photos);
  if (!text.value.imageCredit && photos.some((photo) => !photo.credit)) {
    const message = 'missing field; required while a photo in stations.yaml has no credit';
    problems.push({ file: text.file, field: 'imageCredit', message });
  }
  return problems;
}

function findUnlistedStations(stationDirectory, stations) {
  const expectedNames = new Set(stations.map((station) => `${station.id}.yaml`));
  return readdirSync(stationDirectory)
    .filter((name) => /^\w.*\.ya?ml$/.test(name) && !expectedNames.has(name))
    .map((name) => ({
      file: path.join(stationDirectory, name),
      message: 'unknown file; expected <id>.yaml for an id in stations.yaml',
    }));
}

/**
 * Reads one language of a site and appends each violation to `problems`.
 * Returns `{ lang, text, stations }`, where `stations` is null for a language without a pack.
 */
export function readTranslation(languageDirectory, layout, problems) {
  const lang = path.basename(languageDirectory);
  const text = readContentFile(path.join(languageDirectory, 'site.yaml'), SiteTextSchema, problems);
  const stationDirectory = path.join(languageDirectory, 'stations');
  if (!layout.stations.value || !existsSync(stationDirectory)) {
    return { lang, text: text.value, stations: null };
  }

  if (text.value) {
    problems.push(...findPackTextProblems(text, layout));
  }
  problems.push(...findUnlistedStations(stationDirectory, layout.stations.value));
  const stations = layout.stations.value
    .toSorted((first, second) => first.order - second.order)
    .map((station) => readStationTranslation(languageDirectory, station, problems));
  return { lang, text: text.value, stations };
}
