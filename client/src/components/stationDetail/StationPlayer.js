import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { useStationStatus } from '../../hooks/useStationPlayback';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../theme';
import { IconButton } from '../common/IconButton';
import { tourStationPropTypes } from '../common/propTypes';
import { PlaybackFailure } from '../player/PlaybackFailure';
import { SeekBar } from '../player/SeekBar';
import { TransportControls } from '../player/TransportControls';
import { ReadAlongCard } from './ReadAlongCard';

const PLAY_BUTTON_SIZE = 68;

/** The full player of Station Detail, with its read-along card. */
export function StationPlayer({ tour, station }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status } = useStationStatus(station);
  const hasText = station.transcript.length > 0 || station.narration !== '';

  function openTranscript() {
    navigation.navigate('Transcript', { siteId: tour.siteId, stationId: station.id });
  }

  return (
    <View style={styles.player}>
      <View>
        {status === 'error' ? (
          <View style={styles.failure}>
            <PlaybackFailure tour={tour} station={station} />
          </View>
        ) : (
          <SeekBar tour={tour} station={station} />
        )}
        <TransportControls tour={tour} station={station} playButtonSize={PLAY_BUTTON_SIZE}>
          {hasText && (
            <IconButton
              icon="reader-outline"
              variant="tinted"
              label={t('transcript.title')}
              onPress={openTranscript}
            />
          )}
        </TransportControls>
      </View>
      {hasText && <ReadAlongCard tour={tour} station={station} onPress={openTranscript} />}
    </View>
  );
}

StationPlayer.propTypes = tourStationPropTypes;

const styles = StyleSheet.create({
  player: { gap: spacing.lg },
  failure: { marginVertical: spacing.md },
});
