import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from './useServices';

/**
 * Returns true when the build has a base map, the tour started online and no screen reader is on.
 * Google's markers take no accessibility label.
 */
export function useIsBaseMapAvailable() {
  const { BaseMap, stores } = useServices();
  // Read once: the tour store resets while Tour Map is still animating away.
  const [wasOnlineAtStart] = useState(stores.tour.getState().wasOnlineAtStart);
  const [isScreenReaderOn, setIsScreenReaderOn] = useState(false);

  useEffect(() => {
    if (BaseMap !== null) AccessibilityInfo.isScreenReaderEnabled().then(setIsScreenReaderOn);
  }, [BaseMap]);

  return BaseMap !== null && wasOnlineAtStart && !isScreenReaderOn;
}
