import { useNavigation } from '@react-navigation/native';

import { useServices } from './useServices';

/** Returns a function that starts the tour of a site and opens its map. */
export function useStartTour() {
  const navigation = useNavigation();
  const { tour: tourController } = useServices();
  return (siteId) => {
    tourController.startTour(siteId);
    navigation.navigate('TourMap', { siteId });
  };
}
