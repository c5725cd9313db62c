import { computeDistanceM } from '@sacbe/pack-format';

/**
 * Returns the points to walk through: the route, with each station inserted after its nearest
 * route point as `{ lat, lng, station }`.
 */
export function createWaypoints({ route, stations }) {
  const waypoints = [];
  // A route can pass a station twice, so only the part after the previous station is searched.
  let remainingRoute = route;
  for (const station of stations) {
    const distancesM = remainingRoute.map((point) => computeDistanceM(point, station));
    const nearestIndex = distancesM.indexOf(Math.min(...distancesM));
    waypoints.push(...remainingRoute.slice(0, nearestIndex + 1));
    waypoints.push({ lat: station.lat, lng: station.lng, station });
    remainingRoute = remainingRoute.slice(nearestIndex);
  }
  return [...waypoints, ...remainingRoute];
}
