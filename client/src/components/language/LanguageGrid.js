import { LANGUAGE_CODES } from '@sacbe/pack-format';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { NATIVE_LANGUAGE_NAMES } from '../../i18n/languages';
import { colors, radii, spacing } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';

const CELL_PADDING = spacing.md / 2;

/** The ten languages. The interface language is highlighted and captioned `currentCaption`. */
export function LanguageGrid({ currentCaption, onSelect }) {
  const { t, lang: currentLang } = useTranslation();
  return (
    <View style={styles.grid}>
      {LANGUAGE_CODES.map((lang) => (
        <View key={lang} style={styles.cell}>
          <AppPressable
            accessibilityLanguage={lang}
            style={[styles.option, lang === currentLang && styles.currentOption]}
            onPress={() => onSelect(lang)}
          >
            <AppText variant="bodyStrong" lang={lang}>
              {NATIVE_LANGUAGE_NAMES[lang]}
            </AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {lang === currentLang ? currentCaption : t(`languageNames.${lang}`)}
            </AppText>
          </AppPressable>
        </View>
      ))}
    </View>
  );
}

LanguageGrid.propTypes = {
  currentCaption: PropTypes.string.isRequired,
  onSelect: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  // Two columns; an option whose text needs more than half the width takes a whole row.
  cell: { flexGrow: 1, minWidth: '50%', padding: CELL_PADDING },
  option: {
    padding: spacing.md,
    paddingRight: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  currentOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
