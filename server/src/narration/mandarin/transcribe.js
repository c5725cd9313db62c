import { pinyin } from 'pinyin-pro';

export const NEUTRAL_TONE = 0;

/** Matches an explicit reading such as `<wei2>`, which replaces one character. */
export const READING_TAG = /<([a-zü]+[0-4])>/g;

const READING = /^([a-zü]+)([0-4])$/;
// Quotation marks, title marks and the dot inside a foreign name cause no pause.
const SILENT_PUNCTUATION = /[·・“”‘’「」『』《》"\s]/g;
const PAUSE_PUNCTUATION = /\p{P}+/u;
// Stands for a tagged character during segmentation, so that indexes stay aligned.
const TAG_PLACEHOLDER = '□';

const wordSegmenter = new Intl.Segmenter('zh', { granularity: 'word' });

function applyThirdToneSandhi(tokens) {
  return tokens.map((token, index) =>
    token.tone === 3 && tokens[index + 1]?.tone === 3 ? { ...token, tone: 2 } : token,
  );
}

function findWordEnds(phrase) {
  return [...wordSegmenter.segment(phrase)].flatMap(({ segment }) =>
    [...segment].map((_, index, characters) => index === characters.length - 1),
  );
}

function transcribePhrase(phrase) {
  // split() puts the captured readings at the odd indexes.
  const readings = phrase
    .split(READING_TAG)
    .flatMap((part, index) =>
      index % 2 === 1 ? part : pinyin(part, { toneType: 'num', type: 'array' }),
    );
  const wordEnds = findWordEnds(phrase.replace(READING_TAG, TAG_PLACEHOLDER));
  const tokens = readings.map((reading, index) => {
    const [, syllable = reading, tone = NEUTRAL_TONE] = reading.match(READING) ?? [];
    return {
      syllable,
      tone: Number(tone),
      isWordEnd: wordEnds[index],
      isPhraseEnd: index === readings.length - 1,
    };
  });
  return applyThirdToneSandhi(tokens);
}

/**
 * Returns `{ syllable, tone, isWordEnd, isPhraseEnd }` for each character of `spokenText`, after
 * tone sandhi. For a character without a reading, `syllable` is that character.
 */
export function transcribeMandarin(spokenText) {
  return spokenText
    .replace(SILENT_PUNCTUATION, '')
    .split(PAUSE_PUNCTUATION)
    .flatMap(transcribePhrase);
}

/** Returns `spokenText` as numbered pinyin, with `|` at each pause. */
export function formatPinyin(spokenText) {
  return transcribeMandarin(spokenText)
    .map(({ syllable, tone, isPhraseEnd }) => `${syllable}${tone}${isPhraseEnd ? ' |' : ''}`)
    .join(' ');
}
