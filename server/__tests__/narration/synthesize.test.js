import { rmSync } from 'node:fs';
import path from 'node:path';

import { hashNarration } from '../../src/content/narrationText.js';
import { VOICES } from '../../src/narration/voices.js';
import { createNarrationFixture } from './narrationFixture.js';

let fixture;

beforeEach(() => {
  fixture = createNarrationFixture();
  fixture.writeNarration('This is Zama.');
});

afterEach(() => {
  fixture.removeFiles();
  jest.restoreAllMocks();
});

describe('a first render', () => {
  it('times the cues from the trimmed sentences, with a longer pause after a paragraph', () => {
    fixture.writeNarration('One.\nTwo.\n\nThree.');

    fixture.runCommand();

    expect(fixture.readMetadata().cues).toEqual([
      { startSec: 0.25, endSec: 1.25, text: 'One.' },
      { startSec: 1.75, endSec: 2.75, text: 'Two.' },
      { startSec: 3.65, endSec: 4.65, text: 'Three.' },
    ]);
  });

  it('gives the engine the spoken text', () => {
    fixture.writePronunciations({ Zama: 'sah mah' });

    fixture.runCommand();

    expect(fixture.spokenTexts).toEqual(['This is sah mah.']);
  });

  it('describes the displayed text in the metadata', () => {
    fixture.writePronunciations({ Zama: 'sah mah' });

    fixture.runCommand();

    expect(fixture.readMetadata()).toMatchObject({
      narrationHash: hashNarration('This is Zama.'),
      cues: [{ text: 'This is Zama.' }],
    });
  });

  it('credits the voice', () => {
    fixture.runCommand();

    expect(fixture.readMetadata().credit).toBe('RHVoice CLB, © Olga Yakovleva, LGPL-2.1-or-later');
  });

  it('prints the total of a language after its tracks', () => {
    fixture.writeNarration('A cove.', { station: 'cove' });

    fixture.runCommand();

    expect(fixture.outputLines).toEqual([
      'tulum/en/cove 10.0 s rendered',
      'tulum/en/wall 10.0 s rendered',
      'tulum/en total 20.0 s 0.3 min, trackCount=2',
    ]);
  });

  it.each([
    ['--site', 'tulum', { site: 'coba' }],
    ['--lang', 'en', { lang: 'pt' }],
    ['--station', 'wall', { station: 'cove' }],
  ])('renders only the tracks that match %s %s', (option, value, otherTrack) => {
    fixture.writeNarration('Another track.', otherTrack);

    fixture.runCommand(option, value);

    expect(fixture.spokenTexts).toEqual(['This is Zama.']);
  });
});

describe('--dry-run', () => {
  it('prints the spoken text', () => {
    fixture.writePronunciations({ Zama: 'sah mah' });

    fixture.runCommand('--dry-run');

    expect(fixture.outputLines).toEqual(['tulum/en/wall (changed)', 'This is sah mah.']);
  });

  it('writes no audio', () => {
    fixture.runCommand('--dry-run');

    expect(fixture.listAudioFiles()).toEqual([]);
  });
});

describe('a later render', () => {
  beforeEach(() => fixture.runCommand());

  it.each([
    ['nothing', () => {}],
    ['an unused pronunciation', () => fixture.writePronunciations({ Chaac: 'chock' })],
    ['trailing whitespace', () => fixture.writeNarration('This is Zama.  \r\n')],
  ])('skips a track after a change of %s', (_, applyChange) => {
    applyChange();

    fixture.runCommand();

    expect(fixture.spokenTexts).toHaveLength(1);
  });

  it.each([
    ['the narration', () => fixture.writeNarration('This was Zama.')],
    ['a pronunciation', () => fixture.writePronunciations({ Zama: 'sah mah' })],
    ['a voice setting', () => jest.replaceProperty(VOICES.en, 'ratePercent', 80)],
  ])('renders a track after a change of %s', (_, applyChange) => {
    applyChange();

    fixture.runCommand();

    expect(fixture.spokenTexts).toHaveLength(2);
  });

  it('updates the cues when only the displayed text changed', () => {
    fixture.writeNarration('This is Zamá.');
    fixture.writePronunciations({ Zamá: 'Zama' });

    fixture.runCommand();

    expect(fixture.readMetadata().cues[0].text).toBe('This is Zamá.');
  });

  it('restores deleted audio', () => {
    rmSync(path.join(fixture.audioDirectory, 'wall.m4a'));

    fixture.runCommand();

    expect(fixture.listAudioFiles()).toEqual(['wall.json', 'wall.m4a']);
  });

  it('keeps the previous track when the encoder fails', () => {
    const expectedMetadata = fixture.readMetadata();
    fixture.writeNarration('This was Zama.');
    fixture.programs.ffmpeg = () => {
      throw new Error('No space left on device');
    };

    expect(() => fixture.runCommand()).toThrow('No space left on device');

    expect(fixture.readMetadata()).toEqual(expectedMetadata);
    expect(fixture.listAudioFiles()).toEqual(['wall.json', 'wall.m4a']);
  });
});
