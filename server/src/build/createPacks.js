import path from 'node:path/posix';

import { parseManifest, parseTour, sumSizeBytes, TOUR_FILE_PATH } from '@sacbe/pack-format';

import { computeMd5 } from '../content/computeMd5.js';
import { createTour } from './createTour.js';
import { createJsonFile, getAudioFile, getImageFile } from './outputFiles.js';

/** The output holds only relative URLs; validating them needs some base to resolve against. */
export const VALIDATION_BASE_URL = 'https://host.invalid/';

function createPack(site, translation) {
  const { lang } = translation;
  const tour = createTour(site, translation);
  parseTour(tour);
  const files = [
    { ...createJsonFile(site.id, `${lang}/${TOUR_FILE_PATH}`, tour), packPath: TOUR_FILE_PATH },
    ...translation.stations.map((station) => getAudioFile(site, lang, station)),
    ...[...site.images.keys()].sort().map((imageName) => getImageFile(site, imageName)),
  ];
  return {
    key: `${site.id}/${lang}`,
    siteId: site.id,
    lang,
    files,
    sizeBytes: sumSizeBytes(files),
    durationSec: tour.stations.reduce((totalSec, station) => totalSec + station.durationSec, 0),
    // An image counts by its source bytes, because sharp's output can differ between platforms.
    sourceHash: computeMd5(JSON.stringify(files.map((file) => [file.packPath, file.sourceHash]))),
  };
}

/** Returns one pack for each language of `site` that has stations. */
export function createPacks(site) {
  return site.translations
    .filter((translation) => translation.stations)
    .map((translation) => createPack(site, translation));
}

/** Returns the output file that holds the manifest of `pack` at `version`. */
export function createManifestFile(pack, version) {
  const tourFile = pack.files.find((file) => file.packPath === TOUR_FILE_PATH);
  const manifestDirectory = path.dirname(tourFile.outputPath);
  const manifest = {
    version,
    files: pack.files.map((file) => ({
      path: file.packPath,
      url: path.relative(manifestDirectory, file.outputPath),
      sizeBytes: file.sizeBytes,
      md5: file.md5,
    })),
  };
  parseManifest(manifest, VALIDATION_BASE_URL);
  return createJsonFile(pack.siteId, `${pack.lang}/manifest.json`, manifest);
}
