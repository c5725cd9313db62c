import PropTypes from 'prop-types';
import { useMemo } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSettingsStore } from '../../hooks/useStores';
import { TranslationContext } from '../../hooks/useTranslation';
import { createFormatters } from '../../i18n/createFormatters';
import { createTranslator } from '../../i18n/createTranslator';
import { findSuggestedLanguage } from '../../i18n/languages';

/** Provides the selected language, or the device's until the visitor has picked one. */
export function TranslationProvider({ children }) {
  const { device } = useServices();
  const selectedLang = useSettingsStore((state) => state.lang);
  const translation = useMemo(() => {
    const lang = selectedLang ?? findSuggestedLanguage(device.getLanguageCodes());
    const formatters = createFormatters(lang, device.getMeasurementSystem());
    return { lang, t: createTranslator(lang), ...formatters };
  }, [device, selectedLang]);
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

TranslationProvider.propTypes = { children: PropTypes.node };
