const RADIANS_PER_DEGREE = Math.PI / 180;
const METRES_PER_DEGREE = 111_195;
const COMPASS_POINTS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'];

/** Returns the equivalent of `angleDeg` in the range [0, 360). */
export const normalizeAngleDeg = (angleDeg) => ((angleDeg % 360) + 360) % 360;

/** Returns the initial great-circle bearing to `destination`, in degrees clockwise from north. */
export function computeBearingDeg(origin, destination) {
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const destinationLat = destination.lat * RADIANS_PER_DEGREE;
  const lngDelta = (destination.lng - origin.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDelta) * Math.cos(destinationLat);
  const north =
    Math.cos(originLat) * Math.sin(destinationLat) -
    Math.sin(originLat) * Math.cos(destinationLat) * Math.cos(lngDelta);
  return normalizeAngleDeg(Math.atan2(east, north) / RADIANS_PER_DEGREE);
}

/** Returns the coordinate `distanceM` from `origin` on `bearingDeg`, on a locally flat Earth. */
export function computeDestination(origin, { distanceM, bearingDeg }) {
  const distanceDeg = distanceM / METRES_PER_DEGREE;
  const bearingRad = bearingDeg * RADIANS_PER_DEGREE;
  return {
    lat: origin.lat + distanceDeg * Math.cos(bearingRad),
    lng:
      origin.lng + (distanceDeg * Math.sin(bearingRad)) / Math.cos(origin.lat * RADIANS_PER_DEGREE),
  };
}

/** Returns the nearest of the eight compass points, such as 'sw'. */
export function getCompassPoint(bearingDeg) {
  return COMPASS_POINTS[Math.round(bearingDeg / 45) % COMPASS_POINTS.length];
}

/** Returns the equivalent of `angleDeg` that is within 180 degrees of `previousAngleDeg`. */
export function unwrapAngleDeg(angleDeg, previousAngleDeg) {
  return previousAngleDeg + normalizeAngleDeg(angleDeg - previousAngleDeg + 180) - 180;
}
