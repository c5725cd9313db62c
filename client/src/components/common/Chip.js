import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { stylePropType } from './propTypes';
import { TONES } from './tones';

/** A small read-only label with an optional icon. */
export function Chip({ label, icon, tone = 'neutral', style }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View style={[styles.chip, { backgroundColor }, style]}>
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="captionStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

Chip.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  tone: PropTypes.oneOf(Object.keys(TONES)),
  style: stylePropType,
};

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
  },
  label: { flexShrink: 1, fontSize: 13 },
});
