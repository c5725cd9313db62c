import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { packDownloadPropType } from '../common/propTypes';

/** Update for an outdated pack, Repair for a damaged one, and nothing otherwise. */
export function PackMaintenanceButton({ download }) {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const { siteId, lang } = download;
  if (download.state === 'outdated') {
    return (
      <Button
        variant="secondary"
        icon="refresh"
        label={t('download.update')}
        onPress={() => downloads.startDownload(siteId, lang)}
      />
    );
  }
  if (download.needsRepair) {
    return (
      <Button
        variant="secondary"
        icon="build-outline"
        label={t('download.repair')}
        onPress={() => downloads.repairPack(siteId, lang)}
      />
    );
  }
  return null;
}

PackMaintenanceButton.propTypes = { download: packDownloadPropType.isRequired };
