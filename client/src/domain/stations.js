/** Returns the station `offset` positions from `station` in station order, or null. */
export function getAdjacentStation(tour, station, offset) {
  const stationIndex = tour.stations.findIndex(({ id }) => id === station.id);
  return tour.stations[stationIndex + offset] ?? null;
}

/** Returns the station of `tour` with `stationId`, or null. */
export function findStation(tour, stationId) {
  return tour.stations.find(({ id }) => id === stationId) ?? null;
}

/** Returns the total narration time of `stations` in seconds. */
export function sumDurationSec(stations) {
  return stations.reduce((totalSec, station) => totalSec + station.durationSec, 0);
}

/** Returns `station` followed by the landmark that it describes, if it has one. */
export function listStationCoordinates({ landmarks }, station) {
  return [station, ...landmarks.filter(({ id }) => id === station.landmarkId)];
}
