import PropTypes from 'prop-types';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import { AppText, FontScaleLimit } from '../common/AppText';
import { photoPropType } from './propTypes';

const MAX_TEXT_HEIGHT_FRACTION = 0.3;

/** The whole caption and credit over the bottom of the viewer, above a row of `children`. */
export function CaptionPanel({ photo: { uri, caption, credit }, lang, children }) {
  const insets = useSafeAreaInsets();
  const maxHeight = useSafeAreaFrame().height * MAX_TEXT_HEIGHT_FRACTION;
  return (
    <View style={[styles.panel, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
      <FontScaleLimit>
        <ScrollView
          key={uri}
          alwaysBounceVertical={false}
          indicatorStyle="white"
          style={{ maxHeight }}
        >
          {credit !== '' && (
            <AppText variant="overline" lang={lang} color={colors.onPrimarySecondary}>
              {credit}
            </AppText>
          )}
          {caption !== '' && (
            <AppText variant="caption" lang={lang} color={colors.onPrimary} style={styles.caption}>
              {caption}
            </AppText>
          )}
        </ScrollView>
      </FontScaleLimit>
      <View style={styles.controls}>{children}</View>
    </View>
  );
}

CaptionPanel.propTypes = {
  photo: photoPropType.isRequired,
  lang: PropTypes.string.isRequired,
  children: PropTypes.node,
};

const styles = StyleSheet.create({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    backgroundColor: colors.imageOverlay,
  },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxl },
  caption: { marginTop: spacing.xs },
});
