import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { stylePropType } from './propTypes';

/** An outlined, padded container. */
export function Card({ style, ...viewProps }) {
  return <View style={[styles.card, style]} {...viewProps} />;
}

Card.propTypes = { style: stylePropType };

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
});
