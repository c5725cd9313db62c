import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SKIP_INTERVAL_SEC } from '../../domain/playback';
import { useServices } from '../../hooks/useServices';
import { useRelativeSeek, useStationPosition } from '../../hooks/useStationPlayback';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, sizes, spacing } from '../../theme';
import { formatTimecode } from '../../utils/formatTimecode';
import { AppText } from '../common/AppText';
import { tourStationPropTypes } from '../common/propTypes';

const OFFSET_SEC_BY_ACTION = { increment: SKIP_INTERVAL_SEC, decrement: -SKIP_INTERVAL_SEC };
const ACCESSIBILITY_ACTIONS = Object.keys(OFFSET_SEC_BY_ACTION).map((name) => ({ name }));

/** The slider with elapsed and remaining time. During a drag it ignores playback's position. */
export function SeekBar({ tour, station }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const seekBy = useRelativeSeek(tour, station);
  const playbackPositionSec = useStationPosition(tour, station, Math.floor);
  const [dragPositionSec, setDragPositionSec] = useState(null);
  const positionSec = dragPositionSec ?? playbackPositionSec;

  // A change outside a drag has no onSlidingComplete to clear it.
  function handleValueChange(valueSec) {
    setDragPositionSec((previousSec) => (previousSec === null ? null : Math.round(valueSec)));
  }

  function handleSlidingComplete(valueSec) {
    playback.seekStation(tour, station, valueSec);
    setDragPositionSec(null);
  }

  // The wrapper is the accessible control, because the native slider reports no
  // onSlidingComplete for a screen reader's adjustment and speaks its value as a percentage.
  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('station.seekBar')}
      aria-valuemin={0}
      aria-valuemax={station.durationSec}
      aria-valuenow={positionSec}
      aria-valuetext={t('station.seekValue', {
        position: formatTimecode(positionSec),
        duration: formatTimecode(station.durationSec),
      })}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        seekBy(OFFSET_SEC_BY_ACTION[nativeEvent.actionName])
      }
    >
      <View aria-hidden>
        <Slider
          testID="seek-slider"
          tapToSeek
          step={1}
          maximumValue={station.durationSec}
          value={positionSec}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
          onSlidingStart={() => setDragPositionSec(playbackPositionSec)}
          onValueChange={handleValueChange}
          onSlidingComplete={handleSlidingComplete}
        />
      </View>
      <View style={styles.times}>
        <AppText variant="caption" color={colors.textSecondary} style={styles.time}>
          {formatTimecode(positionSec)}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary} style={styles.time}>
          −{formatTimecode(station.durationSec - positionSec)}
        </AppText>
      </View>
    </View>
  );
}

SeekBar.propTypes = tourStationPropTypes;

const styles = StyleSheet.create({
  slider: { height: sizes.touchTarget },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -spacing.md,
    pointerEvents: 'none',
  },
  time: { fontVariant: ['tabular-nums'] },
});
