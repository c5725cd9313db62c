import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';
import { listSegments, samplePolyline } from '../../utils/planGeometry';
import { projectCoordinate } from '../../utils/planProjection';
import { pointPropType, polylinePropType, projectionPropType } from './propTypes';

// In plan units, so that the route stays in proportion to the paths under it.
const WALKED_WIDTH = 12;
const LEADER_WIDTH = 3;
const DOT_DIAMETER = 10;
const DOT_INTERVAL = 21;

function SolidLine({ points, width, color }) {
  return listSegments(points).map(({ start, end, length }, index) => {
    const segmentStyle = {
      left: (start.x + end.x - length - width) / 2,
      top: (start.y + end.y - width) / 2,
      width: length + width,
      height: width,
      backgroundColor: color,
      transform: [{ rotate: `${Math.atan2(end.y - start.y, end.x - start.x)}rad` }],
    };
    return <View key={index} style={[styles.shape, segmentStyle]} />;
  });
}

SolidLine.propTypes = {
  points: PropTypes.arrayOf(pointPropType).isRequired,
  width: PropTypes.number.isRequired,
  color: PropTypes.string.isRequired,
};

function Dots({ points }) {
  return points.map(({ x, y }) => (
    <View key={`${x},${y}`} style={[styles.shape, styles.dot, { left: x, top: y }]} />
  ));
}

Dots.propTypes = { points: PropTypes.arrayOf(pointPropType).isRequired };

const projectPolyline = (projection, coordinates) =>
  coordinates.map((coordinate) => projectCoordinate(projection, coordinate));

/**
 * The route of PlanMap: solid where walked, dotted ahead. It is made of views, which stay sharp
 * under the camera's transform; react-native-svg would rasterize a bitmap as large as the plan.
 */
export const PlanRoute = memo(function PlanRoute({ projection, walked, ahead }) {
  return (
    <>
      <Dots points={samplePolyline(projectPolyline(projection, ahead), DOT_INTERVAL)} />
      <SolidLine
        points={projectPolyline(projection, walked)}
        width={WALKED_WIDTH}
        color={colors.success}
      />
    </>
  );
});

PlanRoute.propTypes = {
  projection: projectionPropType.isRequired,
  walked: polylinePropType.isRequired,
  ahead: polylinePropType.isRequired,
};

/** The thin line from the selected pin to its landmark. */
export const PlanLeaderLine = memo(function PlanLeaderLine({ projection, coordinates }) {
  const points = projectPolyline(projection, coordinates);
  return (
    <>
      <SolidLine points={points} width={LEADER_WIDTH} color={colors.primaryDark} />
      <Dots points={points.slice(1)} />
    </>
  );
});

PlanLeaderLine.propTypes = {
  projection: projectionPropType.isRequired,
  coordinates: polylinePropType.isRequired,
};

const styles = StyleSheet.create({
  shape: { position: 'absolute', borderRadius: radii.pill },
  dot: {
    width: DOT_DIAMETER,
    height: DOT_DIAMETER,
    margin: -DOT_DIAMETER / 2,
    backgroundColor: colors.primary,
  },
});
