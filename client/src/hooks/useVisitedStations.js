import { getVisit, getVisitedStations } from '../domain/visits';
import { useVisitsStore } from './useStores';

/** Returns the visited stations of `tour`. A saved position causes no re-render. */
export function useVisitedStations(tour) {
  return useVisitsStore((state) => getVisitedStations(state, tour));
}

/** Returns the visited flag of `station`. */
export function useIsStationVisited(tour, station) {
  return useVisitsStore((state) => getVisit(state, tour.siteId, station.id).visited);
}
