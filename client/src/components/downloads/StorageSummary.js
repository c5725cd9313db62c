import { sumSizeBytes } from '@sacbe/pack-format';
import { StyleSheet, View } from 'react-native';

import { useDownloadsStore, useTransferProgressStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../theme';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';

/** The storage that installed packs and unfinished transfers use together. */
export function StorageSummary() {
  const { t, formatSize } = useTranslation();
  const installedBytes = useDownloadsStore((state) =>
    sumSizeBytes(Object.values(state.installedPacks)),
  );
  const transferKeys = useDownloadsStore((state) => Object.keys(state.transfers));
  const totalSize = useTransferProgressStore(({ bytesDoneByPack }) =>
    formatSize(
      transferKeys.reduce((total, key) => total + (bytesDoneByPack[key] ?? 0), installedBytes),
    ),
  );
  return (
    <Card accessible style={styles.card}>
      <View style={styles.text}>
        <AppText variant="caption" color={colors.textSecondary}>
          {t('downloads.storageUsed')}
        </AppText>
        <AppText variant="title">{totalSize}</AppText>
      </View>
      <Icon name="phone-portrait-outline" size={28} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    borderColor: colors.surfaceMuted,
    backgroundColor: colors.surfaceMuted,
  },
  text: { flex: 1 },
});
