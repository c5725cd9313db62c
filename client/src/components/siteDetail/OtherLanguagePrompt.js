import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../common/Banner';
import { OptionSheet } from '../common/OptionSheet';
import { sitePropType } from '../common/propTypes';

/** Says that `site` has no pack in the interface language, and offers those that it has. */
export function OtherLanguagePrompt({ site }) {
  const { t, lang, formatSize } = useTranslation();
  const { downloads } = useServices();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = Object.entries(site.packs).map(([packLang, pack]) => ({
    value: packLang,
    label: `${t(`languageNames.${packLang}`)} · ${formatSize(pack.sizeBytes)}`,
  }));
  const chooseAction = { label: t('download.chooseLanguage'), onPress: () => setIsSheetOpen(true) };
  return (
    <>
      <Banner
        icon="language"
        message={t('download.noPack', { language: t(`languageNamesInSentence.${lang}`) })}
        actions={options.length > 0 ? [chooseAction] : []}
      />
      {isSheetOpen && (
        <OptionSheet
          title={t('download.chooseLanguage')}
          options={options}
          onSelect={(packLang) => downloads.startDownload(site.id, packLang)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

OtherLanguagePrompt.propTypes = { site: sitePropType.isRequired };
