import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { TONES } from '../common/tones';

// Three columns share the row, so the text scales less than that of other overlays.
const MAX_FONT_SCALE = 1.1;

/** The card above the mini player: a round `icon`, two lines of text and trailing `children`. */
export function GuidanceCard({ tone, icon, overline, title, lang, children, ...pressableProps }) {
  const { color, backgroundColor } = TONES[tone];
  return (
    <View style={styles.card}>
      <AppPressable style={styles.row} {...pressableProps}>
        <View style={[styles.icon, { backgroundColor }]}>{icon}</View>
        <View style={styles.text}>
          <AppText
            variant="overline"
            color={color}
            numberOfLines={1}
            adjustsFontSizeToFit
            maxFontSizeMultiplier={1}
          >
            {overline}
          </AppText>
          <AppText
            variant="bodyStrong"
            lang={lang}
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.title}
          >
            {title}
          </AppText>
        </View>
        {children}
      </AppPressable>
    </View>
  );
}

GuidanceCard.propTypes = {
  tone: PropTypes.oneOf(Object.keys(TONES)).isRequired,
  icon: PropTypes.node.isRequired,
  overline: PropTypes.string.isRequired,
  title: PropTypes.string.isRequired,
  lang: PropTypes.string,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.surface, ...shadows.floating },
  row: {
    // Two title lines fit, so the map's padding does not change with the station.
    minHeight: 72,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
    paddingRight: spacing.lg,
  },
  icon: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
  title: { lineHeight: 20 },
});
