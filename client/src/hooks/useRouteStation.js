import { useRoute } from '@react-navigation/native';

import { findStation } from '../domain/stations';
import { useTour } from './useTour';

/** Returns the `tour` and `station` of the route's params. Each is null when it no longer exists. */
export function useRouteStation() {
  const { siteId, stationId } = useRoute().params;
  const tour = useTour(siteId);
  return { tour, station: tour && findStation(tour, stationId) };
}
