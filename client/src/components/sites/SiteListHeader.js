import { StyleSheet, View } from 'react-native';

import {
  useCatalogueRequestStore,
  useDeviceStore,
  useTourStore,
  useVisitsStore,
} from '../../hooks/useStores';
import { useTour } from '../../hooks/useTour';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../theme';
import { Banner } from '../common/Banner';
import { TitleBlock } from '../common/TitleBlock';
import { ContinueTourCard } from './ContinueTourCard';

function getNoticeKey({ isOnline, errorCode }) {
  if (!isOnline) return 'sites.offlineNotice';
  if (errorCode === 'captive_portal') return 'download.errors.captive_portal';
  return errorCode && 'sites.refreshFailed';
}

/** The title of the site list, then why the list may be out of date, then "Continue tour". */
export function SiteListHeader() {
  const { t } = useTranslation();
  const isOnline = useDeviceStore((state) => state.isOnline);
  const errorCode = useCatalogueRequestStore((state) => state.errorCode);
  const isTourActive = useTourStore((state) => state.activeTour !== null);
  const unfinishedTour = useTour(useVisitsStore((state) => state.unfinishedTourSiteId));
  const noticeKey = getNoticeKey({ isOnline, errorCode });
  return (
    <View style={styles.header}>
      <TitleBlock overline="Sacbé" title={t('sites.title')} />
      {noticeKey && <Banner tone="neutral" icon="cloud-offline-outline" message={t(noticeKey)} />}
      {unfinishedTour && !isTourActive && <ContinueTourCard tour={unfinishedTour} />}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
