import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeviceStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { shadows, spacing } from '../../theme';
import { Banner } from '../common/Banner';

function DismissibleBanner() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [isDismissed, setIsDismissed] = useState(false);
  if (isDismissed) return null;
  return (
    <Banner
      tone="error"
      icon="alert-circle"
      title={t('saveFailure.title')}
      message={t('saveFailure.message')}
      actions={[{ label: t('common.close'), onPress: () => setIsDismissed(true) }]}
      style={[styles.banner, { top: insets.top + spacing.md }]}
    />
  );
}

/** Floats over any screen while the latest write of a persisted store has failed. */
export function SaveFailureBanner() {
  const hasSaveFailed = useDeviceStore((state) => state.unsavedKeys.length > 0);
  return hasSaveFailed ? <DismissibleBanner /> : null;
}

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: spacing.md, right: spacing.md, ...shadows.floating },
});
