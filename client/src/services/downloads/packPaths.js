// Layout, relative to the document directory:
//
//   packs/<packKey>/
//     temporary/                      Files that are not verified yet
//     <packVersion>-<manifest md5>/   A pack directory
//       manifest.json                 Written first
//       files/<path>                  Verified files only
//       installed.json                The marker, written last: a copy of the pack's record

export const PACKS_ROOT = 'packs';

export const getPackRoot = (packKey) => `${PACKS_ROOT}/${packKey}`;

export const getTemporaryPath = (packKey, name) => `${getPackRoot(packKey)}/temporary/${name}`;

/** The digest separates two publications that have the same `packVersion`. */
export const getPackDirectory = (packKey, packVersion, manifestMd5) =>
  `${getPackRoot(packKey)}/${packVersion}-${manifestMd5}`;

export const getManifestPath = (directory) => `${directory}/manifest.json`;

export const getContentPath = (directory, path) => `${directory}/files/${path}`;

export const getMarkerPath = (directory) => `${directory}/installed.json`;
