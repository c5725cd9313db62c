import { useMemo } from 'react';

import { selectTour } from '../domain/tourState';
import { useDownloadsStore, useLibraryStore, useSettingsStore, useTourStore } from './useStores';

/** Returns the tour to present for each site that has a readable pack. */
export function useInstalledTours() {
  const activeTour = useTourStore((state) => state.activeTour);
  const installedPacks = useDownloadsStore((state) => state.installedPacks);
  const tours = useLibraryStore((state) => state.tours);
  const lang = useSettingsStore((state) => state.lang);
  return useMemo(() => {
    const siteIds = new Set(Object.values(installedPacks).map((pack) => pack.siteId));
    return [...siteIds]
      .map((siteId) => selectTour({ activeTour, installedPacks, tours, lang }, siteId))
      .filter((tour) => tour !== null);
  }, [activeTour, installedPacks, tours, lang]);
}

/** Returns the tour to present for `siteId`, or null when the site has no readable pack. */
export function useTour(siteId) {
  return useInstalledTours().find((tour) => tour.siteId === siteId) ?? null;
}
