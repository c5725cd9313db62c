import { useEffect, useMemo } from 'react';

import { createMapCameraController } from '../services/tour/mapCameraController';
import { useServices } from './useServices';

/** Returns the camera controller of `tour`, and updates it with each fix and `mapPadding`. */
export function useMapCamera(tour, mapPadding) {
  const { stores } = useServices();
  const camera = useMemo(() => createMapCameraController({ stores, tour }), [stores, tour]);

  useEffect(() => camera.subscribeToFixes(), [camera]);
  useEffect(() => camera.updateCamera(), [camera, mapPadding]);

  return camera;
}
