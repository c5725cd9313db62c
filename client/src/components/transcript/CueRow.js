import PropTypes from 'prop-types';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';

/** One sentence of a transcript. The highlight keeps the font weight, so no line rewraps. */
export const CueRow = memo(function CueRow({ cue, index, lang, isCurrent, onSelect, onLayout }) {
  return (
    <AppPressable
      accessibilityLanguage={lang}
      accessibilityState={{ selected: isCurrent }}
      style={[styles.row, isCurrent && styles.currentRow]}
      onLayout={({ nativeEvent }) => onLayout(index, nativeEvent.layout)}
      onPress={() => onSelect(cue)}
    >
      {isCurrent && <View style={styles.marker} />}
      <AppText lang={lang} color={isCurrent ? colors.primary : colors.text}>
        {cue.text}
      </AppText>
    </AppPressable>
  );
});

CueRow.propTypes = {
  cue: PropTypes.shape({ text: PropTypes.string.isRequired }).isRequired,
  index: PropTypes.number.isRequired,
  lang: PropTypes.string.isRequired,
  isCurrent: PropTypes.bool.isRequired,
  onSelect: PropTypes.func.isRequired,
  onLayout: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.md,
  },
  currentRow: { backgroundColor: colors.primaryTint },
  marker: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    width: spacing.xs,
    borderTopRightRadius: radii.pill,
    borderBottomRightRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
