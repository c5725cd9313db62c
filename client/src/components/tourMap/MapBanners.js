import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { useIsBaseMapAvailable } from '../../hooks/useIsBaseMapAvailable';
import { usePackDownload } from '../../hooks/usePackDownload';
import { useServices } from '../../hooks/useServices';
import { useSettingsStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { Banner } from '../common/Banner';
import { tourPropType } from '../common/propTypes';
import { TransferStatus } from '../downloads/TransferStatus';
import { LocationBanner } from './LocationBanner';
import { ResetVisitsBanner } from './ResetVisitsBanner';

const MAX_HEIGHT_FRACTION = 0.34;

function RepairBanner({ tour: { siteId, lang } }) {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const { isDamaged, transfer } = usePackDownload({ siteId, lang });
  const [isDismissed, setIsDismissed] = useState(false);
  if (!isDamaged || isDismissed) return null;
  if (transfer) {
    return (
      <View style={styles.transfer}>
        <TransferStatus transfer={transfer} />
      </View>
    );
  }
  return (
    <Banner
      icon="build-outline"
      title={t('download.damaged')}
      message={t('tourMap.repairMessage')}
      actions={[
        { label: t('download.repair'), onPress: () => downloads.repairPack(siteId, lang) },
        { label: t('tourMap.notNow'), onPress: () => setIsDismissed(true) },
      ]}
    />
  );
}

RepairBanner.propTypes = { tour: tourPropType.isRequired };

function BaseMapConsentBanner() {
  const { t } = useTranslation();
  const { settings } = useServices();
  const isBaseMapAvailable = useIsBaseMapAvailable();
  const hasAnswered = useSettingsStore((state) => state.baseMapConsent !== null);
  if (!isBaseMapAvailable || hasAnswered) return null;
  return (
    <Banner
      tone="primary"
      icon="map-outline"
      title={t('tourMap.baseMap.title')}
      message={t('tourMap.baseMap.message')}
      actions={[
        {
          label: t('tourMap.baseMap.accept'),
          onPress: () => settings.updateSettings({ baseMapConsent: true }),
        },
        {
          label: t('tourMap.baseMap.decline'),
          onPress: () => settings.updateSettings({ baseMapConsent: false }),
        },
      ]}
    />
  );
}

/** The notices under the top bar. They scroll rather than cover the map. */
export function MapBanners({ tour }) {
  const maxHeight = useSafeAreaFrame().height * MAX_HEIGHT_FRACTION;
  return (
    <ScrollView
      alwaysBounceVertical={false}
      persistentScrollbar
      style={[styles.list, { maxHeight }]}
      contentContainerStyle={styles.content}
    >
      <BaseMapConsentBanner />
      <LocationBanner tour={tour} />
      <RepairBanner tour={tour} />
      <ResetVisitsBanner tour={tour} />
    </ScrollView>
  );
}

MapBanners.propTypes = { tour: tourPropType.isRequired };

const styles = StyleSheet.create({
  list: { flexGrow: 0, borderRadius: radii.button },
  content: { gap: spacing.sm },
  transfer: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.surface },
});
