import { rmSync } from 'node:fs';
import path from 'node:path';

import { hashNarration } from '../../src/content/narrationText.js';
import { createNarrationFixture } from './narrationFixture.js';

const TRACK_ARGUMENTS = [
  '--site',
  'tulum',
  '--lang',
  'en',
  '--station',
  'wall',
  '--credit',
  'Speaker',
];

let fixture;

beforeEach(() => {
  fixture = createNarrationFixture();
  fixture.writeNarration('Ships came in 1518.');
});

afterEach(() => fixture.removeFiles());

function importFile(fileName, ...extraArguments) {
  const recordingPath = fixture.writeFile(fileName, '');
  fixture.runCommand(...TRACK_ARGUMENTS, '--import', recordingPath, ...extraArguments);
}

it.each(['take.wav', 'take.MP3', 'take.m4a'])('imports %s as a recording', (fileName) => {
  importFile(fileName);

  expect(fixture.readMetadata()).toEqual({
    origin: 'recording',
    narrationHash: hashNarration('Ships came in 1518.'),
    credit: 'Speaker',
    cues: [],
  });
});

it('stores the cues of a WebVTT file', () => {
  const cuesPath = fixture.writeFile('take.vtt', 'WEBVTT\n\n00:01.000 --> 00:02.500\nShips.\n');

  importFile('take.wav', '--cues', cuesPath);

  expect(fixture.readMetadata().cues).toEqual([{ startSec: 1, endSec: 2.5, text: 'Ships.' }]);
});

it('writes nothing when the cues are invalid', () => {
  const cuesPath = fixture.writeFile('take.vtt', 'Ships.');

  expect(() => importFile('take.wav', '--cues', cuesPath)).toThrow('take.vtt: line 1');

  expect(fixture.listAudioFiles()).toEqual([]);
});

it('rejects another audio format', () => {
  expect(() => importFile('take.ogg')).toThrow('take.ogg: expected a WAV, MP3 or M4A file');
});

it('rejects a missing file', () => {
  expect(() => fixture.runCommand(...TRACK_ARGUMENTS, '--import', 'missing.wav')).toThrow(
    'missing.wav: not found',
  );
});

it('rejects a silent recording', () => {
  fixture.programs.ffmpeg = () => ({ stderr: 'I: -70.0 LUFS' });

  expect(() => importFile('take.wav')).toThrow('take.wav: contains no audible audio');
});

it('rejects a recording that clips at every limiter ceiling', () => {
  fixture.programs.ffmpeg = () => ({ stderr: 'I: -16.0 LUFS\nPeak: 0.4 dBFS' });

  expect(() => importFile('take.wav')).toThrow('take.wav: the encoded audio clips');
});

describe('synthesis after an import', () => {
  beforeEach(() => importFile('take.wav'));

  it('keeps the recording when its narration changes', () => {
    fixture.writeNarration('Ships came.');

    fixture.runCommand();

    expect(fixture.readMetadata().origin).toBe('recording');
  });

  it.each([
    ['Ships came in 1518.', 'recording'],
    ['Ships came.', 'stale recording'],
  ])('reports the narration "%s" as a %s', (narration, expectedStatus) => {
    fixture.writeNarration(narration);

    fixture.runCommand();

    expect(fixture.outputLines).toContain(`tulum/en/wall 10.0 s ${expectedStatus}`);
  });

  it('reports a recording whose audio was deleted', () => {
    rmSync(path.join(fixture.audioDirectory, 'wall.m4a'));

    expect(() => fixture.runCommand()).toThrow('wall.m4a: recording not found');
  });
});
