import { sumSizeBytes } from '@sacbe/pack-format';
import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useDownloadsStore } from '../../hooks/useStores';
import { useTranslation } from '../../hooks/useTranslation';
import { Button } from '../common/Button';
import { sitePropType } from '../common/propTypes';
import { DeleteConfirmationSheet } from '../downloads/DeleteConfirmationSheet';

/** Deletes every installed pack of `site` after a confirmation. Renders nothing without one. */
export function DeleteSiteButton({ site }) {
  const { t } = useTranslation();
  const { downloads } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const sitePacks = useDownloadsStore((state) =>
    Object.values(state.installedPacks).filter((pack) => pack.siteId === site.id),
  );
  if (sitePacks.length === 0) return null;
  return (
    <>
      <Button
        variant="text"
        icon="trash-outline"
        label={t('download.delete')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <DeleteConfirmationSheet
          name={site.name}
          sizeBytes={sumSizeBytes(sitePacks)}
          onConfirm={() => downloads.deleteSite(site.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

DeleteSiteButton.propTypes = { site: sitePropType.isRequired };
