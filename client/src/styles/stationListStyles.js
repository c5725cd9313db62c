import { StyleSheet } from 'react-native';

import { spacing } from '../theme';

export const styles = StyleSheet.create({
  // The overlap lets rows scroll behind the rounded corners, and is within the list's padding.
  miniPlayer: { marginTop: -spacing.md, marginHorizontal: spacing.md },
});
