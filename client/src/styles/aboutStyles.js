import { StyleSheet } from 'react-native';

import { colors, radii, spacing } from '../theme';

export const styles = StyleSheet.create({
  brand: {
    alignItems: 'center',
    padding: spacing.screen,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  nameOrigin: { marginTop: spacing.md, textAlign: 'center' },
});
