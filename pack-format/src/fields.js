import * as v from 'valibot';

const DEFAULT_TRIGGER_RADIUS_M = 25;
const MIN_TRIGGER_RADIUS_M = 10;
const MAX_TRIGGER_RADIUS_M = 80;

// A segment cannot start with a dot, which excludes "." and "..".
const PATH_SEGMENT_PATTERN = /^\w[\w.-]*$/;

const RESERVED_IDS = ['prototype', ...Object.getOwnPropertyNames(Object.prototype)];

const createRangeSchema = (minimum, maximum) =>
  v.pipe(v.number(), v.minValue(minimum), v.maxValue(maximum));

export const CountSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

/** An id names a directory and is a key of stored objects. */
export const IdSchema = v.pipe(
  v.string(),
  v.maxLength(100),
  v.check(
    (id) => PATH_SEGMENT_PATTERN.test(id) && !RESERVED_IDS.includes(id),
    (issue) => `expected an unreserved id of letters, digits and "-", received ${issue.received}`,
  ),
);

export const PackPathSchema = v.pipe(
  v.string(),
  v.maxLength(200),
  v.check(
    (path) => path.split('/').every((segment) => PATH_SEGMENT_PATTERN.test(segment)),
    (issue) =>
      `expected a path of letters, digits, "-" and "." inside the pack directory, received ${issue.received}`,
  ),
);

export const TriggerRadiusSchema = v.optional(
  createRangeSchema(MIN_TRIGGER_RADIUS_M, MAX_TRIGGER_RADIUS_M),
  DEFAULT_TRIGGER_RADIUS_M,
);

const LatitudeSchema = createRangeSchema(-90, 90);
const LongitudeSchema = createRangeSchema(-180, 180);

export const CoordinateSchema = v.object({ lat: LatitudeSchema, lng: LongitudeSchema });

export const BoundsSchema = v.pipe(
  v.object({ n: LatitudeSchema, s: LatitudeSchema, e: LongitudeSchema, w: LongitudeSchema }),
  v.check(({ n, s, e, w }) => n > s && e > w, 'expected n > s and e > w'),
);

export const HttpUrlSchema = v.pipe(
  v.string(),
  v.regex(/^https?:\/\//, (issue) => `expected an HTTP(S) URL, received ${issue.received}`),
);

/** Returns '' for an invalid `reference`, which HttpUrlSchema then reports. */
function resolveUrl(reference, baseUrl) {
  try {
    return new URL(reference, baseUrl).href;
  } catch {
    return '';
  }
}

/** Returns a schema that resolves a reference against `baseUrl` and requires HTTP(S). */
export function createUrlSchema(baseUrl) {
  return v.pipe(
    v.string(),
    v.nonEmpty(),
    v.transform((reference) => resolveUrl(reference, baseUrl)),
    HttpUrlSchema,
  );
}

/** Returns a validation action that refuses two array items with the same `getKey(item)`. */
export function requireUniqueKey(keyName, getKey) {
  return v.check(
    (items) => new Set(items.map(getKey)).size === items.length,
    `duplicate ${keyName}`,
  );
}
