import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { sumDurationSec } from '../../domain/stations';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { useVisitedStations } from '../../hooks/useVisitedStations';
import { colors, radii, sizes, spacing } from '../../theme';
import { formatTimecode } from '../../utils/formatTimecode';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { IllustratedMessage } from '../common/IllustratedMessage';
import { Photo } from '../common/Photo';
import { stationPropType, tourPropType, tourStationPropTypes } from '../common/propTypes';
import { Sheet } from '../common/Sheet';

function MissedStationRow({ tour, station }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const stationNumber = t('player.stationNumber', { number: station.order });
  return (
    <View style={styles.row}>
      <Photo uri={station.photos[0].uri} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" lang={tour.lang}>
          {station.title}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {`${stationNumber} · ${formatTimecode(station.durationSec)}`}
        </AppText>
      </View>
      <IconButton
        icon="play"
        variant="tinted"
        label={t('stationList.play', { title: station.title })}
        onPress={() => playback.playStation(tour, station)}
      />
    </View>
  );
}

MissedStationRow.propTypes = tourStationPropTypes;

/** The end-of-tour card: what was heard, each missed station with Play, and a link to Feedback. */
export function TourSummarySheet({ tour, unvisitedStations, onClose }) {
  const { t, formatMinutes } = useTranslation();
  const navigation = useNavigation();
  const visitedStations = useVisitedStations(tour);
  const isComplete = unvisitedStations.length === 0;
  return (
    <Sheet onClose={onClose}>
      <IllustratedMessage
        illustration="complete"
        title={t(isComplete ? 'tourMap.summary.completeTitle' : 'tourMap.summary.partialTitle')}
        message={t('tourMap.summary.heard', {
          count: visitedStations.length,
          duration: formatMinutes(sumDurationSec(visitedStations)),
        })}
      />
      <IconButton
        icon="close"
        variant="tinted"
        label={t('common.close')}
        style={styles.closeButton}
        onPress={onClose}
      />
      {!isComplete && (
        <AppText role="heading" variant="overline" color={colors.primary} style={styles.section}>
          {t('tourMap.summary.missed', { count: unvisitedStations.length })}
        </AppText>
      )}
      {unvisitedStations.map((station) => (
        <MissedStationRow key={station.id} tour={tour} station={station} />
      ))}
      <Button
        variant={isComplete ? 'primary' : 'secondary'}
        icon="chatbubble-outline"
        label={t('tourMap.summary.feedback')}
        style={styles.section}
        onPress={() => navigation.navigate('Feedback', { siteId: tour.siteId })}
      />
    </Sheet>
  );
}

TourSummarySheet.propTypes = {
  tour: tourPropType.isRequired,
  unvisitedStations: PropTypes.arrayOf(stationPropType).isRequired,
  onClose: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  closeButton: { position: 'absolute', top: 0, right: spacing.md },
  section: { marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: sizes.button, height: sizes.button, borderRadius: radii.button },
  text: { flex: 1 },
});
