import { stationPropType, tourPropType } from '../common/propTypes';

/** The props of a component that presents one station of a tour. */
export const tourStationPropTypes = {
  tour: tourPropType.isRequired,
  station: stationPropType.isRequired,
};
