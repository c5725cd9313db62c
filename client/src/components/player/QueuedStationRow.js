import { StyleSheet, View } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, sizes, spacing } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { stationPropType } from '../common/propTypes';

/** The mini player's row that keeps "Play now" reachable after the arrival toast has gone. */
export function QueuedStationRow({ station }) {
  const { t } = useTranslation();
  const { tour: tourController } = useServices();
  return (
    <View style={styles.row}>
      <AppText variant="caption" color={colors.onPrimary} numberOfLines={2} style={styles.title}>
        {t('player.queued', { title: station.title })}
      </AppText>
      <AppPressable style={styles.action} onPress={tourController.playQueuedStation}>
        <Icon name="play-skip-forward" size={16} color={colors.onPrimary} />
        <AppText variant="captionStrong" color={colors.onPrimary}>
          {t('player.playNow')}
        </AppText>
      </AppPressable>
    </View>
  );
}

QueuedStationRow.propTypes = { station: stationPropType.isRequired };

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    backgroundColor: colors.primary,
  },
  title: { flex: 1 },
  action: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
});
