import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withDecay } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import {
  clampCamera,
  convertToPlanPoint,
  getTranslationLimits,
  MAX_SCALE,
  zoomCamera,
} from '../../utils/planCamera';

const DOUBLE_TAP_MAX_DELAY_MS = 250;
const TAP_MAX_DISTANCE = 24;
const ZOOM_IN_FACTOR = 2;
const ZOOM_OUT_FACTOR = 0.25;

/** Returns PlanMap's gesture. `onTap` receives the tapped `{ planPoint, scale }`. */
export function usePlanGesture({ camera, layout, onGestureStart, onTap }) {
  const pendingTap = useSharedValue(null);

  return useMemo(() => {
    const { x, y, scale, getCamera, setCamera, animateCamera } = camera;

    const pan = Gesture.Pan()
      .withTestId('plan-pan')
      .averageTouches(true)
      // A touch stops the momentum of the previous pan.
      .onBegin(() => setCamera(getCamera()))
      .onStart(() => scheduleOnRN(onGestureStart))
      .onChange(({ changeX, changeY }) => {
        const target = { x: x.get() + changeX, y: y.get() + changeY, scale: scale.get() };
        setCamera(clampCamera(target, layout));
      })
      .onEnd(({ velocityX, velocityY }) => {
        const limits = getTranslationLimits(scale.get(), layout);
        x.set(withDecay({ velocity: velocityX, clamp: limits.x }));
        y.set(withDecay({ velocity: velocityY, clamp: limits.y }));
      });

    const pinch = Gesture.Pinch()
      .withTestId('plan-pinch')
      .onStart(() => scheduleOnRN(onGestureStart))
      .onChange(({ scaleChange, focalX, focalY }) => {
        const focalPoint = { x: focalX, y: focalY };
        setCamera(zoomCamera(getCamera(), { factor: scaleChange, focalPoint }, layout));
      });

    const doubleTap = Gesture.Tap()
      .withTestId('plan-double-tap')
      .numberOfTaps(2)
      .maxDelay(DOUBLE_TAP_MAX_DELAY_MS)
      .maxDistance(TAP_MAX_DISTANCE)
      .onStart((event) => {
        const factor = scale.get() < MAX_SCALE ? ZOOM_IN_FACTOR : ZOOM_OUT_FACTOR;
        animateCamera(zoomCamera(getCamera(), { factor, focalPoint: event }, layout));
        scheduleOnRN(onGestureStart);
      });

    const singleTap = Gesture.Tap()
      .withTestId('plan-tap')
      .maxDistance(TAP_MAX_DISTANCE)
      // The camera can move while this gesture waits for the double tap to fail.
      .onBegin((event) => {
        pendingTap.set({ planPoint: convertToPlanPoint(getCamera(), event), scale: scale.get() });
      })
      .onStart(() => scheduleOnRN(onTap, pendingTap.get()));

    return Gesture.Race(Gesture.Simultaneous(pan, pinch), Gesture.Exclusive(doubleTap, singleTap));
  }, [camera, layout, onGestureStart, onTap, pendingTap]);
}
