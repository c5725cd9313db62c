import { createContext, useContext } from 'react';

export const TranslationContext = createContext(null);

/** Returns `lang`, `t` and the formatters of the interface language. */
export function useTranslation() {
  return useContext(TranslationContext);
}
