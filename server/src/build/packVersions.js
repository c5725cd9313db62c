import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { readContentFile } from '../content/readContentFile.js';
import { PackVersionsSchema } from '../content/schemas.js';

const getVersionsPath = (contentDirectory) => path.join(contentDirectory, 'pack-versions.json');

/** Returns the last release: `{ catalogue, packs }` of `{ version, sourceHash }` records. */
export function readPackVersions(contentDirectory, problems) {
  const file = getVersionsPath(contentDirectory);
  return existsSync(file)
    ? readContentFile(file, PackVersionsSchema, problems).value
    : { packs: {} };
}

/** Writes `versions` to `pack-versions.json` in `contentDirectory`. */
export function writePackVersions(contentDirectory, versions) {
  writeFileSync(getVersionsPath(contentDirectory), `${JSON.stringify(versions, null, 2)}\n`);
}

/**
 * Increments each record of `versions` whose source hash changed. Returns `{ versions, changedKeys }`.
 * The record of a removed pack stays, so that its version cannot decrease if the pack returns.
 */
export function incrementPackVersions({ versions, packs, catalogueHash }) {
  const changedKeys = [];
  const incrementVersion = (key, record, sourceHash) => {
    if (record?.sourceHash === sourceHash) {
      return record;
    }
    changedKeys.push(key);
    return { version: (record?.version ?? 0) + 1, sourceHash };
  };

  const packRecords = { ...versions.packs };
  for (const { key, sourceHash } of packs) {
    packRecords[key] = incrementVersion(key, packRecords[key], sourceHash);
  }
  const catalogue = incrementVersion('catalogue', versions.catalogue, catalogueHash);
  return { versions: { catalogue, packs: packRecords }, changedKeys };
}
