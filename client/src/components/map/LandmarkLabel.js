import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../theme';
import { LABEL_OFFSET, LABEL_SIZE, LABEL_TEXT_HEIGHT } from '../../theme/mapMetrics';
import { AppText } from '../common/AppText';
import { labelPropType } from './propTypes';

const ALIGNMENT_BY_ANCHOR = { 0: 'flex-start', 0.5: 'center', 1: 'flex-end' };

/** A landmark's name, aligned towards the anchor of its fixed-size box. */
export function LandmarkLabel({ label: { name, anchor }, lang }) {
  const alignment = {
    alignItems: ALIGNMENT_BY_ANCHOR[anchor.x],
    justifyContent: ALIGNMENT_BY_ANCHOR[anchor.y],
  };
  return (
    <View aria-hidden style={[styles.box, alignment]}>
      <View style={styles.background}>
        <AppText variant="label" lang={lang} maxFontSizeMultiplier={1} numberOfLines={1}>
          {name}
        </AppText>
      </View>
    </View>
  );
}

LandmarkLabel.propTypes = { label: labelPropType.isRequired, lang: PropTypes.string.isRequired };

const styles = StyleSheet.create({
  box: { ...LABEL_SIZE, padding: LABEL_OFFSET, pointerEvents: 'none' },
  background: {
    height: LABEL_TEXT_HEIGHT,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    opacity: 0.88,
  },
});
