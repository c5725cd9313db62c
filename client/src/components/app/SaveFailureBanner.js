import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeviceStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { shadows, spacing } from '../../theme';
import { Banner } from '../common/Banner';

/** Floats over any screen while the latest write of a persisted store has failed. */
export function SaveFailureBanner() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const hasSaveFailed = useDeviceStore((state) => state.unsavedKeys.length > 0);
  const [isDismissed, setIsDismissed] = useState(false);
  if (!hasSaveFailed || isDismissed) return null;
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

const styles = StyleSheet.create({
  banner: { position: 'absolute', left: spacing.md, right: spacing.md, ...shadows.floating },
});
