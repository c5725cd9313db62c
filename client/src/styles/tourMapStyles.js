import { StyleSheet } from 'react-native';

import { spacing } from '../theme';

const overlay = {
  position: 'absolute',
  left: spacing.md,
  right: spacing.md,
  pointerEvents: 'box-none',
};

export const styles = StyleSheet.create({
  topOverlay: { ...overlay, top: 0 },
  bottomOverlay: { ...overlay, bottom: 0, gap: spacing.md },
  stack: { gap: spacing.sm, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
});
