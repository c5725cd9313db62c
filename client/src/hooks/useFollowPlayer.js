import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from './useServices';

/** Updates the route's params when the player goes from the route's station to another one. */
export function useFollowPlayer() {
  const navigation = useNavigation();
  const { stores } = useServices();
  const { siteId, stationId } = useRoute().params;

  useEffect(() => {
    // Updated in the listener, because the player can advance again before the next render.
    let routeStationId = stationId;
    const getStationId = ({ tour, station }) => (tour?.siteId === siteId ? station.id : null);

    return stores.playback.subscribe((state, previousState) => {
      const playerStationId = getStationId(state);
      if (getStationId(previousState) !== routeStationId) return;
      if (playerStationId === null || playerStationId === routeStationId) return;
      routeStationId = playerStationId;
      navigation.setParams({ stationId: playerStationId });
    });
  }, [navigation, stores, siteId, stationId]);
}
