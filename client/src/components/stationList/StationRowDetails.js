import { computeDistanceM } from '@sacbe/pack-format';
import PropTypes from 'prop-types';

import { useStationPosition, useStationStatus } from '../../hooks/useStationPlayback';
import { useTourStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../theme';
import { formatTimecode } from '../../utils/formatTimecode';
import { AppText } from '../common/AppText';
import { tourStationPropTypes } from '../common/propTypes';

const LABEL_KEYS_BY_STATUS = {
  loading: 'stationList.playing',
  playing: 'stationList.playing',
  paused: 'stationList.paused',
  error: 'player.failed',
};

/** A row's state, time and distance: the only part that a playback tick or a fix re-renders. */
export function StationRowDetails({ tour, station, isVisited }) {
  const { t, formatDistance } = useTranslation();
  const { status } = useStationStatus(station);
  const positionSec = useStationPosition(tour, station, Math.floor);
  const distance = useTourStore(
    ({ activeTour, latestFix }) =>
      activeTour === tour && latestFix && formatDistance(computeDistanceM(latestFix, station)),
  );
  const statusKey = LABEL_KEYS_BY_STATUS[status];
  const time = formatTimecode(station.durationSec - positionSec);
  const details = [
    statusKey && t(statusKey),
    isVisited && t('station.visited'),
    positionSec > 0 ? t('player.timeLeft', { time }) : time,
    distance && t('stationList.distance', { distance }),
  ];
  return (
    <AppText variant="caption" color={statusKey ? colors.primary : colors.textSecondary}>
      {details.filter(Boolean).join(' · ')}
    </AppText>
  );
}

StationRowDetails.propTypes = { ...tourStationPropTypes, isVisited: PropTypes.bool.isRequired };
