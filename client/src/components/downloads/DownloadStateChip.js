import { useTranslation } from '../../hooks/useTranslation';
import { Chip } from '../common/Chip';
import { packDownloadPropType } from '../common/propTypes';

const STATE_APPEARANCES = {
  none: { icon: 'download-outline', tone: 'neutral' },
  queued: { icon: 'time-outline', tone: 'primary' },
  downloading: { icon: 'arrow-down-circle', tone: 'primary' },
  paused: { icon: 'pause-circle', tone: 'warning' },
  downloaded: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'error' },
  outdated: { icon: 'refresh-circle', tone: 'warning' },
};

/** A pack's download state and size. */
export function DownloadStateChip({ download }) {
  const { t, formatSize } = useTranslation();
  if (download.needsRepair)
    return <Chip icon="build" tone="warning" label={t('download.damaged')} />;
  const label = `${t(`download.states.${download.state}`)} · ${formatSize(download.sizeBytes)}`;
  return <Chip label={label} {...STATE_APPEARANCES[download.state]} />;
}

DownloadStateChip.propTypes = { download: packDownloadPropType.isRequired };
