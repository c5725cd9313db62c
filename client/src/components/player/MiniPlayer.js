import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { usePlaybackStore, useTourStore } from '../../hooks/useStores';
import { colors, radii, shadows, spacing } from '../../theme';
import { AppText, FontScaleLimit } from '../common/AppText';
import { Icon } from '../common/Icon';
import { stylePropType } from '../common/propTypes';
import { CurrentNarrationRow } from './CurrentNarrationRow';
import { QueuedStationRow } from './QueuedStationRow';

const selectHasNarration = ({ status, mode }) =>
  status !== 'idle' && status !== 'ended' && mode !== 'sample';

/** The compact player. With no narration it shows `idleMessage`, or nothing without one. */
export function MiniPlayer({ idleMessage, style }) {
  const hasNarration = usePlaybackStore(selectHasNarration);
  const queuedStation = useTourStore((state) => state.queuedStation);
  if (!hasNarration && !idleMessage) return null;
  return (
    <View testID="mini-player" style={[styles.player, style]}>
      <FontScaleLimit>
        {queuedStation && <QueuedStationRow station={queuedStation} />}
        {hasNarration ? (
          <CurrentNarrationRow />
        ) : (
          <View style={styles.idleRow}>
            <Icon name="headset-outline" size={24} color={colors.accent} />
            <AppText variant="caption" color={colors.onPrimary} style={styles.idleMessage}>
              {idleMessage}
            </AppText>
          </View>
        )}
      </FontScaleLimit>
    </View>
  );
}

MiniPlayer.propTypes = { idleMessage: PropTypes.string, style: stylePropType };

const styles = StyleSheet.create({
  player: {
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.primaryDark,
    ...shadows.floating,
  },
  idleRow: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  idleMessage: { flex: 1 },
});
