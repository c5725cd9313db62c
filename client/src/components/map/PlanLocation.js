import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { useTranslation } from '../../hooks/useTranslation';
import { ANIMATION_DURATION_MS, colors } from '../../theme';
import { CENTRE_ANCHOR, HEADING_CONE_SIZE, LOCATION_DOT_SIZE } from '../../theme/mapMetrics';
import { projectCoordinate } from '../../utils/planProjection';
import { HeadingCone } from './HeadingCone';
import { LocationDot } from './LocationDot';
import { PlanMarker } from './PlanMarker';
import { locationFixPropType, projectionPropType, sharedValuePropType } from './propTypes';

const TIMING = { duration: ANIMATION_DURATION_MS };
const ORIGIN = { x: 0, y: 0 };
// The circle is laid out once at this radius and then scaled, so a fix causes no layout.
const CIRCLE_RADIUS = 100;

const useAnimatedNumber = (value) => useDerivedValue(() => withTiming(value, TIMING));

function useAnimatedPoint(projection, locationFix) {
  const { x, y } = projectCoordinate(projection, locationFix);
  return { x: useAnimatedNumber(x), y: useAnimatedNumber(y) };
}

const locationPropTypes = {
  projection: projectionPropType.isRequired,
  locationFix: locationFixPropType.isRequired,
  cameraScale: sharedValuePropType.isRequired,
};

/** The accuracy circle and heading cone of PlanMap, which lie under the pins. */
export function PlanLocationUnderlay({ projection, locationFix, headingDeg, cameraScale }) {
  const { x, y } = useAnimatedPoint(projection, locationFix);
  const radius = useAnimatedNumber((locationFix.accuracyM ?? 0) * projection.unitsPerMetre);
  const rotationDeg = useDerivedValue(() => withTiming(headingDeg.get() ?? 0, TIMING));
  const circleStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: radius.get() / CIRCLE_RADIUS },
    ],
  }));
  const coneStyle = useAnimatedStyle(() => ({
    opacity: headingDeg.get() === null ? 0 : 1,
    transform: [
      { translateX: x.get() },
      { translateY: y.get() },
      { scale: 1 / cameraScale.get() },
      { rotate: `${rotationDeg.get()}deg` },
    ],
  }));
  return (
    <>
      <Animated.View testID="accuracy-circle" style={[styles.circle, circleStyle]} />
      <PlanMarker point={ORIGIN} size={HEADING_CONE_SIZE} anchor={CENTRE_ANCHOR} style={coneStyle}>
        <HeadingCone />
      </PlanMarker>
    </>
  );
}

PlanLocationUnderlay.propTypes = {
  ...locationPropTypes,
  headingDeg: sharedValuePropType.isRequired,
};

/** The location dot of PlanMap. */
export function PlanLocationDot({ projection, locationFix, cameraScale }) {
  const { t } = useTranslation();
  const { x, y } = useAnimatedPoint(projection, locationFix);
  const dotStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: 1 / cameraScale.get() }],
  }));
  return (
    <PlanMarker point={ORIGIN} size={LOCATION_DOT_SIZE} anchor={CENTRE_ANCHOR} style={dotStyle}>
      <View accessible role="img" aria-label={t('tourMap.yourLocation')}>
        <LocationDot />
      </View>
    </PlanMarker>
  );
}

PlanLocationDot.propTypes = locationPropTypes;

const styles = StyleSheet.create({
  circle: {
    position: 'absolute',
    left: -CIRCLE_RADIUS,
    top: -CIRCLE_RADIUS,
    width: 2 * CIRCLE_RADIUS,
    height: 2 * CIRCLE_RADIUS,
    borderRadius: CIRCLE_RADIUS,
    backgroundColor: colors.locationTint,
  },
});
