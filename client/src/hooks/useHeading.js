import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { unwrapAngleDeg } from '../utils/bearing';
import { useServices } from './useServices';

/**
 * Runs the compass while the screen is visible. Returns a shared value: null with no reading, else
 * degrees, unwrapped so that an animation across north takes the shorter arc.
 */
export function useHeading() {
  const { device } = useServices();
  const headingDeg = useSharedValue(null);
  const [isForeground, setIsForeground] = useState(true);

  // iOS keeps the compass running in the background.
  useEffect(() => device.subscribeToAppState(setIsForeground), [device]);

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;
      let latestDeg = 0;
      const unsubscribe = device.subscribeToHeading((readingDeg) => {
        latestDeg = unwrapAngleDeg(readingDeg, latestDeg);
        headingDeg.set(latestDeg);
      });
      return () => {
        unsubscribe();
        headingDeg.set(null);
      };
    }, [device, headingDeg, isForeground]),
  );

  return headingDeg;
}
