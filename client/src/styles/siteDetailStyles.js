import { StyleSheet } from 'react-native';

import { radii, spacing } from '../theme';

export const styles = StyleSheet.create({
  cover: { flex: 1 },
  summary: { gap: spacing.lg },
  previewStrip: { marginHorizontal: -spacing.screen },
  previewContent: { gap: spacing.md, paddingHorizontal: spacing.screen },
  preview: { width: 140, height: 120, borderRadius: radii.button },
});
