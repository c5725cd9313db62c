import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { PIN_ANCHOR, PIN_HEAD_OFFSET, PIN_HEAD_RADIUS, PIN_SIZE } from '../../theme/mapMetrics';
import { projectCoordinate } from '../../utils/planProjection';
import { AppPressable } from '../common/AppPressable';
import { pinPropType, projectionPropType, sharedValuePropType } from './propTypes';
import { StationPin } from './StationPin';

// Pins keep their size, except where a small screen shows the whole site and they would overlap.
const CAMERA_SCALE_RANGE = [0.15, 0.26];
const PIN_SCALE_RANGE = [0.72, 1];

const HEAD_LEFT = PIN_SIZE.width * PIN_ANCHOR.x - PIN_HEAD_RADIUS;
const HEAD_TOP = PIN_SIZE.height * PIN_ANCHOR.y - PIN_HEAD_OFFSET - PIN_HEAD_RADIUS;

/** The station pins of PlanMap. */
export const PlanPins = memo(function PlanPins({ projection, pins, cameraScale, onSelectStation }) {
  const scaleStyle = useAnimatedStyle(() => {
    const pinScale = interpolate(cameraScale.get(), CAMERA_SCALE_RANGE, PIN_SCALE_RANGE, 'clamp');
    return {
      transform: [{ scale: pinScale / cameraScale.get() }, { translateY: -PIN_HEAD_OFFSET }],
    };
  });
  return pins.map((pin) => {
    const { x, y } = projectCoordinate(projection, pin);
    return (
      <Animated.View key={pin.id} style={[styles.head, { left: x, top: y }, scaleStyle]}>
        <AppPressable
          aria-label={pin.accessibilityLabel}
          aria-expanded={pin.isSelected}
          style={styles.button}
          onPress={() => onSelectStation(pin.id)}
        >
          <View style={styles.pin}>
            <StationPin pin={pin} />
          </View>
        </AppPressable>
      </Animated.View>
    );
  });
});

PlanPins.propTypes = {
  projection: projectionPropType.isRequired,
  pins: PropTypes.arrayOf(pinPropType).isRequired,
  cameraScale: sharedValuePropType.isRequired,
  onSelectStation: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  // Larger buttons would overlap. The map's tap gesture extends the target to the nearest pin.
  head: {
    position: 'absolute',
    margin: -PIN_HEAD_RADIUS,
    width: 2 * PIN_HEAD_RADIUS,
    height: 2 * PIN_HEAD_RADIUS,
  },
  button: { flex: 1 },
  pin: { position: 'absolute', left: -HEAD_LEFT, top: -HEAD_TOP, pointerEvents: 'none' },
});
