import * as v from 'valibot';

import { createPersistedStore } from './createPersistedStore';

const VisitSchema = v.object({
  visited: v.boolean(),
  positionSec: v.number(),
  // Identifies the audio file that positionSec was saved for.
  audioId: v.nullable(v.string()),
  lastPlayedAt: v.nullable(v.number()),
  autoTriggeredAt: v.nullable(v.number()),
});

const VisitsSchema = v.object({
  // visitsBySite[siteId][stationId]
  visitsBySite: v.optional(v.record(v.string(), v.record(v.string(), VisitSchema)), {}),
  // The narration to reopen, paused, at the next launch.
  unfinishedNarration: v.nullish(v.object({ siteId: v.string(), stationId: v.string() }), null),
  // Set while a tour runs, so a value at launch means that the process died during a tour.
  unfinishedTourSiteId: v.nullish(v.string(), null),
});

/** Creates the persisted store of visited flags, playback positions and cooldowns. */
export function createVisitsStore(storage) {
  return createPersistedStore({ name: 'visits', version: 1, schema: VisitsSchema, storage });
}
