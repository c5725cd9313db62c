import { LANGUAGE_CODES } from '@sacbe/pack-format';

import { ENGINES } from '../../src/narration/engines/index.js';
import { VOICES } from '../../src/narration/voices.js';

it.each(LANGUAGE_CODES)('names a licence in the credit of the %s voice', (languageCode) => {
  expect(VOICES[languageCode].credit).toMatch(/, (LGPL|Apache|CC0|CC BY(-SA)? \d)/);
});

it.each([
  ['en', 'In the 1980s', ['1980']],
  ['pl', 'W tysiąc pięćset osiemnastym roku', []],
  ['de', 'Im Jahr 1518', ['1518']],
  ['de', 'Das ist <phoneme ph="S2:n"/>', []],
  ['ru', 'Это El Castillo, 12 метров', ['El', 'Castillo', '12']],
  ['ru', 'Это з+амок', []],
  ['zh', '１５１８年称<wei2>Zama', ['１５１８', 'Zama']],
  ['zh', '称<wei5>', ['wei5']],
  ['ja', '1518年のZama', ['Zama']],
])('finds what the %s voice would misread in "%s"', (languageCode, spokenText, expectedParts) => {
  const engine = ENGINES[VOICES[languageCode].engine];

  expect(engine.findUnreadableText(spokenText, languageCode)).toEqual(expectedParts);
});

it('rejects a sentence that Open JTalk would truncate', () => {
  const sentence = { spokenText: 'あ'.repeat(341), wavPath: 'sentence.wav' };

  expect(() => ENGINES.openJtalk.writeSpeech(sentence, { runProcess: jest.fn() })).toThrow(
    'at most 1022 bytes',
  );
});
