import { useNavigation } from '@react-navigation/native';

import { useSiteDownload } from '../../hooks/usePackDownload';
import { useServices } from '../../hooks/useServices';
import { useSite } from '../../hooks/useSites';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../common/Banner';
import { tourPropType } from '../common/propTypes';

/** Offers the interface language's pack for a site that is installed in another language. */
export function LanguagePackPrompt({ tour }) {
  const { t, lang } = useTranslation();
  const navigation = useNavigation();
  const { downloads } = useServices();
  const site = useSite(tour.siteId);
  const download = useSiteDownload(site);
  if (download.state !== 'none') return null;

  function startDownload() {
    downloads.startDownload(site.id, lang);
    navigation.navigate('SiteDetail', { siteId: site.id });
  }

  const installedLanguage = t(`languageNamesInSentence.${tour.lang}`);
  const label = t('download.downloadLanguage', { language: t(`languageNamesInSentence.${lang}`) });
  return (
    <Banner
      icon="download-outline"
      message={t('settings.otherLanguageInstalled', {
        site: site.name,
        language: installedLanguage,
      })}
      actions={[{ label, onPress: startDownload }]}
    />
  );
}

LanguagePackPrompt.propTypes = { tour: tourPropType.isRequired };
