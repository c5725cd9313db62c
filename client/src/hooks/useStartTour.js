import { useNavigation } from '@react-navigation/native';

import { useServices } from './useServices';

/** Returns a function that starts the tour of a site and opens its map. */
export function useStartTour() {
  const navigation = useNavigation();
  const { tour } = useServices();
  return (siteId) => {
    tour.startTour(siteId);
    navigation.navigate('TourMap', { siteId });
  };
}
