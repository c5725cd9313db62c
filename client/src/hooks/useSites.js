import { useMemo } from 'react';

import { listSites } from '../domain/sites';
import { useCatalogueStore } from './useStores';
import { useInstalledTours } from './useTour';
import { useTranslation } from './useTranslation';

/** Returns every listed or installed site, described in the interface language. */
export function useSites() {
  const { lang } = useTranslation();
  const catalogueSites = useCatalogueStore((state) => state.catalogue?.sites ?? []);
  const tours = useInstalledTours();
  return useMemo(() => listSites({ catalogueSites, tours, lang }), [catalogueSites, tours, lang]);
}

/** Returns the site with `siteId`, or null when it is neither listed nor installed. */
export function useSite(siteId) {
  return useSites().find((site) => site.id === siteId) ?? null;
}
