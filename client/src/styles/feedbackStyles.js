import { StyleSheet } from 'react-native';

import { spacing } from '../theme';

export const styles = StyleSheet.create({
  form: { flex: 1 },
  fields: { gap: spacing.lg },
});
