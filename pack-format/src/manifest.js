import * as v from 'valibot';

import { MAX_FILE_COUNT, MAX_JSON_BYTES, MAX_PACK_BYTES, TOUR_FILE_PATH } from './constants.js';
import { CountSchema, createUrlSchema, PackPathSchema, requireUniqueKey } from './fields.js';
import { parseDocument } from './parseDocument.js';
import { sumSizeBytes } from './sumSizeBytes.js';

/** Returns a path that is one file's name and another file's parent directory, or undefined. */
function findConflictingPath(files) {
  const paths = new Set(files.map((file) => file.path.toLowerCase()));
  const listParentPaths = (path) =>
    [...path.matchAll(/\//g)].map(({ index }) => path.slice(0, index));
  return [...paths].flatMap(listParentPaths).find((parentPath) => paths.has(parentPath));
}

function createManifestSchema(manifestUrl) {
  const FileSchema = v.object({
    path: PackPathSchema,
    url: createUrlSchema(manifestUrl),
    sizeBytes: CountSchema,
    md5: v.optional(v.pipe(v.string(), v.hash(['md5']), v.toLowerCase())),
  });
  return v.object({
    version: v.optional(CountSchema),
    files: v.pipe(
      // The count is checked first, so that an oversized list is refused without validating it.
      v.array(v.unknown()),
      v.maxLength(MAX_FILE_COUNT, `expected at most ${MAX_FILE_COUNT} files`),
      v.array(FileSchema),
      requireUniqueKey('path', (file) => file.path.toLowerCase()),
      v.check(
        (files) => !findConflictingPath(files),
        (issue) => `path=${findConflictingPath(issue.input)} is both a file and a directory`,
      ),
      v.check(
        (files) => sumSizeBytes(files) <= MAX_PACK_BYTES,
        `expected a total sizeBytes of at most ${MAX_PACK_BYTES}`,
      ),
      v.someItem(
        (file) => file.path === TOUR_FILE_PATH && file.sizeBytes <= MAX_JSON_BYTES,
        `expected path=${TOUR_FILE_PATH} with sizeBytes of at most ${MAX_JSON_BYTES}`,
      ),
    ),
  });
}

/** Validates a decoded manifest and resolves its URLs against `manifestUrl`. */
export function parseManifest(input, manifestUrl) {
  return parseDocument('manifest', createManifestSchema(manifestUrl), input);
}
