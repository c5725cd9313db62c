import { useMemo } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '../../theme';

const TIMING = { duration: ANIMATION_DURATION_MS };

/** Holds PlanMap's camera in shared values. The functions run on either thread. */
export function usePlanCamera(initialCamera) {
  const x = useSharedValue(initialCamera.x);
  const y = useSharedValue(initialCamera.y);
  const scale = useSharedValue(initialCamera.scale);

  return useMemo(() => {
    function getCamera() {
      'worklet';
      return { x: x.get(), y: y.get(), scale: scale.get() };
    }

    function setCamera(target) {
      'worklet';
      x.set(target.x);
      y.set(target.y);
      scale.set(target.scale);
    }

    function animateCamera(target) {
      'worklet';
      x.set(withTiming(target.x, TIMING));
      y.set(withTiming(target.y, TIMING));
      scale.set(withTiming(target.scale, TIMING));
    }

    return { x, y, scale, getCamera, setCamera, animateCamera };
  }, [x, y, scale]);
}
