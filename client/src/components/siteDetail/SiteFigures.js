import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../theme';
import { Chip } from '../common/Chip';
import { sitePropType } from '../common/propTypes';

/** Station count, narration time and route length. A catalogue may omit any of them. */
export function SiteFigures({ site }) {
  const { t, formatDistance, formatMinutes } = useTranslation();
  return (
    <View style={styles.row}>
      {site.stationCount > 0 && (
        <Chip
          icon="location-outline"
          label={t('sites.stationCount', { count: site.stationCount })}
          style={styles.figure}
        />
      )}
      {site.durationSec > 0 && (
        <Chip
          icon="headset-outline"
          label={formatMinutes(site.durationSec)}
          style={styles.figure}
        />
      )}
      {site.routeLengthM > 0 && (
        <Chip icon="walk-outline" label={formatDistance(site.routeLengthM)} style={styles.figure} />
      )}
    </View>
  );
}

SiteFigures.propTypes = { site: sitePropType.isRequired };

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
