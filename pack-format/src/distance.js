const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the haversine distance in metres between two `{ lat, lng }` coordinates. */
export function computeDistanceM(origin, destination) {
  const latitudeTerm = Math.sin(((destination.lat - origin.lat) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeTerm = Math.sin(((destination.lng - origin.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  const longitudeWeight =
    Math.cos(origin.lat * RADIANS_PER_DEGREE) * Math.cos(destination.lat * RADIANS_PER_DEGREE);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(latitudeTerm + longitudeWeight * longitudeTerm));
}

/** Returns the length in metres of a polyline of `{ lat, lng }` coordinates. */
export function computeRouteLengthM(route) {
  return route
    .slice(1)
    .reduce((lengthM, point, index) => lengthM + computeDistanceM(route[index], point), 0);
}
