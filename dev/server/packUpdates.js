import { readFileSync } from 'node:fs';
import path from 'node:path';

import { sumSizeBytes, TOUR_FILE_PATH } from '@sacbe/pack-format';
import { computeMd5 } from '@sacbe/server';

import { appendFreeBox } from './appendFreeBox.js';

const CATALOGUE_URL = '/catalogue.json';

const encodeJson = (value) => Buffer.from(JSON.stringify(value));

/** Returns an in-memory layer of newer pack versions over the files in `outputDirectory`. */
export function createPackUpdates(outputDirectory) {
  const filesByUrl = new Map();
  const readBytes = (url) => filesByUrl.get(url) ?? readFileSync(path.join(outputDirectory, url));
  const readJson = (url) => JSON.parse(readBytes(url));

  /** Stores `bytes` under a new URL and returns the fields that a manifest gives it. */
  function addFile(bytes, extension) {
    const md5 = computeMd5(bytes);
    const url = `/updates/${md5}${extension}`;
    filesByUrl.set(url, bytes);
    return { url, sizeBytes: bytes.length, md5 };
  }

  function updatePack(pack) {
    const version = pack.version + 1;
    const manifestUrl = path.posix.resolve('/', pack.manifestUrl);
    const files = readJson(manifestUrl).files.map((file) => ({
      ...file,
      url: path.posix.resolve(manifestUrl, '..', file.url),
    }));
    const findFile = (packPath) => files.find((file) => file.path === packPath);

    const tourFile = findFile(TOUR_FILE_PATH);
    const tour = readJson(tourFile.url);
    const [{ titles, lang, audioFile: audioPath }] = tour.stations;
    titles[lang] = `${titles[lang].replace(/ \(v\d+\)$/, '')} (v${version})`;
    Object.assign(tourFile, addFile(encodeJson(tour), '.json'));

    const audioFile = findFile(audioPath);
    const audioBytes = appendFreeBox(readBytes(audioFile.url));
    Object.assign(audioFile, addFile(audioBytes, '.m4a'));

    return {
      ...pack,
      version,
      sizeBytes: sumSizeBytes(files),
      manifestUrl: addFile(encodeJson({ version, files }), '.json').url,
    };
  }

  return {
    /** Increments every pack's version, with new audio and a "(v2)" title for its first station. */
    publishUpdate() {
      const catalogue = readJson(CATALOGUE_URL);
      catalogue.version += 1;
      for (const { packs } of catalogue.sites) {
        for (const lang of Object.keys(packs)) {
          packs[lang] = updatePack(packs[lang]);
        }
      }
      filesByUrl.set(CATALOGUE_URL, encodeJson(catalogue));
    },

    clearUpdates: () => filesByUrl.clear(),

    /** Express middleware that serves the files of published updates. */
    serveUpdatedFile(request, response, next) {
      if (filesByUrl.has(request.path)) {
        response.type(path.extname(request.path)).send(filesByUrl.get(request.path));
      } else {
        next();
      }
    },
  };
}
