import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '../components/common/AppText';
import { Logo } from '../components/common/Logo';
import { Screen } from '../components/common/Screen';
import { LanguageGrid } from '../components/language/LanguageGrid';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../hooks/useTranslation';
import { styles } from '../styles/welcomeStyles';
import { colors } from '../theme';

/** First launch. Picking a language replaces this screen with Sites. */
export function WelcomeScreen() {
  const { t } = useTranslation();
  const { settings } = useServices();
  const insets = useSafeAreaInsets();
  return (
    <Screen statusBarStyle="light">
      <View style={[styles.statusBarBackground, { height: insets.top }]} />
      <ScrollView bounces={false} contentContainerStyle={{ paddingBottom: insets.bottom }}>
        <View style={styles.header}>
          <View style={styles.brand}>
            <Logo color={colors.onPrimary} />
            <AppText variant="display" lang="es" color={colors.onPrimary}>
              Sacbé
            </AppText>
            <AppText color={colors.onPrimarySecondary} style={styles.tagline}>
              {t('language.tagline')}
            </AppText>
          </View>
          <Svg
            aria-hidden
            width="100%"
            height={22}
            viewBox="0 0 100 22"
            preserveAspectRatio="none"
            style={styles.curve}
          >
            <Path d="M0 22V20Q50 -20 100 20V22Z" fill={colors.surface} />
          </Svg>
        </View>
        <View style={styles.body}>
          <View>
            <AppText role="heading" variant="title">
              {t('language.title')}
            </AppText>
            <AppText variant="caption" color={colors.textSecondary}>
              {t('language.hint')}
            </AppText>
          </View>
          <LanguageGrid
            currentCaption={t('language.suggested')}
            onSelect={(lang) => settings.updateSettings({ lang })}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}
