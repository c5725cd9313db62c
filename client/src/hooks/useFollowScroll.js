import { useCallback, useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

// The fraction of the viewport's remaining height that lies above the followed item.
const ANCHOR_FRACTION = 0.4;
const MANUAL_SCROLL_DISTANCE = 24;

function computeTargetOffset({ itemIndex, itemLayout: { y, height }, viewportHeight }) {
  const fitsBelowHeader = itemIndex === 0 && y + height <= viewportHeight;
  if (fitsBelowHeader) return 0;
  return Math.max(0, y - Math.max(0, viewportHeight - height) * ANCHOR_FRACTION);
}

/**
 * Keeps the item at `itemIndex` of a ScrollView in view until the reader scrolls. Each item is a
 * direct child of the ScrollView and reports its layout to `handleItemLayout`.
 */
export function useFollowScroll(itemIndex) {
  const isMotionReduced = useReducedMotion();
  const [isFollowing, setIsFollowing] = useState(true);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [itemLayouts, setItemLayouts] = useState({});
  const scrollViewRef = useRef(null);
  const scrollStateRef = useRef({ offset: 0, targetOffset: 0, minTargetDistance: 0 });
  const itemLayout = itemLayouts[itemIndex];

  useEffect(() => {
    if (!isFollowing || itemLayout === undefined || viewportHeight === 0) return;
    const targetOffset = computeTargetOffset({ itemIndex, itemLayout, viewportHeight });
    const scrollState = scrollStateRef.current;
    scrollState.targetOffset = targetOffset;
    scrollState.minTargetDistance = Math.abs(scrollState.offset - targetOffset);
    scrollViewRef.current.scrollTo({ y: targetOffset, animated: !isMotionReduced });
  }, [isFollowing, isMotionReduced, itemIndex, itemLayout, viewportHeight]);

  // A screen reader or a mouse wheel scrolls with no drag event. Unlike scrollTo, it moves away
  // from targetOffset.
  function handleScroll({ nativeEvent }) {
    const scrollState = scrollStateRef.current;
    scrollState.offset = nativeEvent.contentOffset.y;
    const targetDistance = Math.abs(scrollState.offset - scrollState.targetOffset);
    scrollState.minTargetDistance = Math.min(scrollState.minTargetDistance, targetDistance);
    if (targetDistance > scrollState.minTargetDistance + MANUAL_SCROLL_DISTANCE) {
      setIsFollowing(false);
    }
  }

  const handleItemLayout = useCallback((index, layout) => {
    setItemLayouts((layouts) => ({ ...layouts, [index]: layout }));
  }, []);

  const resumeFollowing = useCallback(() => setIsFollowing(true), []);

  return {
    isFollowing,
    resumeFollowing,
    handleItemLayout,
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll: handleScroll,
      onScrollBeginDrag: () => setIsFollowing(false),
      onLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    },
  };
}
