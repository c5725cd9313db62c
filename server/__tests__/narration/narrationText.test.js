import { hashNarration, splitNarration } from '../../src/content/narrationText.js';

const NARRATION = 'One.\nTwo.\n\nThree.';

it('marks the last sentence of each paragraph', () => {
  expect(splitNarration(NARRATION)).toEqual([
    { text: 'One.', isParagraphEnd: false },
    { text: 'Two.', isParagraphEnd: true },
    { text: 'Three.', isParagraphEnd: true },
  ]);
});

it.each([
  ['CRLF', 'One.\r\nTwo.\r\n\r\nThree.\r\n'],
  ['trailing spaces', 'One. \nTwo.\t\n  \nThree. '],
  ['extra empty lines', '\nOne.\nTwo.\n\n\nThree.\n\n'],
])('ignores %s in the hash', (_, narration) => {
  expect(hashNarration(narration)).toBe(hashNarration(NARRATION));
});

it.each([
  ['word', 'One.\nTwo.\n\nFour.'],
  ['paragraph break', 'One.\n\nTwo.\nThree.'],
])('changes the hash with a different %s', (_, narration) => {
  expect(hashNarration(narration)).not.toBe(hashNarration(NARRATION));
});
