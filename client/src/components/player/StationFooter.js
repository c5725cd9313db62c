import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { isStationInPlayer } from '../../domain/playback';
import { usePlaybackStore, useTourStore } from '../../hooks/useStores';
import { colors, radii, spacing } from '../../theme';
import { FontScaleLimit } from '../common/AppText';
import { stationPropType } from '../common/propTypes';
import { MiniPlayer } from './MiniPlayer';
import { QueuedStationRow } from './QueuedStationRow';

/**
 * The fixed panel of a screen about `station`. Above `children` it shows what the screen's own
 * controls do not: another station in the player, or a queued one.
 */
export function StationFooter({ station, children }) {
  const insets = useSafeAreaInsets();
  const isInPlayer = usePlaybackStore((state) => isStationInPlayer(state, station));
  const queuedStation = useTourStore((state) => state.queuedStation);
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>
      <FontScaleLimit>
        {!isInPlayer && <MiniPlayer />}
        {isInPlayer && queuedStation && (
          <View style={styles.queuedRow}>
            <QueuedStationRow station={queuedStation} />
          </View>
        )}
        {children}
      </FontScaleLimit>
    </View>
  );
}

StationFooter.propTypes = { station: stationPropType.isRequired, children: PropTypes.node };

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  queuedRow: { overflow: 'hidden', borderRadius: radii.button },
});
