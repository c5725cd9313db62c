import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { ANIMATION_DURATION_MS } from '../../theme';

const ACTIVATION_DISTANCE = 12;
// A release selects the page that the swipe would reach after this long at the same velocity.
const VELOCITY_PROJECTION_SEC = 0.25;
const OVERSCROLL_FACTOR = 0.25;
const SNAP_ANIMATION = { duration: ANIMATION_DURATION_MS, easing: Easing.out(Easing.cubic) };

/**
 * Pages through `photoCount` photos that are `pageWidth` wide. `swipeGesture` moves `stripStyle`
 * on the UI thread, and `photoIndex` changes only on release.
 */
export function usePhotoPager({ photoCount, initialIndex, pageWidth }) {
  const [photoIndex, setPhotoIndex] = useState(initialIndex);
  // In pages, so that a change of pageWidth keeps the same photo in view.
  const pagePosition = useSharedValue(initialIndex);
  const lastIndex = photoCount - 1;

  function showPhoto(index) {
    'worklet';
    pagePosition.set(withTiming(index, SNAP_ANIMATION));
    scheduleOnRN(setPhotoIndex, index);
  }

  const swipeGesture = Gesture.Pan()
    .maxPointers(1)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => {
      const position = photoIndex - translationX / pageWidth;
      const boundedPosition = clamp(position, 0, lastIndex);
      pagePosition.set(boundedPosition + (position - boundedPosition) * OVERSCROLL_FACTOR);
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedX = isCompleted ? translationX + velocityX * VELOCITY_PROJECTION_SEC : 0;
      const pageOffset = clamp(Math.round(-projectedX / pageWidth), -1, 1);
      showPhoto(clamp(photoIndex + pageOffset, 0, lastIndex));
    });

  const stripStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pagePosition.get() * pageWidth }],
  }));

  return { photoIndex, showPhoto, swipeGesture, stripStyle };
}
