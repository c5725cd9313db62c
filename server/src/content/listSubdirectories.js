import { readdirSync } from 'node:fs';

/** Returns the sorted names of the subdirectories of `directory`, without hidden ones. */
export function listSubdirectories(directory) {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && !entry.name.startsWith('.'))
    .map((entry) => entry.name)
    .sort();
}
