export const FEEDBACK_CATEGORIES = ['content', 'map', 'audio', 'other'];
export const FEEDBACK_RATINGS = [1, 2, 3, 4, 5];
export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 1000;

/** Returns the length of `text` in code points, after trimming. */
export function countFeedbackCharacters(text) {
  return [...text.trim()].length;
}

/** Returns 'too_short', 'too_long', or null when `text` can be sent. */
export function findFeedbackError(text) {
  const characterCount = countFeedbackCharacters(text);
  if (characterCount < MIN_FEEDBACK_LENGTH) return 'too_short';
  if (characterCount > MAX_FEEDBACK_LENGTH) return 'too_long';
  return null;
}

/**
 * Returns the `{ subject, body }` of a feedback mail: the visitor's text unchanged, then the other
 * fields. Field names are in English in every language, because the maintainers read them.
 */
export function buildFeedbackMail(draft, { appVersion, lang }) {
  const fields = {
    Rating: draft.rating && `${draft.rating}/${FEEDBACK_RATINGS.length}`,
    Category: draft.category,
    Site: draft.siteId,
    Station: draft.stationId,
    Language: lang,
    'App version': appVersion,
  };
  const fieldLines = Object.entries(fields)
    .filter(([, value]) => value !== null)
    .map(([name, value]) => `${name}: ${value}`);
  return {
    subject: `Sacbé feedback: ${draft.category}`,
    body: [draft.text, '', ...fieldLines].join('\n'),
  };
}
