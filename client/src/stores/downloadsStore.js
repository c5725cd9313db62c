import { IdSchema, LANGUAGE_CODES } from '@sacbe/pack-format';
import * as v from 'valibot';

import { createPersistedStore } from './createPersistedStore';

const packEntries = {
  siteId: IdSchema,
  lang: v.picklist(LANGUAGE_CODES),
  packVersion: v.number(),
};

export const InstalledPackSchema = v.object({
  ...packEntries,
  sizeBytes: v.number(),
  directory: v.string(),
  completedAt: v.number(),
});

const FailureSchema = v.object({
  code: v.string(),
  // For developers; screens translate the code.
  message: v.optional(v.string()),
  requiredBytes: v.optional(v.number()),
});

const TransferSchema = v.object({
  ...packEntries,
  state: v.picklist(['queued', 'downloading', 'paused', 'failed']),
  pauseReason: v.nullable(v.picklist(['manual', 'offline', 'interrupted'])),
  // As of the latest stop. The transfer progress store has the current value.
  bytesDone: v.number(),
  bytesTotal: v.number(),
  // Null until the manifest is known.
  directory: v.nullish(v.string(), null),
  error: v.nullable(FailureSchema),
});

const DownloadsSchema = v.object({
  installedPacks: v.optional(v.record(v.string(), InstalledPackSchema), {}),
  transfers: v.optional(v.record(v.string(), TransferSchema), {}),
  // False at launch when the stored value was missing or unreadable. A pack on disk that has no
  // record is then recovered; otherwise it is the remainder of a deletion.
  isAuthoritative: v.optional(v.boolean(), false),
});

/** Creates the persisted store of installed packs and unfinished transfers, both by pack key. */
export function createDownloadsStore(storage) {
  return createPersistedStore({ name: 'downloads', version: 1, schema: DownloadsSchema, storage });
}
