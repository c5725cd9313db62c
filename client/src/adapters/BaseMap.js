import { memo, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, Overlay, Polyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { mapSurfacePropTypes, polylinePropType } from '../components/map/propTypes';
import { ANIMATION_DURATION_MS, colors } from '../theme';
import { FIT_EDGE_PADDING } from '../theme/mapMetrics';
import { getBoundsCentre } from '../utils/planProjection';
import {
  convertToLatLng,
  HeadingSector,
  LabelMarkers,
  LocationMarker,
  PinMarkers,
} from './BaseMapMarkers';

const MAX_ZOOM = 19.4;
// Android measures the pattern in pixels, and iOS in metres.
const DOT_PATTERN = Platform.select({ android: [1, 14], ios: [2, 2.5] });
const LOCATION_SHAPE_PROPS = {
  fillColor: colors.locationTint,
  strokeColor: colors.locationTint,
  zIndex: 3,
};
const LINE_PROPS = {
  ahead: { strokeColor: colors.primary, strokeWidth: 4, lineDashPattern: DOT_PATTERN, zIndex: 1 },
  walked: { strokeColor: colors.success, strokeWidth: 4, zIndex: 2 },
  leader: { strokeColor: colors.primaryDark, strokeWidth: 1.5, zIndex: 4 },
};

const MapLine = memo(function MapLine({ coordinates, ...polylineProps }) {
  if (coordinates.length < 2) return null;
  return (
    <Polyline coordinates={coordinates.map(convertToLatLng)} lineCap="round" {...polylineProps} />
  );
});

MapLine.propTypes = { coordinates: polylinePropType.isRequired };

/** The map surface that draws the plan over Google's tiles. Mounting it contacts Google. */
export function BaseMap({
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
  const mapRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  const [currentZoom, setCurrentZoom] = useState(0);
  const { n, s, e, w } = tour.bounds;

  useImperativeHandle(ref, () => ({
    fitToCoordinates(coordinates) {
      mapRef.current.fitToCoordinates(coordinates.map(convertToLatLng), {
        edgePadding: FIT_EDGE_PADDING,
        animated: !isMotionReduced,
      });
    },
    animateCamera({ center, zoom }) {
      const camera = { center: convertToLatLng(center), zoom };
      if (isMotionReduced) mapRef.current.setCamera(camera);
      else mapRef.current.animateCamera(camera, { duration: ANIMATION_DURATION_MS });
    },
  }));

  function handleRegionChangeStart(region, { isGesture }) {
    if (isGesture) onGestureStart();
  }

  async function updateCurrentZoom() {
    const { zoom } = await mapRef.current.getCamera();
    setCurrentZoom(zoom);
  }

  function handlePress({ nativeEvent }) {
    // A marker's press also bubbles to the map.
    if (nativeEvent.action !== 'marker-press') onSelectStation(null);
  }

  return (
    <MapView
      ref={mapRef}
      testID="base-map"
      provider="google"
      userInterfaceStyle="light"
      initialRegion={{
        ...convertToLatLng(getBoundsCentre(tour.bounds)),
        latitudeDelta: n - s,
        longitudeDelta: e - w,
      }}
      mapPadding={{ left: 0, right: 0, ...mapPadding }}
      maxZoomLevel={MAX_ZOOM}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      showsBuildings={false}
      toolbarEnabled={false}
      style={StyleSheet.absoluteFill}
      onMapReady={onMapReady}
      onPress={handlePress}
      onRegionChangeStart={handleRegionChangeStart}
      onRegionChangeComplete={updateCurrentZoom}
    >
      <Overlay
        image={{ uri: tour.planUri }}
        bounds={[
          [n, e],
          [s, w],
        ]}
      />
      <MapLine coordinates={route.ahead} {...LINE_PROPS.ahead} />
      <MapLine coordinates={route.walked} {...LINE_PROPS.walked} />
      <MapLine coordinates={leaderLine} {...LINE_PROPS.leader} />
      <LabelMarkers labels={labels} lang={tour.lang} zoom={currentZoom} />
      <PinMarkers pins={pins} onSelectStation={onSelectStation} />
      {locationFix && (
        <>
          <Circle
            center={convertToLatLng(locationFix)}
            radius={locationFix.accuracyM ?? 0}
            {...LOCATION_SHAPE_PROPS}
          />
          <HeadingSector
            locationFix={locationFix}
            headingDeg={headingDeg}
            {...LOCATION_SHAPE_PROPS}
          />
          <LocationMarker locationFix={locationFix} />
        </>
      )}
    </MapView>
  );
}

BaseMap.propTypes = mapSurfacePropTypes;
