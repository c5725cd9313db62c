import PropTypes from 'prop-types';

import { tourPropType } from '../common/propTypes';

const requiredNumber = PropTypes.number.isRequired;
const coordinateFields = { lat: requiredNumber, lng: requiredNumber };

export const coordinatePropType = PropTypes.shape(coordinateFields);
export const polylinePropType = PropTypes.arrayOf(coordinatePropType);
export const pointPropType = PropTypes.shape({ x: requiredNumber, y: requiredNumber });
export const sizePropType = PropTypes.shape({ width: requiredNumber, height: requiredNumber });
export const sharedValuePropType = PropTypes.shape({ get: PropTypes.func.isRequired });
const mapPaddingPropType = PropTypes.shape({ top: requiredNumber, bottom: requiredNumber });

export const projectionPropType = PropTypes.shape({
  width: requiredNumber,
  height: requiredNumber,
  unitsPerMetre: requiredNumber,
});

export const locationFixPropType = PropTypes.shape({
  ...coordinateFields,
  accuracyM: PropTypes.number,
});

export const pinPropType = PropTypes.shape({
  ...coordinateFields,
  id: PropTypes.string.isRequired,
  number: requiredNumber,
  accessibilityLabel: PropTypes.string.isRequired,
  isVisited: PropTypes.bool.isRequired,
  isPlaying: PropTypes.bool.isRequired,
  isSelected: PropTypes.bool.isRequired,
});

export const labelPropType = PropTypes.shape({
  ...coordinateFields,
  id: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  anchor: pointPropType.isRequired,
  minZoom: requiredNumber,
});

/**
 * The props of both map surfaces. Their `ref` has `fitToCoordinates(coordinates)` and
 * `animateCamera({ center, zoom })`, which aim at the area inside `mapPadding`.
 */
export const mapSurfacePropTypes = {
  tour: tourPropType.isRequired,
  pins: PropTypes.arrayOf(pinPropType).isRequired,
  labels: PropTypes.arrayOf(labelPropType).isRequired,
  route: PropTypes.shape({ walked: polylinePropType, ahead: polylinePropType }).isRequired,
  // Joins the selected pin to its landmark. With fewer than two coordinates it draws nothing.
  leaderLine: polylinePropType.isRequired,
  locationFix: locationFixPropType,
  headingDeg: sharedValuePropType.isRequired,
  mapPadding: mapPaddingPropType.isRequired,
  onMapReady: PropTypes.func.isRequired,
  onGestureStart: PropTypes.func.isRequired,
  // Receives a station id, or null for a press away from every pin.
  onSelectStation: PropTypes.func.isRequired,
};
