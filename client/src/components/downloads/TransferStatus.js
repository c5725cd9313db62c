import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';

import { getPackKey } from '../../domain/packKey';
import { useServices } from '../../hooks/useServices';
import { useTransferProgressStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { colors, spacing } from '../../theme';
import { AppText } from '../common/AppText';
import { Banner } from '../common/Banner';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';

const transferPropType = PropTypes.shape({
  siteId: PropTypes.string.isRequired,
  lang: PropTypes.string.isRequired,
  state: PropTypes.string.isRequired,
  pauseReason: PropTypes.string,
  bytesTotal: PropTypes.number.isRequired,
  error: PropTypes.shape({ code: PropTypes.string.isRequired, requiredBytes: PropTypes.number }),
});

function TransferProgress({ transfer }) {
  const { t, formatPercent, formatSize } = useTranslation();
  const { siteId, lang, state, bytesTotal } = transfer;
  // Rounded down, so that 100% shows only after the last byte.
  const fraction = useTransferProgressStore(({ bytesDoneByPack }) => {
    const bytesDone = bytesDoneByPack[getPackKey(siteId, lang)];
    return bytesDone > 0 ? Math.floor((100 * bytesDone) / bytesTotal) / 100 : 0;
  });
  return (
    <View style={styles.progress}>
      <View style={styles.row}>
        <AppText variant="captionStrong" style={styles.title}>
          {t(`download.states.${state}`)}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {formatPercent(fraction)}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} label={t('download.progressLabel')} />
      <AppText variant="caption" color={colors.textSecondary}>
        {t('download.progress', {
          done: formatSize(fraction * bytesTotal),
          total: formatSize(bytesTotal),
        })}
      </AppText>
    </View>
  );
}

TransferProgress.propTypes = { transfer: transferPropType.isRequired };

/** A transfer's progress with Pause or Resume and Cancel, or its failure with Retry. */
export function TransferStatus({ transfer }) {
  const { t, formatRequiredSize } = useTranslation();
  const { downloads } = useServices();
  const { siteId, lang, state, pauseReason, error } = transfer;
  const startDownload = () => downloads.startDownload(siteId, lang);
  const pauseDownload = () => downloads.pauseDownload(siteId, lang);
  const cancelDownload = () => downloads.cancelDownload(siteId, lang);

  if (state === 'failed') {
    return (
      <Banner
        tone="error"
        icon="alert-circle"
        title={t('download.states.failed')}
        message={t(`download.errors.${error.code}`, {
          size: formatRequiredSize(error.requiredBytes ?? 0),
        })}
        actions={[
          { label: t('common.retry'), onPress: startDownload },
          { label: t('download.cancel'), onPress: cancelDownload },
        ]}
      />
    );
  }
  return (
    <View style={styles.status}>
      {pauseReason === 'offline' && (
        <Banner icon="cloud-offline-outline" message={t('download.waitingForConnection')} />
      )}
      <View style={styles.row}>
        <TransferProgress transfer={transfer} />
        {state === 'paused' ? (
          <IconButton
            icon="play"
            variant="tinted"
            label={t('download.resume')}
            onPress={startDownload}
          />
        ) : (
          <IconButton
            icon="pause"
            variant="tinted"
            label={t('download.pause')}
            onPress={pauseDownload}
          />
        )}
        <IconButton
          icon="close"
          variant="tinted"
          label={t('download.cancel')}
          onPress={cancelDownload}
        />
      </View>
    </View>
  );
}

TransferStatus.propTypes = { transfer: transferPropType.isRequired };

const styles = StyleSheet.create({
  status: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  progress: { flex: 1, gap: spacing.xs, marginRight: spacing.xs },
  title: { flex: 1 },
});
