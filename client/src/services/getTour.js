import { selectTour } from '../domain/tourState';

/** Returns the tour that the stores currently select for `siteId`, or null. */
export function getTour(stores, siteId) {
  const { activeTour } = stores.tour.getState();
  const { installedPacks } = stores.downloads.getState();
  const { tours } = stores.library.getState();
  const { lang } = stores.settings.getState();
  return selectTour({ activeTour, installedPacks, tours, lang }, siteId);
}
