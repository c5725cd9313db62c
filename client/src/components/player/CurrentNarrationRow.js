import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { isPlaybackActive } from '../../domain/playback';
import { useServices } from '../../hooks/useServices';
import { usePlaybackStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatTimecode } from '../../utils/formatTimecode';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Photo } from '../common/Photo';
import { stationPropType } from '../common/propTypes';

const selectWholePositionSec = (state) => Math.floor(state.positionSec);

function RemainingTime({ station }) {
  const { t } = useTranslation();
  const positionSec = usePlaybackStore(selectWholePositionSec);
  const timeLeft = t('player.timeLeft', {
    time: formatTimecode(station.durationSec - positionSec),
  });
  return `${t('player.stationNumber', { number: station.order })} · ${timeLeft}`;
}

RemainingTime.propTypes = { station: stationPropType.isRequired };

function ProgressLine({ station }) {
  const positionSec = usePlaybackStore(selectWholePositionSec);
  const width = `${(100 * positionSec) / station.durationSec}%`;
  return <View style={[styles.progressLine, { width }]} />;
}

ProgressLine.propTypes = { station: stationPropType.isRequired };

/** The mini player's row for the narration that is in the player. */
export function CurrentNarrationRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playback } = useServices();
  const { tour, station, isActive, hasFailed } = usePlaybackStore((state) => ({
    tour: state.tour,
    station: state.station,
    isActive: isPlaybackActive(state),
    hasFailed: state.status === 'error',
  }));

  function openStation() {
    navigation.navigate('StationDetail', { siteId: tour.siteId, stationId: station.id });
  }

  return (
    <View>
      <View style={styles.row}>
        <AppPressable
          aria-label={t('player.open', { title: station.title })}
          aria-valuetext={hasFailed ? t('player.failed') : undefined}
          style={styles.summary}
          onPress={openStation}
        >
          <Photo uri={station.photos[0].uri} style={styles.thumbnail} />
          <View style={styles.text}>
            <AppText
              variant="bodyStrong"
              lang={tour.lang}
              color={colors.onPrimary}
              numberOfLines={1}
            >
              {station.title}
            </AppText>
            <AppText variant="caption" color={colors.onPrimarySecondary}>
              {hasFailed ? t('player.failed') : <RemainingTime station={station} />}
            </AppText>
          </View>
        </AppPressable>
        {!isActive && (
          <IconButton
            icon="close"
            variant="plain"
            label={t('player.dismiss')}
            onPress={playback.stopPlayback}
          />
        )}
        <IconButton
          icon={isActive ? 'pause' : 'play'}
          variant="floating"
          label={t(isActive ? 'player.pause' : 'player.play')}
          onPress={() => playback.toggleStation(tour, station)}
        />
      </View>
      <ProgressLine station={station} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.sm },
  summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.button },
  text: { flex: 1, marginRight: spacing.xs },
  progressLine: { height: 3, backgroundColor: colors.accent },
});
