import { StyleSheet } from 'react-native';

import { colors, sizes, spacing } from '../theme';

export const styles = StyleSheet.create({
  titleBar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  header: { gap: spacing.xs, paddingHorizontal: spacing.screen, paddingVertical: spacing.lg },
  narration: { paddingHorizontal: spacing.screen },
  // The bottom padding keeps the visited button clear of the floating resume button.
  footer: { padding: spacing.screen, paddingBottom: sizes.touchTarget + spacing.xl },
});
