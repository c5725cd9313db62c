import { de, en, es, fr, it, ja, pl, pt, ru, zh } from 'make-plural';

// Hermes has no Intl.PluralRules, and i18n-js applies English rules to every language.
export const PLURAL_RULES = { en, es, de, fr, it, pt, zh, ja, pl, ru };
