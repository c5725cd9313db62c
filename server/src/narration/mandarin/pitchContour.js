import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { NEUTRAL_TONE } from './transcribe.js';

// The frequencies of Chao tone levels 1 and 5 for this speaker.
const LOWEST_LEVEL_HZ = 175;
const HIGHEST_LEVEL_HZ = 310;

// Chao tone levels at the start, middle and end of the voiced part of a syllable.
const TONE_LEVELS = {
  [NEUTRAL_TONE]: [3, 2.4, 2],
  1: [4.7, 4.7, 4.6],
  2: [2.6, 3, 4.7],
  3: [1.9, 1, 0.9],
  4: [5, 3.8, 2],
};
const PHRASE_END_TONE_LEVELS = { ...TONE_LEVELS, 3: [1.8, 0.8, 2.2], 4: [5, 3.8, 1] };
const NEUTRAL_AFTER_THIRD_TONE_LEVELS = [3, 3.5, 3.5];

// The voiced part, in fractions of a syllable. It starts later after a fricative or aspirate.
const LONG_INITIAL = /^[ptkqxzcsfhj]/;
const VOICING_START = { longInitial: 0.35, shortInitial: 0.15 };
const VOICING_END = 0.92;

function getToneLevels({ tone, isPhraseEnd }, previousTone) {
  if (tone === NEUTRAL_TONE && previousTone === 3) return NEUTRAL_AFTER_THIRD_TONE_LEVELS;
  return isPhraseEnd ? PHRASE_END_TONE_LEVELS[tone] : TONE_LEVELS[tone];
}

/** Returns three `{ timeSec, frequencyHz }` points for each of the syllable `intervals`. */
export function computePitchPoints(intervals) {
  return intervals.flatMap((interval, index) => {
    const { syllable, startSec, endSec } = interval;
    const voicingStart = LONG_INITIAL.test(syllable)
      ? VOICING_START.longInitial
      : VOICING_START.shortInitial;
    const fractions = [voicingStart, (voicingStart + VOICING_END) / 2, VOICING_END];
    return getToneLevels(interval, intervals[index - 1]?.tone).map((level, levelIndex) => ({
      timeSec: startSec + (endSec - startSec) * fractions[levelIndex],
      frequencyHz: LOWEST_LEVEL_HZ * (HIGHEST_LEVEL_HZ / LOWEST_LEVEL_HZ) ** ((level - 1) / 4),
    }));
  });
}

/** Resynthesizes `wavPath` in place (PSOLA) so that each of `intervals` carries its tone. */
export function applyPitchContour(wavPath, intervals, { runProcess, temporaryDirectory }) {
  const scriptLines = [
    `Read from file: "${wavPath}"`,
    'duration = Get total duration',
    'manipulation = To Manipulation: 0.005, 130, 520',
    'Create PitchTier: "tones", 0, duration',
    ...computePitchPoints(intervals).map(
      ({ timeSec, frequencyHz }) => `Add point: ${timeSec}, ${frequencyHz}`,
    ),
    'plusObject: manipulation',
    'Replace pitch tier',
    'selectObject: manipulation',
    'Get resynthesis (overlap-add)',
    `Save as WAV file: "${wavPath}"`,
  ];
  const scriptPath = path.join(temporaryDirectory, 'tones.praat');
  writeFileSync(scriptPath, `${scriptLines.join('\n')}\n`);
  runProcess('praat_nogui', ['--no-pref-files', '--run', scriptPath]);
}
