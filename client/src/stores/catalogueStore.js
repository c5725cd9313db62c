import { parseCatalogue } from '@sacbe/pack-format';
import * as v from 'valibot';

import { createPersistedStore } from './createPersistedStore';

const CachedCatalogueSchema = v.pipe(
  v.looseObject({ fetchedAt: v.number() }),
  v.transform((catalogue) => ({ ...parseCatalogue(catalogue), fetchedAt: catalogue.fetchedAt })),
);

const CatalogueSchema = v.object({ catalogue: v.nullish(CachedCatalogueSchema, null) });

/** Creates the persisted store of the latest valid catalogue. */
export function createCatalogueStore(storage) {
  return createPersistedStore({ name: 'catalogue', version: 1, schema: CatalogueSchema, storage });
}
