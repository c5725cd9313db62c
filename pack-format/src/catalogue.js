import * as v from 'valibot';

import { LANGUAGE_CODES, SITE_STATUSES } from './constants.js';
import {
  BoundsSchema,
  CoordinateSchema,
  CountSchema,
  createUrlSchema,
  IdSchema,
} from './fields.js';
import { parseDocument } from './parseDocument.js';

const EnvelopeSchema = v.object({ version: CountSchema, sites: v.array(v.unknown()) });

/** Returns the schema of an object keyed by language code. Unknown languages are dropped. */
function createLanguageMapSchema(valueSchema) {
  return v.optional(v.object(v.entriesFromList(LANGUAGE_CODES, v.optional(valueSchema))), {});
}

function createSiteSchema(catalogueUrl) {
  const UrlSchema = createUrlSchema(catalogueUrl);
  const TranslationsSchema = createLanguageMapSchema(v.string());
  return v.object({
    id: IdSchema,
    slug: v.string(),
    status: v.picklist(SITE_STATUSES),
    names: TranslationsSchema,
    descriptions: TranslationsSchema,
    regions: TranslationsSchema,
    taglines: TranslationsSchema,
    coverImage: v.optional(UrlSchema),
    planImage: v.optional(UrlSchema),
    previewImages: v.optional(v.array(UrlSchema), []),
    centre: v.optional(CoordinateSchema),
    bounds: v.optional(BoundsSchema),
    stationCount: v.optional(CountSchema),
    routeLengthM: v.optional(CountSchema),
    packs: createLanguageMapSchema(
      v.object({
        version: CountSchema,
        sizeBytes: CountSchema,
        manifestUrl: UrlSchema,
        durationSec: v.optional(CountSchema),
      }),
    ),
  });
}

/**
 * Validates a decoded `catalogue.json` and resolves its URLs against `catalogueUrl`.
 * Skips an invalid or repeated site. Throws a PackFormatError when every site is invalid.
 */
export function parseCatalogue(input, catalogueUrl) {
  const { version, sites } = parseDocument('catalogue', EnvelopeSchema, input);
  const SiteSchema = createSiteSchema(catalogueUrl);
  const sitesById = new Map();
  for (const site of sites) {
    const result = v.safeParse(SiteSchema, site);
    if (result.success && !sitesById.has(result.output.id)) {
      sitesById.set(result.output.id, result.output);
    }
  }
  if (sitesById.size === 0) {
    // Throws the first site's issue. An empty `sites` passes.
    parseDocument('catalogue sites', v.array(SiteSchema), sites);
  }
  return { version, sites: [...sitesById.values()] };
}
