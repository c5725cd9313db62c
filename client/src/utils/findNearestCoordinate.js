import { computeDistanceM } from '@sacbe/pack-format';

/** Returns the element of `coordinates` nearest to `target`, or null when there is none. */
export function findNearestCoordinate(coordinates, target) {
  const distancesM = coordinates.map((coordinate) => computeDistanceM(coordinate, target));
  return coordinates[distancesM.indexOf(Math.min(...distancesM))] ?? null;
}
