import { parseCues } from '../../src/narration/parseCues.js';

const RECORDING = { cuesPath: 'take.vtt', durationSec: 10 };

it.each([
  ['markup', '<v Guide>Look <i>up</i>.', 'Look up.'],
  ['entities', 'Salt &amp; honey', 'Salt & honey'],
  ['a line break', 'Look\nup.', 'Look up.'],
])('converts a cue with %s to plain text', (_, cueText, expectedText) => {
  const [cue] = parseCues(`WEBVTT\n\n00:01.000 --> 00:02.000\n${cueText}\n`, RECORDING);

  expect(cue.text).toBe(expectedText);
});

it('reads a file saved by a Windows editor', () => {
  const cues = parseCues('\ufeffWEBVTT\r\n\r\n00:01.000 --> 00:02.000\r\nLook.\r\n', RECORDING);

  expect(cues).toEqual([{ startSec: 1, endSec: 2, text: 'Look.' }]);
});

it('clamps a cue that ends just after the audio', () => {
  const [cue] = parseCues('WEBVTT\n\n00:09.000 --> 00:10.400\nLook.\n', RECORDING);

  expect(cue.endSec).toBe(10);
});

it.each([
  ['no cue', '', 'expected at least one cue'],
  ['a cue that starts after the audio', '00:10.000 --> 00:10.500\nLook.', 'exceeds durationSec=10'],
  ['a cue that ends long after the audio', '00:09.000 --> 00:12.000\nLook.', 'exceeds durationSec'],
  ['a cue that ends before its start', '00:02.000 --> 00:01.000\nLook.', 'take.vtt: line 3'],
  ['SubRip timestamps', '00:00:01,000 --> 00:00:02,000\nLook.', 'take.vtt: line 3'],
])('rejects a file with %s', (_, body, expectedMessage) => {
  expect(() => parseCues(`WEBVTT\n\n${body}`, RECORDING)).toThrow(expectedMessage);
});
