import { useSiteDownload } from '../../hooks/usePackDownload';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { colors } from '../../theme';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { sitePropType, tourPropType } from '../common/propTypes';
import { DownloadStateChip } from '../downloads/DownloadStateChip';
import { PackMaintenanceButton } from '../downloads/PackMaintenanceButton';
import { TransferStatus } from '../downloads/TransferStatus';
import { OtherLanguagePrompt } from './OtherLanguagePrompt';

/** The download state of `site` and the action that it calls for. `tour` is what plays now. */
export function DownloadControls({ site, tour }) {
  const { t, formatSize } = useTranslation();
  const { downloads } = useServices();
  const download = useSiteDownload(site);
  const startDownload = () => downloads.startDownload(site.id, download.lang);

  if (download.lang === null) return <OtherLanguagePrompt site={site} />;
  if (download.transfer) return <TransferStatus transfer={download.transfer} />;
  if (download.state !== 'none') {
    return (
      <>
        <DownloadStateChip download={download} />
        <PackMaintenanceButton download={download} />
      </>
    );
  }

  const size = formatSize(download.sizeBytes);
  if (tour === null) {
    return (
      <Button
        icon="download-outline"
        label={`${t('download.download')} · ${size}`}
        onPress={startDownload}
      />
    );
  }
  const language = t(`languageNamesInSentence.${download.lang}`);
  return (
    <>
      <Button
        variant="secondary"
        icon="download-outline"
        label={t('download.downloadLanguage', { language })}
        onPress={startDownload}
      />
      <AppText variant="caption" color={colors.textSecondary}>
        {size} ·{' '}
        {t('download.playsOtherLanguage', { language: t(`languageNamesInSentence.${tour.lang}`) })}
      </AppText>
    </>
  );
}

DownloadControls.propTypes = { site: sitePropType.isRequired, tour: tourPropType };
