import { findReachedStationIndex } from '../domain/routeProgress';
import { useTourStore, useVisitsStore } from './useStores';

/** Returns the index of the furthest station of `tour` that the visitor has walked to, or -1. */
export function useReachedStationIndex(tour) {
  const arrivalStation = useTourStore((state) => state.arrivalStation);
  return useVisitsStore((visitsState) =>
    findReachedStationIndex({ visitsState, tour, arrivalStation }),
  );
}
