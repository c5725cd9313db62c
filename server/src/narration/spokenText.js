const LANGUAGES_WITHOUT_SPACES = ['zh', 'ja'];
const NOT_INSIDE_WORD = String.raw`(?!(?<=[\p{L}\p{M}\p{N}])[\p{L}\p{M}\p{N}])`;
const NOT_INSIDE_NUMBER = String.raw`(?!(?<=\p{Nd})\p{Nd})`;

const DIGITS = /\p{Nd}+/gu;
const DIGITS_OR_LATIN = /[\p{Nd}\p{Script=Latin}]+/gu;
const UNREADABLE_PATTERNS = {
  ru: DIGITS_OR_LATIN,
  zh: DIGITS_OR_LATIN,
  // Open JTalk reads numbers and their counters correctly.
  ja: /\p{Script=Latin}+/gu,
};

const escapeRegExp = (text) => text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');

/**
 * Replaces each key of `pronunciations` in `text` with its spoken form: longest key first, in one
 * pass, case-sensitive, whole words only (any position outside a number in zh and ja).
 */
export function applyPronunciations(text, pronunciations, languageCode) {
  const keys = Object.keys(pronunciations).sort((first, second) => second.length - first.length);
  if (keys.length === 0) return text;

  const boundary = LANGUAGES_WITHOUT_SPACES.includes(languageCode)
    ? NOT_INSIDE_NUMBER
    : NOT_INSIDE_WORD;
  const pattern = new RegExp(`${boundary}(?:${keys.map(escapeRegExp).join('|')})${boundary}`, 'gu');
  return text.replace(pattern, (key) => pronunciations[key]);
}

/** Returns the runs of digits or Latin letters in `text` that the language's voice would misread. */
export function findUnreadableText(text, languageCode) {
  return text.match(UNREADABLE_PATTERNS[languageCode] ?? DIGITS) ?? [];
}
