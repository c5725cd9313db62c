import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView } from 'react-native';

import { AppText } from '../components/common/AppText';
import { LinkRow, RowGroup, ToggleRow } from '../components/common/ListRow';
import { Screen } from '../components/common/Screen';
import { LanguagePackPrompt } from '../components/settings/LanguagePackPrompt';
import { ResetVisitsSheet } from '../components/settings/ResetVisitsSheet';
import { useServices } from '../hooks/useServices';
import { useSettingsStore, useVisitsStore } from '../hooks/useStores';
import { useInstalledTours } from '../hooks/useTour';
import { useTranslation } from '../hooks/useTranslation';
import { NATIVE_LANGUAGE_NAMES } from '../i18n/languages';
import { styles } from '../styles/tabScreenStyles';

export function SettingsScreen() {
  const { t, lang } = useTranslation();
  const navigation = useNavigation();
  const { settings, visits } = useServices();
  const { autoPlay, triggerSound, baseMapConsent } = useSettingsStore((state) => state);
  const hasVisits = useVisitsStore((state) => Object.keys(state.visitsBySite).length > 0);
  const tours = useInstalledTours();
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" variant="display">
          {t('tabs.settings')}
        </AppText>
        <RowGroup>
          <LinkRow
            icon="language"
            title={t('settings.language')}
            subtitle={NATIVE_LANGUAGE_NAMES[lang]}
            onPress={() => navigation.navigate('Language')}
          />
        </RowGroup>
        {tours.map((tour) => (
          <LanguagePackPrompt key={tour.siteId} tour={tour} />
        ))}
        <RowGroup>
          <ToggleRow
            icon="walk"
            title={t('settings.autoPlay')}
            subtitle={t('settings.autoPlayHint')}
            isOn={autoPlay}
            onPress={() => settings.updateSettings({ autoPlay: !autoPlay })}
          />
          <ToggleRow
            icon="notifications-outline"
            title={t('settings.triggerSound')}
            subtitle={t('settings.triggerSoundHint')}
            isOn={triggerSound}
            onPress={() => settings.updateSettings({ triggerSound: !triggerSound })}
          />
          <ToggleRow
            icon="map-outline"
            title={t('settings.baseMap')}
            subtitle={t('settings.baseMapHint')}
            isOn={baseMapConsent === true}
            onPress={() => settings.updateSettings({ baseMapConsent: !baseMapConsent })}
          />
          <LinkRow
            icon="refresh"
            title={t('settings.resetVisited')}
            subtitle={t(hasVisits ? 'settings.resetVisitedHint' : 'readiness.visits.none')}
            onPress={() => setIsConfirmingReset(true)}
          />
        </RowGroup>
        <RowGroup>
          <LinkRow
            icon="chatbubble-outline"
            title={t('feedback.title')}
            subtitle={t('settings.feedbackHint')}
            onPress={() => navigation.navigate('Feedback')}
          />
          <LinkRow
            icon="information-circle-outline"
            title={t('about.title')}
            subtitle={t('settings.aboutHint')}
            onPress={() => navigation.navigate('About')}
          />
        </RowGroup>
      </ScrollView>
      {isConfirmingReset && (
        <ResetVisitsSheet
          onConfirm={visits.resetAllVisits}
          onClose={() => setIsConfirmingReset(false)}
        />
      )}
    </Screen>
  );
}
