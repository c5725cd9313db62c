import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { useIsStationVisited } from '../../hooks/useVisitedStations';
import { colors, radii, sizes, spacing } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { tourStationPropTypes } from '../common/propTypes';

/** Marks a station visited or undoes it. One element does both, so screen reader focus stays. */
export function VisitedButton({ tour, station }) {
  const { t } = useTranslation();
  const { visits } = useServices();
  const isVisited = useIsStationVisited(tour, station);
  const toggleVisited = isVisited ? visits.markUnvisited : visits.markVisited;
  return (
    <AppPressable
      style={[styles.button, isVisited && styles.visitedButton]}
      onPress={() => toggleVisited(tour.siteId, station.id)}
    >
      <Icon
        name={isVisited ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={colors.success}
      />
      <View style={styles.labels}>
        <AppText variant="bodyStrong" color={colors.success} style={styles.label}>
          {t(isVisited ? 'station.visited' : 'station.markVisited')}
        </AppText>
        {isVisited && (
          <AppText variant="captionStrong" color={colors.success} style={styles.undoLabel}>
            {t('station.undo')}
          </AppText>
        )}
      </View>
    </AppPressable>
  );
}

VisitedButton.propTypes = tourStationPropTypes;

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  visitedButton: { borderColor: colors.successTint, backgroundColor: colors.successTint },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  label: { flexShrink: 1 },
  undoLabel: { textDecorationLine: 'underline' },
});
