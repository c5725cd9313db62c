import { useState } from 'react';
import { ScrollView } from 'react-native';

import { Button } from '../components/common/Button';
import { IllustratedMessage } from '../components/common/IllustratedMessage';
import { Screen } from '../components/common/Screen';
import { TitleBlock } from '../components/common/TitleBlock';
import { ComingSoonSheet } from '../components/sites/ComingSoonSheet';
import { SiteList } from '../components/sites/SiteList';
import { SiteListSkeleton } from '../components/sites/SiteListSkeleton';
import { useServices } from '../hooks/useServices';
import { useSites } from '../hooks/useSites';
import { useCatalogueRequestStore } from '../hooks/useStores';
import { useTranslation } from '../hooks/useTranslation';
import { styles } from '../styles/tabScreenStyles';

function EmptySiteList() {
  const { t } = useTranslation();
  const { catalogue } = useServices();
  const { isLoading, errorCode } = useCatalogueRequestStore((state) => state);
  const messageKey =
    errorCode === 'captive_portal' ? 'download.errors.captive_portal' : 'sites.connectOnceHint';
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <TitleBlock overline="Sacbé" title={t('sites.title')} />
      {isLoading ? (
        <SiteListSkeleton />
      ) : (
        <IllustratedMessage
          illustration="offline"
          title={t('sites.connectOnce')}
          message={t(messageKey)}
        >
          <Button
            icon="refresh"
            label={t('common.retry')}
            onPress={() => catalogue.refreshCatalogue()}
          />
        </IllustratedMessage>
      )}
    </ScrollView>
  );
}

export function SitesScreen() {
  const sites = useSites();
  const [comingSoonSite, setComingSoonSite] = useState(null);
  return (
    <Screen>
      {sites.length > 0 ? (
        <SiteList sites={sites} onSelectComingSoon={setComingSoonSite} />
      ) : (
        <EmptySiteList />
      )}
      {comingSoonSite && (
        <ComingSoonSheet site={comingSoonSite} onClose={() => setComingSoonSite(null)} />
      )}
    </Screen>
  );
}
