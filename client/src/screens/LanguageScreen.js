import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { LanguageGrid } from '../components/language/LanguageGrid';
import { useScrollContentStyle } from '../hooks/useScrollContentStyle';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../hooks/useTranslation';
import { colors } from '../theme';

/** The language list opened from Settings. */
export function LanguageScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useServices();
  const contentStyle = useScrollContentStyle();

  function selectLanguage(lang) {
    settings.updateSettings({ lang });
    navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title={t('settings.language')} />
      <ScrollView contentContainerStyle={contentStyle}>
        <AppText color={colors.textSecondary}>{t('language.hint')}</AppText>
        <LanguageGrid currentCaption={t('language.selected')} onSelect={selectLanguage} />
      </ScrollView>
    </Screen>
  );
}
