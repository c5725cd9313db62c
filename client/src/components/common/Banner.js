import PropTypes from 'prop-types';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { stylePropType } from './propTypes';
import { TONES } from './tones';

/** A notice that blocks nothing. `actions` are `{ label, onPress }` links under the message. */
export function Banner({ tone = 'warning', icon, title, message, actions = [], style }) {
  const { color, backgroundColor } = TONES[tone];

  useEffect(() => {
    // iOS ignores aria-live. A neutral banner is not urgent, and may change with every fix.
    if (Platform.OS === 'ios' && tone !== 'neutral') {
      AccessibilityInfo.announceForAccessibility([title, message].filter(Boolean).join('\n'));
    }
  }, [tone, title, message]);

  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor }, style]}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.body}>
        {title && (
          <AppText variant="captionStrong" color={color}>
            {title}
          </AppText>
        )}
        <AppText variant="caption">{message}</AppText>
        <View style={styles.actions}>
          {actions.map(({ label, onPress }) => (
            <AppPressable key={label} onPress={onPress} style={styles.action}>
              <AppText variant="captionStrong" color={color} style={styles.actionLabel}>
                {label}
              </AppText>
            </AppPressable>
          ))}
        </View>
      </View>
    </View>
  );
}

Banner.propTypes = {
  tone: PropTypes.oneOf(Object.keys(TONES)),
  icon: PropTypes.string.isRequired,
  title: PropTypes.string,
  message: PropTypes.string.isRequired,
  actions: PropTypes.arrayOf(
    PropTypes.shape({ label: PropTypes.string.isRequired, onPress: PropTypes.func.isRequired }),
  ),
  style: stylePropType,
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderRadius: radii.button,
  },
  body: { flex: 1 },
  // With no actions, this row is the banner's bottom padding.
  actions: { minHeight: spacing.md, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
