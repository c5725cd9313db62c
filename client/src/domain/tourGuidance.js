import { findNearestCoordinate } from '../utils/findNearestCoordinate';
import { isFixAccurate } from './stationTrigger';

/** Returns `locationFix` when it lies within the plan's `bounds`, and null otherwise. */
export function getOnSiteFix(bounds, locationFix) {
  if (locationFix === null) return null;
  const { lat, lng } = locationFix;
  const isWithinBounds = lat <= bounds.n && lat >= bounds.s && lng <= bounds.e && lng >= bounds.w;
  return isWithinBounds ? locationFix : null;
}

/**
 * Returns the location problem to report, or null: 'denied', 'approximate', 'services_off',
 * 'unavailable', 'waiting', 'off_site' or 'weak_signal'.
 */
export function getLocationProblem({ locationAccess, latestFix, isFixOverdue }, bounds) {
  if (locationAccess === 'pending') return null;
  if (locationAccess !== 'granted') return locationAccess;
  if (latestFix === null || isFixOverdue) return 'waiting';
  if (getOnSiteFix(bounds, latestFix) === null) return 'off_site';
  return isFixAccurate(latestFix) ? null : 'weak_signal';
}

/** Returns the nearest of `unvisitedStations`, or the first while there is no fix in `bounds`. */
export function findNextStation({ unvisitedStations, bounds, locationFix }) {
  const onSiteFix = getOnSiteFix(bounds, locationFix);
  return onSiteFix ? findNearestCoordinate(unvisitedStations, onSiteFix) : unvisitedStations[0];
}
