import { useEffect, useMemo, useState } from 'react';
import { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampCamera, MAX_SCALE, zoomCamera } from '../../utils/planCamera';
import { usePlanCamera } from '../map/usePlanCamera';
import { usePlanGesture } from '../map/usePlanGesture';

const FITTED_SCALE = MAX_SCALE / 4;
const ZOOMED_MIN_SCALE = FITTED_SCALE * 1.05;
const BUTTON_ZOOM_FACTOR = 2;

const ignoreGestureStart = () => {};

/** Describes a photo as a plan, and the bars above and below it as the viewport's padding. */
function createLayout({ width, height, aspectRatio }) {
  const barHeight = Math.max(0, Math.round((height - width / aspectRatio) / 2));
  return {
    viewport: { width, height },
    plan: { width: width / FITTED_SCALE, height: (height - 2 * barHeight) / FITTED_SCALE },
    padding: { top: barHeight, bottom: barHeight },
  };
}

const getFittedCamera = ({ padding }) => ({ x: 0, y: padding.top, scale: FITTED_SCALE });

/**
 * Applies the site plan's pinch, pan and double tap to the photo at `uri`. `zoomStyle` is for a
 * view that fills `viewport` and has its transform origin at the top left.
 */
export function usePhotoZoom({ uri, aspectRatio, viewport: { width, height }, onTap }) {
  const [isZoomed, setIsZoomed] = useState(false);
  const layout = useMemo(
    () => createLayout({ width, height, aspectRatio }),
    [width, height, aspectRatio],
  );
  const camera = usePlanCamera(getFittedCamera(layout));
  const { x, y, scale, getCamera, setCamera, animateCamera } = camera;
  const zoomGesture = usePlanGesture({ camera, layout, onGestureStart: ignoreGestureStart, onTap });

  useEffect(() => setCamera(getFittedCamera(layout)), [setCamera, layout, uri]);

  useAnimatedReaction(
    () => scale.get() > ZOOMED_MIN_SCALE,
    (isNowZoomed, wasZoomed) => {
      if (isNowZoomed !== wasZoomed) scheduleOnRN(setIsZoomed, isNowZoomed);
    },
  );

  const zoomStyle = useAnimatedStyle(() => {
    const position = clampCamera({ x: x.get(), y: y.get(), scale: scale.get() }, layout);
    const zoomFactor = position.scale / FITTED_SCALE;
    const translateY = position.y - layout.padding.top * zoomFactor;
    return { transform: [{ translateX: position.x }, { translateY }, { scale: zoomFactor }] };
  });

  function toggleZoom() {
    const zoom = { factor: BUTTON_ZOOM_FACTOR, focalPoint: { x: width / 2, y: height / 2 } };
    animateCamera(isZoomed ? getFittedCamera(layout) : zoomCamera(getCamera(), zoom, layout));
  }

  return { isZoomed, toggleZoom, zoomGesture, zoomStyle };
}
