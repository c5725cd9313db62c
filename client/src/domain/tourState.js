import { getPackKey } from './packKey';
import { selectInstalledPack } from './packSelection';

/** Returns true when arrivals start narrations. Denied permission overrides the selection. */
export function isAutoPlayEnabled({ isAutoPlaySelected, locationAccess }) {
  return isAutoPlaySelected && locationAccess !== 'denied';
}

/** Returns true when the tour store's state calls for location updates. */
export function isTrackingRequired({ activeTour, locationAccess }) {
  return activeTour !== null && (locationAccess === 'granted' || locationAccess === 'approximate');
}

/**
 * Returns the tour to present for `siteId`, or null: the running one, else the pack in `lang`,
 * else the most recently installed pack.
 */
export function selectTour({ activeTour, installedPacks, tours, lang }, siteId) {
  if (activeTour?.siteId === siteId) return activeTour;
  const installedPack = selectInstalledPack(installedPacks, siteId, lang);
  return installedPack ? (tours[getPackKey(siteId, installedPack.lang)] ?? null) : null;
}
