import { ScrollView, View } from 'react-native';

import { TourCredits } from '../components/about/TourCredits';
import { AppText } from '../components/common/AppText';
import { BulletList } from '../components/common/BulletList';
import { Logo } from '../components/common/Logo';
import { Screen } from '../components/common/Screen';
import { ScreenHeader } from '../components/common/ScreenHeader';
import { Section } from '../components/common/Section';
import { useScrollContentStyle } from '../hooks/useScrollContentStyle';
import { useServices } from '../hooks/useServices';
import { useInstalledTours } from '../hooks/useTour';
import { useTranslation } from '../hooks/useTranslation';
import { styles } from '../styles/aboutStyles';
import { colors } from '../theme';

const PRIVACY_KEYS = [
  'about.privacyAccount',
  'about.privacyLocation',
  'about.privacyNetwork',
  'about.privacyBaseMap',
];

// Proper names and licence titles, which are not translated.
const ASSET_CREDITS = [
  'Inter · The Inter Project Authors · SIL Open Font License 1.1',
  'Literata · The Literata Project Authors · SIL Open Font License 1.1',
  'Ionicons · Ionic · MIT License',
];

export function AboutScreen() {
  const { t } = useTranslation();
  const { config } = useServices();
  const tours = useInstalledTours();
  const contentStyle = useScrollContentStyle();
  return (
    <Screen>
      <ScreenHeader title={t('about.title')} />
      <ScrollView contentContainerStyle={contentStyle}>
        <View style={styles.brand}>
          <Logo color={colors.onPrimary} />
          <AppText variant="display" lang="es" color={colors.onPrimary}>
            Sacbé
          </AppText>
          <AppText variant="captionStrong" color={colors.onPrimary}>
            {t('about.version', { version: config.appVersion })}
          </AppText>
          <AppText variant="caption" color={colors.onPrimarySecondary} style={styles.nameOrigin}>
            {t('about.nameOrigin')}
          </AppText>
        </View>
        <Section title={t('about.privacy')}>
          <BulletList items={PRIVACY_KEYS.map((key) => t(key))} />
        </Section>
        <Section title={t('about.content')}>
          {tours.length === 0 && <AppText>{t('about.contentWithoutPack')}</AppText>}
          {tours.map((tour) => (
            <TourCredits key={tour.siteId} tour={tour} />
          ))}
        </Section>
        <Section title={t('about.credits')}>
          <BulletList items={ASSET_CREDITS} lang="en" />
        </Section>
      </ScrollView>
    </Screen>
  );
}
