import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { stylePropType } from './propTypes';

const VARIANTS = {
  primary: { color: colors.onPrimary, backgroundColor: colors.primary },
  secondary: {
    color: colors.primary,
    backgroundColor: colors.surface,
    borderColor: colors.primary,
  },
  text: { color: colors.primary },
  destructive: { color: colors.onPrimary, backgroundColor: colors.error },
};
const DISABLED_VARIANT = { color: colors.textSecondary, backgroundColor: colors.border };

export function Button({ label, icon, variant = 'primary', disabled, style, ...pressableProps }) {
  const { color, ...surfaceStyle } = disabled ? DISABLED_VARIANT : VARIANTS[variant];
  return (
    <AppPressable
      disabled={disabled}
      style={[styles.button, surfaceStyle, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </AppPressable>
  );
}

Button.propTypes = {
  label: PropTypes.string.isRequired,
  icon: PropTypes.string,
  variant: PropTypes.oneOf(Object.keys(VARIANTS)),
  disabled: PropTypes.bool,
  style: stylePropType,
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
