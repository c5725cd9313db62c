import { computeDistanceM } from '@sacbe/pack-format';

// A site is small enough to treat as flat.
const METRES_PER_DEGREE_LAT = 111_195;

const getMetresPerDegreeLng = (lat) => METRES_PER_DEGREE_LAT * Math.cos((lat * Math.PI) / 180);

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

/** Returns the coordinate that lies `distanceM` from `origin` on `bearingDeg`. */
export function offsetCoordinate(origin, bearingDeg, distanceM) {
  const bearingRad = (bearingDeg * Math.PI) / 180;
  return {
    lat: origin.lat + (distanceM * Math.cos(bearingRad)) / METRES_PER_DEGREE_LAT,
    lng: origin.lng + (distanceM * Math.sin(bearingRad)) / getMetresPerDegreeLng(origin.lat),
  };
}

/** Returns the bearing on which `offsetCoordinate` moves `origin` towards `target`. */
export function computeBearingDeg(origin, target) {
  const northM = (target.lat - origin.lat) * METRES_PER_DEGREE_LAT;
  const eastM = (target.lng - origin.lng) * getMetresPerDegreeLng(origin.lat);
  return ((Math.atan2(eastM, northM) * 180) / Math.PI + 360) % 360;
}
