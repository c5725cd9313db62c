import PropTypes from 'prop-types';
import { memo } from 'react';
import { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { LABEL_MIN_ZOOM, LABEL_SIZE } from '../../theme/mapMetrics';
import { MAX_SCALE } from '../../utils/planCamera';
import { convertZoomToScale, projectCoordinate } from '../../utils/planProjection';
import { LandmarkLabel } from './LandmarkLabel';
import { PlanMarker } from './PlanMarker';
import { labelPropType, projectionPropType, sharedValuePropType } from './propTypes';

const FADE_START_FRACTION = 0.95;

/** The landmark labels of PlanMap, which fade in as the camera zooms in. */
export const PlanLabels = memo(function PlanLabels({ projection, labels, lang, cameraScale }) {
  const opaqueScale = Math.min(convertZoomToScale(projection, LABEL_MIN_ZOOM), MAX_SCALE);
  const transparentScale = opaqueScale * FADE_START_FRACTION;
  const zoomStyle = useAnimatedStyle(() => ({
    opacity: interpolate(cameraScale.get(), [transparentScale, opaqueScale], [0, 1], 'clamp'),
    transform: [{ scale: 1 / cameraScale.get() }],
  }));
  return labels.map((label) => (
    <PlanMarker
      key={label.id}
      point={projectCoordinate(projection, label)}
      size={LABEL_SIZE}
      anchor={label.anchor}
      style={zoomStyle}
    >
      <LandmarkLabel label={label} lang={lang} />
    </PlanMarker>
  ));
});

PlanLabels.propTypes = {
  projection: projectionPropType.isRequired,
  labels: PropTypes.arrayOf(labelPropType).isRequired,
  lang: PropTypes.string.isRequired,
  cameraScale: sharedValuePropType.isRequired,
};
