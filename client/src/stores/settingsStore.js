import { LANGUAGE_CODES } from '@sacbe/pack-format';
import * as v from 'valibot';

import { createPersistedStore } from './createPersistedStore';

const SettingsSchema = v.object({
  // Null until the visitor has picked a language.
  lang: v.nullish(v.picklist(LANGUAGE_CODES), null),
  autoPlay: v.optional(v.boolean(), true),
  triggerSound: v.optional(v.boolean(), true),
  playbackRate: v.optional(v.number(), 1),
  // Null until the visitor has answered the consent banner on Tour Map.
  baseMapConsent: v.nullish(v.boolean(), null),
});

/** Creates the persisted store of the visitor's preferences. */
export function createSettingsStore(storage) {
  return createPersistedStore({ name: 'settings', version: 1, schema: SettingsSchema, storage });
}
