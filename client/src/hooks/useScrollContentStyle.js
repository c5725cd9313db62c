import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

/** Returns the margins of a scrolling screen whose content reaches the home indicator. */
export function useScrollContentStyle() {
  const insets = useSafeAreaInsets();
  return {
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingBottom: insets.bottom + spacing.xl,
  };
}
