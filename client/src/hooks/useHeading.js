import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { unwrapAngleDeg } from '../utils/bearing';
import { useServices } from './useServices';

/**
 * Runs the compass while the screen has focus. Returns a shared value: null with no reading, else
 * degrees, unwrapped so that an animation across north takes the shorter arc.
 */
export function useHeading() {
  const { device } = useServices();
  const headingDeg = useSharedValue(null);

  useFocusEffect(
    useCallback(() => {
      let latestDeg = 0;
      const unsubscribe = device.subscribeToHeading((readingDeg) => {
        latestDeg = unwrapAngleDeg(readingDeg, latestDeg);
        headingDeg.set(latestDeg);
      });
      return () => {
        unsubscribe();
        headingDeg.set(null);
      };
    }, [device, headingDeg]),
  );

  return headingDeg;
}
