import path from 'node:path/posix';

import { computeMd5 } from '../content/computeMd5.js';

export const CATALOGUE_FILE_NAME = 'catalogue.json';
export const SITES_DIRECTORY_NAME = 'sites';

const URL_HASH_LENGTH = 12;

/**
 * Adds `outputPath` to `asset` (`{ md5, sizeBytes, sourceHash }` with `bytes` or `sourcePath`):
 * `sites/<siteId>/<relativePath>`, with the content hash before the extension.
 */
function createOutputFile(siteId, relativePath, asset) {
  const { dir, name, ext } = path.parse(relativePath);
  const hashedName = `${name}.${asset.md5.slice(0, URL_HASH_LENGTH)}${ext}`;
  return { ...asset, outputPath: path.join(SITES_DIRECTORY_NAME, siteId, dir, hashedName) };
}

/** Returns the output file that holds `value` as JSON. */
export function createJsonFile(siteId, relativePath, value) {
  const bytes = Buffer.from(JSON.stringify(value));
  const md5 = computeMd5(bytes);
  const asset = { bytes, md5, sizeBytes: bytes.length, sourceHash: md5 };
  return createOutputFile(siteId, relativePath, asset);
}

/** Returns the output file of an image of `site`. Every language shares it. */
export function getImageFile(site, imageName) {
  const image = site.images.get(imageName);
  const packPath = `images/${image.fileName}`;
  return { ...createOutputFile(site.id, packPath, image), packPath };
}

/** Returns the output file of the audio of `station` in `lang`. */
export function getAudioFile(site, lang, station) {
  const packPath = `audio/${station.id}.m4a`;
  return { ...createOutputFile(site.id, `${lang}/${packPath}`, station.audio), packPath };
}
