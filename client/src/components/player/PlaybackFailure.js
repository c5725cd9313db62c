import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFileCheck } from '../../hooks/useFileCheck';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { spacing } from '../../theme';
import { Banner } from '../common/Banner';
import { tourStationPropTypes } from '../common/propTypes';
import { PackMaintenanceButton } from '../downloads/PackMaintenanceButton';
import { TransferStatus } from '../downloads/TransferStatus';

/** Explains a failed narration. It verifies the pack on mount, and offers Repair if damaged. */
export function PlaybackFailure({ tour, station }) {
  const { t } = useTranslation();
  const { playback } = useServices();
  const { download } = useFileCheck(tour);
  const [wasDamaged, setWasDamaged] = useState(false);
  const { isDamaged, transfer } = download;
  if (isDamaged && !wasDamaged) setWasDamaged(true);

  if (isDamaged && transfer) return <TransferStatus transfer={transfer} />;
  if (wasDamaged && !isDamaged) {
    return (
      <Banner tone="success" icon="checkmark-circle" message={t('station.failure.repaired')} />
    );
  }
  return (
    <View style={styles.failure}>
      <Banner
        tone="error"
        icon="alert-circle"
        title={t('player.failed')}
        message={t(isDamaged ? 'station.failure.damaged' : 'station.failure.unknown')}
        actions={[{ label: t('common.retry'), onPress: () => playback.playStation(tour, station) }]}
      />
      {isDamaged && <PackMaintenanceButton download={download} />}
    </View>
  );
}

PlaybackFailure.propTypes = tourStationPropTypes;

const styles = StyleSheet.create({ failure: { gap: spacing.sm } });
