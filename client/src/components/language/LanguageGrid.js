import { LANGUAGE_CODES } from '@sacbe/pack-format';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { NATIVE_LANGUAGE_NAMES } from '../../i18n/languages';
import { colors, radii, spacing } from '../../theme';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';

/** The ten languages. The interface language is highlighted and captioned `currentCaption`. */
export function LanguageGrid({ currentCaption, onSelect }) {
  const { t, lang: currentLang } = useTranslation();
  return (
    <View style={styles.grid}>
      {LANGUAGE_CODES.map((lang) => (
        <AppPressable
          key={lang}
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
      ))}
    </View>
  );
}

LanguageGrid.propTypes = {
  currentCaption: PropTypes.string.isRequired,
  onSelect: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  // Two columns; an option whose text needs more than half the width takes a whole row.
  option: {
    flexGrow: 1,
    minWidth: '47%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.button,
  },
  currentOption: { borderColor: colors.primary, backgroundColor: colors.primaryTint },
});
