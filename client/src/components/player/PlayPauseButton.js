import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { useServices } from '../../hooks/useServices';
import { useStationStatus } from '../../hooks/useStationPlayback';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { Icon } from '../common/Icon';
import { tourStationPropTypes } from '../common/propTypes';

export function PlayPauseButton({ tour, station, size }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const { isActive } = useStationStatus(station);
  return (
    <AppPressable
      aria-label={t(isActive ? 'player.pause' : 'player.play')}
      style={[styles.button, !isActive && styles.playButton, { width: size, height: size }]}
      onPress={() => playback.toggleStation(tour, station)}
    >
      <Icon name={isActive ? 'pause' : 'play'} size={size / 2} color={colors.onPrimary} />
    </AppPressable>
  );
}

PlayPauseButton.propTypes = { ...tourStationPropTypes, size: PropTypes.number.isRequired };

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  // A triangle's visual centre is left of its bounding box's centre.
  playButton: { paddingLeft: spacing.xs },
});
