import { applyPronunciations } from '../../src/narration/spokenText.js';

it.each([
  ['prefers the longest key', 'Ix Chel', { Ix: 'a', 'Ix Chel': 'b' }, 'b'],
  ['does not replace inside a replacement', 'Zama', { Zama: 'Sama', Sama: 'a' }, 'Sama'],
  ['is case-sensitive', 'Cenote cenote', { cenote: 'a' }, 'Cenote a'],
  ['matches whole words only', 'copal copals', { copal: 'a' }, 'a copals'],
  ['treats an accented letter as part of a word', 'Cobá', { Cob: 'a' }, 'Cobá'],
  ['ends a word at an apostrophe', 'Tulum’s', { Tulum: 'a' }, 'a’s'],
  ['reads a key literally', 'A.D. AxDx', { 'A.D.': 'a' }, 'a AxDx'],
  ['inserts a spoken form literally', 'Zama', { Zama: '$&' }, '$&'],
  ['accepts an empty map', 'Zama', {}, 'Zama'],
])('%s', (_, text, pronunciations, expectedText) => {
  expect(applyPronunciations(text, pronunciations, 'en')).toBe(expectedText);
});

it.each([
  ['zh', '它被称为城堡', { 称为: '称<wei2>' }, '它被称<wei2>城堡'],
  ['ja', 'この入口から', { 入口: 'イリグチ' }, 'このイリグチから'],
])('matches at any position in %s', (languageCode, text, pronunciations, expectedText) => {
  expect(applyPronunciations(text, pronunciations, languageCode)).toBe(expectedText);
});

it('does not match inside a longer number in zh', () => {
  expect(applyPronunciations('1518年的15米', { 15: '十五', 18: '十八' }, 'zh')).toBe(
    '1518年的十五米',
  );
});
