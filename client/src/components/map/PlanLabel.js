import PropTypes from 'prop-types';
import { memo } from 'react';
import { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { LABEL_SIZE } from '../../theme/mapMetrics';
import { MAX_SCALE } from '../../utils/planCamera';
import { convertZoomToScale, projectCoordinate } from '../../utils/planProjection';
import { LandmarkLabel } from './LandmarkLabel';
import { PlanMarker } from './PlanMarker';
import { labelPropType, projectionPropType, sharedValuePropType } from './propTypes';

const FADE_START_FRACTION = 0.95;

/** A landmark label of PlanMap, which fades in as the camera zooms in. */
export const PlanLabel = memo(function PlanLabel({ projection, label, lang, cameraScale }) {
  const opaqueScale = Math.min(convertZoomToScale(projection, label.minZoom), MAX_SCALE);
  const transparentScale = opaqueScale * FADE_START_FRACTION;
  const zoomStyle = useAnimatedStyle(() => ({
    opacity: interpolate(cameraScale.get(), [transparentScale, opaqueScale], [0, 1], 'clamp'),
    transform: [{ scale: 1 / cameraScale.get() }],
  }));
  return (
    <PlanMarker
      point={projectCoordinate(projection, label)}
      size={LABEL_SIZE}
      anchor={label.anchor}
      style={zoomStyle}
    >
      <LandmarkLabel label={label} lang={lang} />
    </PlanMarker>
  );
});

PlanLabel.propTypes = {
  projection: projectionPropType.isRequired,
  label: labelPropType.isRequired,
  lang: PropTypes.string.isRequired,
  cameraScale: sharedValuePropType.isRequired,
};
