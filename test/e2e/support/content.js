import { readFileSync } from 'node:fs';
import path from 'node:path';

import { TOUR_FILE_PATH } from '@sacbe/pack-format';

const readJson = (filePath) => JSON.parse(readFileSync(filePath));

/** Returns the stations of Tulum's built pack for `lang`, each with its `title`. */
export function readTulumStations(distDirectory, lang) {
  const { sites } = readJson(path.join(distDirectory, 'catalogue.json'));
  const pack = sites.find(({ id }) => id === 'tulum').packs[lang];
  if (!pack) throw new Error(`The catalogue has no pack for siteId=tulum, lang=${lang}`);
  const manifestPath = path.join(distDirectory, pack.manifestUrl);
  const tourFile = readJson(manifestPath).files.find((file) => file.path === TOUR_FILE_PATH);
  const { stations } = readJson(path.join(path.dirname(manifestPath), tourFile.url));
  return stations.map((station) => ({ ...station, title: station.titles[lang] }));
}
