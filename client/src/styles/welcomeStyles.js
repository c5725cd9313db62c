import { StyleSheet } from 'react-native';

import { colors, spacing } from '../theme';

export const styles = StyleSheet.create({
  statusBarBackground: { backgroundColor: colors.primary },
  header: { backgroundColor: colors.primary },
  brand: {
    alignItems: 'center',
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.xxl,
    paddingBottom: 44,
  },
  tagline: { textAlign: 'center' },
  // Overlaps the body, so that pixel rounding leaves no red line under the curve.
  curve: { marginBottom: -1 },
  body: { gap: spacing.lg, padding: spacing.screen },
});
