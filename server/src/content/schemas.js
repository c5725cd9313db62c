import {
  BoundsSchema,
  CoordinateSchema,
  IdSchema,
  PHOTO_KINDS,
  SITE_STATUSES,
  TriggerRadiusSchema,
} from '@sacbe/pack-format';
import * as v from 'valibot';

/** Returns an object schema that reports every unknown field. `v.strictObject` stops at one. */
function createFieldsSchema(entries) {
  const fieldNames = Object.keys(entries);
  const fieldList = fieldNames.join(', ');
  return v.pipe(
    v.looseObject(entries, (issue) =>
      issue.path ? 'missing field' : `expected the fields ${fieldList}`,
    ),
    v.rawCheck(({ dataset: { value: input }, addIssue }) => {
      const keys = typeof input === 'object' ? Object.keys(input ?? {}) : [];
      for (const key of keys.filter((name) => !fieldNames.includes(name))) {
        addIssue({
          message: `unknown field; expected one of ${fieldList}`,
          path: [{ type: 'object', origin: 'key', input, key, value: input[key] }],
        });
      }
    }),
  );
}

// YAML reads a field with nothing after its colon as null.
const createOptionalListSchema = (itemSchema) => v.nullish(v.array(itemSchema), []);

const TextSchema = v.pipe(
  v.string((issue) =>
    issue.input === null
      ? 'missing text'
      : `expected text, received ${issue.received}; quote text that is a number or contains ": "`,
  ),
  v.trim(),
  v.nonEmpty('missing text'),
);
const TextMapSchema = v.nullish(v.record(v.string(), TextSchema), {});
const PositiveIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(1));
const PointSchema = createFieldsSchema(CoordinateSchema.entries);

const ImageNameSchema = v.pipe(
  v.string(),
  v.maxLength(100),
  v.regex(
    /^\w[\w.-]*\.(jpe?g|png|webp)$/i,
    (issue) =>
      `expected a .jpg, .png or .webp file name of letters, digits and "-", received ${issue.received}`,
  ),
);

export const SiteConfigSchema = createFieldsSchema({
  order: PositiveIntegerSchema,
  status: v.picklist(SITE_STATUSES),
  centre: PointSchema,
  bounds: v.optional(v.pipe(createFieldsSchema(BoundsSchema.entries), BoundsSchema)),
  coverImage: ImageNameSchema,
  planImage: v.optional(v.pipe(ImageNameSchema, v.endsWith('.png', 'expected a .png file'))),
  previewImages: createOptionalListSchema(ImageNameSchema),
  landmarks: createOptionalListSchema(
    createFieldsSchema({ id: IdSchema, ...CoordinateSchema.entries }),
  ),
  route: createOptionalListSchema(PointSchema),
});

export const StationsSchema = v.pipe(
  v.array(
    createFieldsSchema({
      id: IdSchema,
      order: PositiveIntegerSchema,
      ...CoordinateSchema.entries,
      triggerRadiusM: TriggerRadiusSchema,
      landmark: v.optional(IdSchema),
      photos: createOptionalListSchema(
        createFieldsSchema({
          file: ImageNameSchema,
          kind: v.picklist(PHOTO_KINDS),
          credit: v.optional(TextSchema),
        }),
      ),
      sources: createOptionalListSchema(IdSchema),
    }),
  ),
  v.nonEmpty('expected at least one station'),
);

export const SourcesSchema = createOptionalListSchema(
  createFieldsSchema({
    id: IdSchema,
    title: TextSchema,
    url: v.optional(v.pipe(v.string(), v.regex(/^https?:\/\/\S+$/, 'expected an HTTP(S) URL'))),
  }),
);

export const SiteTextSchema = createFieldsSchema({
  name: TextSchema,
  region: TextSchema,
  tagline: TextSchema,
  description: TextSchema,
  visitTips: createOptionalListSchema(TextSchema),
  landmarks: TextMapSchema,
  imageCredit: v.optional(TextSchema),
  credits: createOptionalListSchema(TextSchema),
});

export const StationTextSchema = createFieldsSchema({
  title: TextSchema,
  narration: TextSchema,
  background: TextSchema,
  architecture: TextSchema,
  significance: TextSchema,
  facts: v.pipe(v.array(TextSchema), v.nonEmpty('expected at least one fact')),
  captions: TextMapSchema,
});

export const PronunciationsSchema = v.nullish(v.record(v.pipe(v.string(), v.nonEmpty()), v.string()), {});

export const AudioMetadataSchema = createFieldsSchema({
  origin: v.picklist(['synthesis', 'recording']),
  narrationHash: v.string(),
  synthesisHash: v.optional(v.string()),
  credit: TextSchema,
  cues: v.array(createFieldsSchema({ startSec: v.number(), endSec: v.number(), text: TextSchema })),
});

const ReleaseSchema = createFieldsSchema({
  version: PositiveIntegerSchema,
  sourceHash: v.string(),
});

export const PackVersionsSchema = createFieldsSchema({
  catalogue: ReleaseSchema,
  packs: v.record(v.string(), ReleaseSchema),
});
