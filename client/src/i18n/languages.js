import { LANGUAGE_CODES } from '@sacbe/pack-format';

export const DEFAULT_LANGUAGE = 'en';

export const NATIVE_LANGUAGE_NAMES = {
  en: 'English',
  es: 'Español',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  pt: 'Português',
  zh: '中文',
  ja: '日本語',
  pl: 'Polski',
  ru: 'Русский',
};

/** Returns the first supported code in the device's `languageCodes`, else the default. */
export function findSuggestedLanguage(languageCodes) {
  return languageCodes.find((code) => LANGUAGE_CODES.includes(code)) ?? DEFAULT_LANGUAGE;
}
