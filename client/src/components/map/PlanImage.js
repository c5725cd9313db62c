import { Image } from 'expo-image';
import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { projectionPropType } from './propTypes';

// A reflection is laid out small and scaled up, so that expo-image keeps a small bitmap for it.
const REFLECTION_SCALE = 6;
// In plan units. Hides the seam that antialiasing leaves between two adjacent images.
const REFLECTION_OVERLAP = 6;

function getReflectionStyle({ width, height }, direction) {
  return {
    position: 'absolute',
    width: width / REFLECTION_SCALE,
    height: height / REFLECTION_SCALE,
    left: (width - width / REFLECTION_SCALE) / 2,
    top: (height - height / REFLECTION_SCALE) / 2 + direction * (height - REFLECTION_OVERLAP),
    transform: [{ scaleX: REFLECTION_SCALE }, { scaleY: -REFLECTION_SCALE }],
  };
}

/**
 * The plan at full resolution. Its north and south edges can move under the screen's overlays,
 * where a reflection continues the terrain.
 */
export const PlanImage = memo(function PlanImage({ projection, uri }) {
  const { t } = useTranslation();
  return (
    <>
      <Image source={uri} accessibilityLabel="" style={getReflectionStyle(projection, -1)} />
      <Image source={uri} accessibilityLabel="" style={getReflectionStyle(projection, 1)} />
      <Image
        source={uri}
        accessibilityLabel={t('tourMap.plan')}
        allowDownscaling={false}
        contentFit="fill"
        priority="high"
        style={StyleSheet.absoluteFill}
      />
    </>
  );
});

PlanImage.propTypes = {
  projection: projectionPropType.isRequired,
  uri: PropTypes.string.isRequired,
};
