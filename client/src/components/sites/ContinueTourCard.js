import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useStartTour } from '../../hooks/useStartTour';
import { useTranslation } from '../../hooks/useTranslation';
import { useVisitedStations } from '../../hooks/useVisitedStations';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { tourPropType } from '../common/propTypes';

/** Offers to restart a tour that the end of the process interrupted. */
export function ContinueTourCard({ tour }) {
  const { t } = useTranslation();
  const { visits } = useServices();
  const startTour = useStartTour();
  const visitedCount = useVisitedStations(tour).length;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="bodyStrong">
            {t('sites.unfinishedTour', { site: tour.siteName })}
          </AppText>
          <AppText variant="caption" color={colors.textSecondary}>
            {t('sites.visitedCount', { visited: visitedCount, total: tour.stations.length })}
          </AppText>
        </View>
        <IconButton
          icon="close"
          variant="tinted"
          label={t('common.close')}
          style={styles.closeButton}
          onPress={visits.clearUnfinishedTour}
        />
      </View>
      <Button icon="walk" label={t('sites.continueTour')} onPress={() => startTour(tour.siteId)} />
    </Card>
  );
}

ContinueTourCard.propTypes = { tour: tourPropType.isRequired };

const styles = StyleSheet.create({
  card: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
  row: { flexDirection: 'row' },
  text: { flex: 1 },
  closeButton: { marginTop: -spacing.md, marginRight: -spacing.md },
});
