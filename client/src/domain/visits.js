const VISITED_FRACTION = 0.8;

const INITIAL_VISIT = {
  visited: false,
  positionSec: 0,
  audioId: null,
  lastPlayedAt: null,
  autoTriggeredAt: null,
};

/** Returns a station's entry in the visits store's state, or the initial one. */
export function getVisit({ visitsBySite }, siteId, stationId) {
  return visitsBySite[siteId]?.[stationId] ?? INITIAL_VISIT;
}

/** Returns the saved position, or 0 when it was saved for another audio file. */
export function getSavedPositionSec(visitsState, tour, station) {
  const visit = getVisit(visitsState, tour.siteId, station.id);
  return visit.audioId === station.audioId ? visit.positionSec : 0;
}

/** Returns the visited stations of `tour`, in station order. */
export function getVisitedStations(visitsState, tour) {
  return tour.stations.filter((station) => getVisit(visitsState, tour.siteId, station.id).visited);
}

/** Returns true when `positionSec` is past the fraction that marks `station` visited. */
export function isPastVisitedThreshold(station, positionSec) {
  return positionSec > station.durationSec * VISITED_FRACTION;
}
