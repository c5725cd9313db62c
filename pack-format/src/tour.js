import * as v from 'valibot';

import { LANGUAGE_CODES, PHOTO_KINDS, TOUR_FILE_PATH, TOUR_FORMAT_VERSION } from './constants.js';
import {
  BoundsSchema,
  CoordinateSchema,
  CountSchema,
  HttpUrlSchema,
  IdSchema,
  PackPathSchema,
  requireUniqueKey,
  TriggerRadiusSchema,
} from './fields.js';
import { parseDocument } from './parseDocument.js';

const OptionalTextSchema = v.optional(v.string(), '');
const createOptionalListSchema = (itemSchema) => v.optional(v.array(itemSchema), []);

const PhotoDetailSchema = v.object({
  caption: v.string(),
  credit: v.string(),
  // A kind that a later release adds is dropped, so that the pack still opens.
  kind: v.fallback(v.nullable(v.picklist(PHOTO_KINDS)), null),
});

const CueSchema = v.object({ startSec: v.number(), endSec: v.number(), text: v.string() });

const StationSchema = v.pipe(
  v.object({
    id: IdSchema,
    order: CountSchema,
    ...CoordinateSchema.entries,
    triggerRadiusM: TriggerRadiusSchema,
    landmarkId: v.optional(IdSchema),
    lang: v.picklist(LANGUAGE_CODES),
    titles: v.record(v.string(), v.string()),
    photos: v.array(PackPathSchema),
    photoDetails: createOptionalListSchema(PhotoDetailSchema),
    audioFile: PackPathSchema,
    durationSec: v.pipe(CountSchema, v.minValue(1)),
    transcript: createOptionalListSchema(CueSchema),
    // The narration as plain text, for a recording that has no cues.
    narration: OptionalTextSchema,
    background: v.string(),
    architecture: v.string(),
    significance: v.string(),
    facts: v.array(v.string()),
    sourceIds: createOptionalListSchema(IdSchema),
  }),
  v.check((station) => station.lang in station.titles, 'expected an entry for lang in titles'),
);

const TourSchema = v.object({
  formatVersion: v.literal(TOUR_FORMAT_VERSION),
  siteName: v.string(),
  region: OptionalTextSchema,
  tagline: OptionalTextSchema,
  description: OptionalTextSchema,
  visitTips: createOptionalListSchema(v.string()),
  coverImage: PackPathSchema,
  planImage: PackPathSchema,
  previewImages: createOptionalListSchema(PackPathSchema),
  bounds: BoundsSchema,
  route: createOptionalListSchema(CoordinateSchema),
  landmarks: createOptionalListSchema(
    v.object({ id: IdSchema, name: v.string(), ...CoordinateSchema.entries }),
  ),
  sources: createOptionalListSchema(
    v.object({ id: IdSchema, title: v.string(), url: v.optional(HttpUrlSchema) }),
  ),
  credits: createOptionalListSchema(v.string()),
  stations: v.pipe(
    v.array(StationSchema),
    v.nonEmpty(),
    requireUniqueKey('id', (station) => station.id),
    v.sortItems((first, second) => first.order - second.order),
  ),
});

/** Validates a decoded `tour.json`, fills its defaults and sorts the stations by order. */
export function parseTour(input) {
  return parseDocument(TOUR_FILE_PATH, TourSchema, input);
}
