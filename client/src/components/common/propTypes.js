import PropTypes from 'prop-types';

export const stylePropType = PropTypes.oneOfType([PropTypes.object, PropTypes.array]);

export const stationPropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  order: PropTypes.number.isRequired,
  title: PropTypes.string.isRequired,
  durationSec: PropTypes.number.isRequired,
  photos: PropTypes.array.isRequired,
});

export const tourPropType = PropTypes.shape({
  siteId: PropTypes.string.isRequired,
  siteName: PropTypes.string.isRequired,
  lang: PropTypes.string.isRequired,
  stations: PropTypes.arrayOf(stationPropType).isRequired,
});

/** The props of a component that presents one station of a tour. */
export const tourStationPropTypes = {
  tour: tourPropType.isRequired,
  station: stationPropType.isRequired,
};

export const sitePropType = PropTypes.shape({
  id: PropTypes.string.isRequired,
  name: PropTypes.string.isRequired,
  isAvailable: PropTypes.bool.isRequired,
  packs: PropTypes.object.isRequired,
});

export const packDownloadPropType = PropTypes.shape({
  siteId: PropTypes.string.isRequired,
  lang: PropTypes.string,
  state: PropTypes.string.isRequired,
  sizeBytes: PropTypes.number,
  transfer: PropTypes.object,
  needsRepair: PropTypes.bool.isRequired,
});
