import { StyleSheet, View } from 'react-native';

import { sumDurationSec } from '../../domain/stations';
import { useTranslation } from '../../hooks/useTranslation';
import { useVisitedStations } from '../../hooks/useVisitedStations';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { tourPropType } from '../common/propTypes';
import { TitleBlock } from '../common/TitleBlock';

/** The heading of Station List, with the visited count and the narration time that remains. */
export function TourProgress({ tour }) {
  const { t, formatMinutes } = useTranslation();
  const visitedStations = useVisitedStations(tour);
  const visitedCount = visitedStations.length;
  const stationCount = tour.stations.length;
  const remainingSec = sumDurationSec(tour.stations) - sumDurationSec(visitedStations);
  const summary = [
    t('sites.visitedCount', { visited: visitedCount, total: stationCount }),
    visitedCount === stationCount
      ? t('stationList.complete')
      : t('stationList.timeLeft', { duration: formatMinutes(remainingSec) }),
  ].join(' · ');
  return (
    <View style={styles.header}>
      <TitleBlock overline={tour.siteName} title={t('siteDetail.stations')} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.summary}>
        {summary}
      </AppText>
      <ProgressBar
        fraction={visitedCount / stationCount}
        label={t('stationList.progress')}
        color={colors.success}
      />
    </View>
  );
}

TourProgress.propTypes = { tour: tourPropType.isRequired };

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingBottom: spacing.md },
  summary: { marginBottom: spacing.md },
});
