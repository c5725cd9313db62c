import PropTypes from 'prop-types';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { Marker, Polygon } from 'react-native-maps';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { LandmarkLabel } from '../components/map/LandmarkLabel';
import { LocationDot } from '../components/map/LocationDot';
import {
  coordinatePropType,
  labelPropType,
  pinPropType,
  sharedValuePropType,
  sizePropType,
} from '../components/map/propTypes';
import { StationPin } from '../components/map/StationPin';
import { useTranslation } from '../hooks/useTranslation';
import {
  CENTRE_ANCHOR,
  LABEL_SIZE,
  LOCATION_DOT_SIZE,
  PIN_ANCHOR,
  PIN_SIZE,
} from '../theme/mapMetrics';
import { computeDestination } from '../utils/bearing';

const Z_INDEX = { label: 1, pin: 2, location: 3 };
const HEADING_STEP_DEG = 10;
const SECTOR_RADIUS_M = 16;
const SECTOR_ANGLES_DEG = [-30, -15, 0, 15, 30];

/** Converts `{ lat, lng }` to the coordinate shape of react-native-maps. */
export const convertToLatLng = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

// Google rasterizes a marker from its first child's size, repeatedly while it tracks changes.
function StaticMarker({ coordinate, size, children, ...markerProps }) {
  const [hasLayout, setHasLayout] = useState(false);
  return (
    <Marker
      coordinate={convertToLatLng(coordinate)}
      tracksViewChanges={!hasLayout}
      {...markerProps}
    >
      <View collapsable={false} style={size} onLayout={() => setHasLayout(true)}>
        {children}
      </View>
    </Marker>
  );
}

StaticMarker.propTypes = {
  coordinate: coordinatePropType.isRequired,
  size: sizePropType.isRequired,
  children: PropTypes.node,
};

/** The station pins. The key holds a pin's appearance, so that a change rasterizes it again. */
export const PinMarkers = memo(function PinMarkers({ pins, onSelectStation }) {
  return pins.map((pin) => (
    <StaticMarker
      key={[pin.id, pin.isVisited, pin.isPlaying, pin.isSelected].join()}
      accessibilityLabel={pin.accessibilityLabel}
      coordinate={pin}
      size={PIN_SIZE}
      anchor={PIN_ANCHOR}
      zIndex={Z_INDEX.pin}
      onPress={() => onSelectStation(pin.id)}
    >
      <StationPin pin={pin} />
    </StaticMarker>
  ));
});

PinMarkers.propTypes = {
  pins: PropTypes.arrayOf(pinPropType).isRequired,
  onSelectStation: PropTypes.func.isRequired,
};

/** The landmark labels that have room at `zoom`. */
export const LabelMarkers = memo(function LabelMarkers({ labels, lang, zoom }) {
  const visibleLabels = labels.filter(({ minZoom }) => zoom >= minZoom);
  return visibleLabels.map((label) => (
    <StaticMarker
      key={label.id}
      coordinate={label}
      size={LABEL_SIZE}
      anchor={label.anchor}
      zIndex={Z_INDEX.label}
      tappable={false}
    >
      <LandmarkLabel label={label} lang={lang} />
    </StaticMarker>
  ));
});

LabelMarkers.propTypes = {
  labels: PropTypes.arrayOf(labelPropType).isRequired,
  lang: PropTypes.string.isRequired,
  zoom: PropTypes.number.isRequired,
};

/** The visitor's position, drawn above the pins. */
export function LocationMarker({ locationFix }) {
  const { t } = useTranslation();
  return (
    <StaticMarker
      accessibilityLabel={t('tourMap.yourLocation')}
      coordinate={locationFix}
      size={LOCATION_DOT_SIZE}
      anchor={CENTRE_ANCHOR}
      zIndex={Z_INDEX.location}
      tappable={false}
    >
      <LocationDot />
    </StaticMarker>
  );
}

LocationMarker.propTypes = { locationFix: coordinatePropType.isRequired };

/** The heading, in steps. It is a polygon, because an Android marker ignores `rotation` updates. */
export function HeadingSector({ locationFix, headingDeg, ...polygonProps }) {
  const [rotationDeg, setRotationDeg] = useState(null);
  useAnimatedReaction(
    () => {
      const readingDeg = headingDeg.get();
      return readingDeg === null
        ? null
        : Math.round(readingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG;
    },
    (stepDeg, previousStepDeg) => {
      if (stepDeg !== previousStepDeg) scheduleOnRN(setRotationDeg, stepDeg);
    },
  );

  if (rotationDeg === null) return null;
  const arc = SECTOR_ANGLES_DEG.map((angleDeg) =>
    computeDestination(locationFix, {
      distanceM: SECTOR_RADIUS_M,
      bearingDeg: rotationDeg + angleDeg,
    }),
  );
  return <Polygon coordinates={[locationFix, ...arc].map(convertToLatLng)} {...polygonProps} />;
}

HeadingSector.propTypes = {
  locationFix: coordinatePropType.isRequired,
  headingDeg: sharedValuePropType.isRequired,
};
