import { readFileSync } from 'node:fs';
import path from 'node:path';

const readJson = (file) => JSON.parse(readFileSync(file, 'utf8'));

/** Follows the catalogue in `outputDirectory` to one pack, as the app does. */
export function readBuiltPack(outputDirectory, siteId, lang) {
  const { sites } = readJson(path.join(outputDirectory, 'catalogue.json'));
  const entry = sites.find((site) => site.id === siteId).packs[lang];
  const manifestPath = path.join(outputDirectory, entry.manifestUrl);
  const manifest = readJson(manifestPath);
  const readFile = (packPath) => {
    const { url } = manifest.files.find((file) => file.path === packPath);
    return readFileSync(path.join(manifestPath, '..', url));
  };
  return { entry, manifest, readFile, tour: JSON.parse(readFile('tour.json')) };
}
