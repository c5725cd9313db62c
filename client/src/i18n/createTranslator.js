import { I18n, useMakePlural as createPluralizer } from 'i18n-js';

import { DEFAULT_LANGUAGE } from './languages';
import { PLURAL_RULES } from './pluralRules';
import { TRANSLATIONS } from './translations';

const i18n = new I18n(TRANSLATIONS, { defaultLocale: DEFAULT_LANGUAGE, enableFallback: true });

for (const [lang, pluralizer] of Object.entries(PLURAL_RULES)) {
  i18n.pluralization.register(lang, createPluralizer({ pluralizer }));
}

/** Returns `t(key, parameters)` for `lang`. A `count` parameter selects the plural form. */
export function createTranslator(lang) {
  return (key, parameters) => i18n.t(key, { ...parameters, locale: lang });
}
