import { useCallback, useEffect, useImperativeHandle, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { colors } from '../../theme';
import { FIT_EDGE_PADDING, PIN_HEAD_OFFSET } from '../../theme/mapMetrics';
import { centreCamera, fitCamera, zoomCamera } from '../../utils/planCamera';
import { findNearestPoint } from '../../utils/planGeometry';
import {
  convertZoomToScale,
  createPlanProjection,
  projectCoordinate,
} from '../../utils/planProjection';
import { PlanImage } from './PlanImage';
import { PlanLabel } from './PlanLabel';
import { PlanLocationDot, PlanLocationUnderlay } from './PlanLocation';
import { PlanPins } from './PlanPins';
import { PlanLeaderLine, PlanRoute } from './PlanRoute';
import { mapSurfacePropTypes } from './propTypes';
import { usePlanCamera } from './usePlanCamera';
import { usePlanGesture } from './usePlanGesture';

const TAP_RADIUS = 40;
const IDENTITY_ZOOM = { factor: 1, focalPoint: { x: 0, y: 0 } };

function fitCoordinates(coordinates, layout) {
  const planPoints = coordinates.map((coordinate) => projectCoordinate(layout.plan, coordinate));
  return fitCamera({ planPoints, edgePadding: FIT_EDGE_PADDING }, layout);
}

/** The full-screen map surface that needs no map SDK and no network. */
export function PlanMap({
  ref,
  tour,
  pins,
  labels,
  route,
  leaderLine,
  locationFix,
  headingDeg,
  mapPadding,
  onMapReady,
  onGestureStart,
  onSelectStation,
}) {
  const viewport = useSafeAreaFrame();
  const projection = useMemo(() => createPlanProjection(tour.bounds), [tour.bounds]);
  const layout = useMemo(
    () => ({ plan: projection, viewport, padding: mapPadding }),
    [projection, viewport, mapPadding],
  );
  const camera = usePlanCamera(fitCoordinates(pins, layout));
  const { x, y, scale } = camera;
  const { width, height } = projection;

  useImperativeHandle(ref, () => ({
    fitToCoordinates: (coordinates) => camera.animateCamera(fitCoordinates(coordinates, layout)),
    animateCamera({ center, zoom }) {
      const target = {
        planPoint: projectCoordinate(projection, center),
        scale: convertZoomToScale(projection, zoom),
      };
      camera.animateCamera(centreCamera(target, layout));
    },
  }));

  // An overlay that closes can leave the camera outside its new limits.
  useEffect(() => {
    camera.animateCamera(zoomCamera(camera.getCamera(), IDENTITY_ZOOM, layout));
  }, [camera, layout]);

  const selectNearestStation = useCallback(
    (tap) => {
      const pinHeads = tour.stations.map((station) => {
        const point = projectCoordinate(projection, station);
        return { id: station.id, x: point.x, y: point.y - PIN_HEAD_OFFSET / tap.scale };
      });
      const nearestHead = findNearestPoint(pinHeads, tap.planPoint, TAP_RADIUS / tap.scale);
      onSelectStation(nearestHead?.id ?? null);
    },
    [tour.stations, projection, onSelectStation],
  );
  const gesture = usePlanGesture({ camera, layout, onGestureStart, onTap: selectNearestStation });

  // A view scales about its centre, and the camera about the plan's northwest corner.
  const cameraStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: x.get() - (width * (1 - scale.get())) / 2 },
      { translateY: y.get() - (height * (1 - scale.get())) / 2 },
      { scale: scale.get() },
    ],
  }));

  const layerProps = { projection, cameraScale: scale };
  return (
    <View testID="plan-map" style={styles.viewport} onLayout={onMapReady}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View testID="plan-layer" style={[styles.plan, { width, height }, cameraStyle]}>
            <View style={styles.drawing}>
              <PlanImage projection={projection} uri={tour.planUri} />
              <PlanRoute projection={projection} walked={route.walked} ahead={route.ahead} />
              {locationFix && (
                <PlanLocationUnderlay
                  {...layerProps}
                  locationFix={locationFix}
                  headingDeg={headingDeg}
                />
              )}
              <PlanLeaderLine projection={projection} coordinates={leaderLine} />
              {labels.map((label) => (
                <PlanLabel key={label.id} {...layerProps} label={label} lang={tour.lang} />
              ))}
            </View>
            <PlanPins {...layerProps} pins={pins} onSelectStation={onSelectStation} />
            {locationFix && <PlanLocationDot {...layerProps} locationFix={locationFix} />}
          </Animated.View>
        </View>
      </GestureDetector>
    </View>
  );
}

PlanMap.propTypes = mapSurfacePropTypes;

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden', backgroundColor: colors.surfaceMuted },
  plan: { position: 'absolute' },
  drawing: { flex: 1, pointerEvents: 'none' },
});
