import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { IllustratedMessage } from '../components/common/IllustratedMessage';
import { Screen } from '../components/common/Screen';
import { PackCard } from '../components/downloads/PackCard';
import { StorageSummary } from '../components/downloads/StorageSummary';
import { useSites } from '../hooks/useSites';
import { useDownloadsStore } from '../hooks/useStores';
import { useTranslation } from '../hooks/useTranslation';
import { styles } from '../styles/tabScreenStyles';

export function DownloadsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sites = useSites();
  const packs = useDownloadsStore((state) => ({ ...state.installedPacks, ...state.transfers }));
  const packEntries = Object.entries(packs);
  return (
    <Screen>
      <ScrollView contentContainerStyle={styles.content}>
        <AppText role="heading" variant="display">
          {t('tabs.downloads')}
        </AppText>
        {packEntries.length > 0 ? (
          <StorageSummary />
        ) : (
          <IllustratedMessage
            illustration="empty"
            title={t('downloads.emptyTitle')}
            message={t('downloads.emptyMessage')}
          >
            <Button
              label={t('downloads.browseSites')}
              onPress={() => navigation.navigate('Sites')}
            />
          </IllustratedMessage>
        )}
        {packEntries.map(([packKey, { siteId, lang }]) => (
          <PackCard
            key={packKey}
            siteId={siteId}
            lang={lang}
            site={sites.find((site) => site.id === siteId)}
          />
        ))}
      </ScrollView>
    </Screen>
  );
}
