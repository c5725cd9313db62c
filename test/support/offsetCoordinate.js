const METRES_PER_DEGREE = 111_195;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the coordinate `distanceM` from `origin` on `bearingDeg` (0 is north). */
export function offsetCoordinate(origin, { distanceM, bearingDeg = 0 }) {
  const northM = distanceM * Math.cos(bearingDeg * RADIANS_PER_DEGREE);
  const eastM = distanceM * Math.sin(bearingDeg * RADIANS_PER_DEGREE);
  return {
    lat: origin.lat + northM / METRES_PER_DEGREE,
    lng: origin.lng + eastM / (METRES_PER_DEGREE * Math.cos(origin.lat * RADIANS_PER_DEGREE)),
  };
}
