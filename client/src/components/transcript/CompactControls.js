import { StyleSheet } from 'react-native';

import { useStationPosition, useStationStatus } from '../../hooks/useStationPlayback';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, sizes } from '../../theme';
import { formatTimecode } from '../../utils/formatTimecode';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { tourStationPropTypes } from '../common/propTypes';
import { PlaybackFailure } from '../player/PlaybackFailure';
import { TransportControls } from '../player/TransportControls';

function NarrationProgress({ tour, station }) {
  const { t } = useTranslation();
  const positionSec = useStationPosition(tour, station, Math.floor);
  return <ProgressBar fraction={positionSec / station.durationSec} label={t('station.seekBar')} />;
}

NarrationProgress.propTypes = tourStationPropTypes;

function Countdown({ tour, station }) {
  const { t } = useTranslation();
  const positionSec = useStationPosition(tour, station, Math.floor);
  const time = formatTimecode(station.durationSec - positionSec);
  return (
    <AppText
      variant="caption"
      color={colors.textSecondary}
      aria-label={t('player.timeLeft', { time })}
      style={styles.countdown}
    >
      −{time}
    </AppText>
  );
}

Countdown.propTypes = tourStationPropTypes;

/** The transcript's player. It has no slider, because a tap on a sentence seeks. */
export function CompactControls({ tour, station }) {
  const { status } = useStationStatus(station);
  return (
    <>
      {status === 'error' ? (
        <PlaybackFailure tour={tour} station={station} />
      ) : (
        <NarrationProgress tour={tour} station={station} />
      )}
      <TransportControls tour={tour} station={station} playButtonSize={sizes.button}>
        <Countdown tour={tour} station={station} />
      </TransportControls>
    </>
  );
}

CompactControls.propTypes = tourStationPropTypes;

const styles = StyleSheet.create({ countdown: { fontVariant: ['tabular-nums'] } });
