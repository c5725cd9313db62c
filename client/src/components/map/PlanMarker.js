import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { stylePropType } from '../common/propTypes';
import { pointPropType, sizePropType } from './propTypes';

/** Puts the `anchor` of a box of `size` on a plan `point`. `style` transforms it about that point. */
export function PlanMarker({ point, size, anchor, isInteractive, style, children }) {
  const { width, height } = size;
  const centredFrame = {
    left: point.x - width,
    top: point.y - height,
    width: 2 * width,
    height: 2 * height,
  };
  const contentFrame = { left: width * (1 - anchor.x), top: height * (1 - anchor.y), ...size };
  const frameStyle = isInteractive ? styles.interactiveFrame : styles.inertFrame;
  return (
    <Animated.View style={[frameStyle, centredFrame, style]}>
      <View style={[frameStyle, contentFrame]}>{children}</View>
    </Animated.View>
  );
}

PlanMarker.propTypes = {
  point: pointPropType.isRequired,
  size: sizePropType.isRequired,
  anchor: pointPropType.isRequired,
  isInteractive: PropTypes.bool,
  style: stylePropType.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  interactiveFrame: { position: 'absolute', pointerEvents: 'box-none' },
  inertFrame: { position: 'absolute', pointerEvents: 'none' },
});
