import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { stylePropType } from '../common/propTypes';
import { pointPropType, sizePropType } from './propTypes';

/** Puts the `anchor` of a box of `size` on a plan `point`. `style` transforms it about that point. */
export function PlanMarker({ point, size, anchor, style, children }) {
  const { width, height } = size;
  const centredFrame = {
    left: point.x - width,
    top: point.y - height,
    width: 2 * width,
    height: 2 * height,
  };
  const contentFrame = { left: width * (1 - anchor.x), top: height * (1 - anchor.y), ...size };
  return (
    <Animated.View style={[styles.frame, centredFrame, style]}>
      <View style={[styles.frame, contentFrame]}>{children}</View>
    </Animated.View>
  );
}

PlanMarker.propTypes = {
  point: pointPropType.isRequired,
  size: sizePropType.isRequired,
  anchor: pointPropType.isRequired,
  style: stylePropType.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({ frame: { position: 'absolute', pointerEvents: 'none' } });
