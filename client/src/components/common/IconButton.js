import PropTypes from 'prop-types';
import { StyleSheet } from 'react-native';

import { colors, radii, shadows, sizes } from '../../theme';
import { AppPressable } from './AppPressable';
import { Icon } from './Icon';
import { stylePropType } from './propTypes';

const VARIANTS = {
  outlined: {
    color: colors.primary,
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.primary,
  },
  tinted: { color: colors.primary, backgroundColor: colors.primaryTint },
  floating: { color: colors.primary, backgroundColor: colors.surface, ...shadows.floating },
  filled: { color: colors.onPrimary, backgroundColor: colors.primary },
  overlay: { color: colors.onPrimary, backgroundColor: colors.imageOverlay },
  plain: { color: colors.onPrimary },
};

/** A round button that shows only an icon. `label` is what a screen reader says. */
export function IconButton({ icon, label, variant = 'outlined', style, ...pressableProps }) {
  const { color, ...surfaceStyle } = VARIANTS[variant];
  return (
    <AppPressable
      aria-label={label}
      style={[styles.button, surfaceStyle, style]}
      {...pressableProps}
    >
      <Icon name={icon} color={color} />
    </AppPressable>
  );
}

IconButton.propTypes = {
  icon: PropTypes.string.isRequired,
  label: PropTypes.string.isRequired,
  variant: PropTypes.oneOf(Object.keys(VARIANTS)),
  style: stylePropType,
};

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
