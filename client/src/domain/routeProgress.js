import { findNearestCoordinate } from '../utils/findNearestCoordinate';
import { getVisit } from './visits';

/**
 * Returns the index of the furthest station that the visitor has walked to, or -1: one that
 * triggered, or a visited one whose predecessor is visited too. A single narration played from
 * elsewhere therefore does not advance the route.
 */
export function findReachedStationIndex({ visitsState, tour, arrivalStation }) {
  const visits = tour.stations.map(({ id }) => getVisit(visitsState, tour.siteId, id));
  return visits.findLastIndex(
    (visit, index) =>
      visit.autoTriggeredAt !== null ||
      tour.stations[index].id === arrivalStation?.id ||
      (visit.visited && visits[index - 1]?.visited),
  );
}

/** Splits the route at the station with `stationIndex` into `{ walked, ahead }` polylines. */
export function splitRoute({ route, stations }, stationIndex) {
  // The route passes some stations twice, so each search starts at the previous station.
  const ahead = stations
    .slice(0, stationIndex + 1)
    .reduce(
      (points, station) => points.slice(points.indexOf(findNearestCoordinate(points, station))),
      route,
    );
  return { walked: route.slice(0, route.length - ahead.length + 1), ahead };
}
