import { existsSync } from 'node:fs';

import { countSamples, runSox, SOX_RAW_STREAM, trimSilence } from '../samples.js';
import { NEUTRAL_TONE } from './transcribe.js';
import { convertToZhuyin } from './zhuyin.js';

export const RECORDINGS_DIRECTORY = '/usr/share/gcin-voice/ogg';

// Speaker 5 is licensed under CC BY 3.0; speaker 3 is under the GPL.
const SPEAKER_FILE_NAME = '5.ogg';
const DIRECTORY_SUFFIX_BY_TONE = ['1', '', '2', '3', '4'];
// Any tone can replace a missing one, since the pitch is resynthesized afterwards.
const SUBSTITUTE_TONES = [2, 1, 4, 3, NEUTRAL_TONE];
const SILENCE_THRESHOLD = 0.01;
const SPLICE_SOURCE_TONE = 2;
const SPLICE_OVERLAP_SEC = 0.015;

// Syllables that the speaker did not record: the start of `onset` is joined to the end of `rime`.
// `onsetEnd` and `rimeStart` are fractions of each recording's length.
const SPLICES = {
  chuai: { onset: 'chu', onsetEnd: 0.4, rime: 'wai', rimeStart: 0.1 },
  lia: { onset: 'li', onsetEnd: 0.2, rime: 'ya', rimeStart: 0.15 },
  lü: { onset: 'li', onsetEnd: 0.2, rime: 'yu', rimeStart: 0.15 },
  lüe: { onset: 'li', onsetEnd: 0.2, rime: 'yue', rimeStart: 0.15 },
  nen: { onset: 'neng', onsetEnd: 0.3, rime: 'en', rimeStart: 0.2 },
  nong: { onset: 'nu', onsetEnd: 0.25, rime: 'long', rimeStart: 0.22 },
  nü: { onset: 'ni', onsetEnd: 0.25, rime: 'yu', rimeStart: 0.2 },
  nüe: { onset: 'ni', onsetEnd: 0.25, rime: 'yue', rimeStart: 0.15 },
  qun: { onset: 'qu', onsetEnd: 0.55, rime: 'xun', rimeStart: 0.6 },
  xing: { onset: 'xin', onsetEnd: 0.45, rime: 'ying', rimeStart: 0.25 },
  yun: { onset: 'yu', onsetEnd: 0.5, rime: 'xun', rimeStart: 0.6 },
  ze: { onset: 'zi', onsetEnd: 0.35, rime: 'e', rimeStart: 0.2 },
};

function findRecordingPath({ syllable, tone }) {
  const zhuyin = convertToZhuyin(syllable);
  if (zhuyin === null) return undefined;
  return [tone, ...SUBSTITUTE_TONES]
    .map((candidateTone) => zhuyin + DIRECTORY_SUFFIX_BY_TONE[candidateTone])
    .map((directoryName) => `${RECORDINGS_DIRECTORY}/${directoryName}/${SPEAKER_FILE_NAME}`)
    .find(existsSync);
}

function spliceRecordings({ onset, onsetEnd, rime, rimeStart }, context) {
  const onsetSource = loadRecording({ syllable: onset, tone: SPLICE_SOURCE_TONE }, context);
  const rimeSource = loadRecording({ syllable: rime, tone: SPLICE_SOURCE_TONE }, context);
  const onsetSamples = onsetSource.slice(0, onsetSource.length * onsetEnd);
  const rimeSamples = rimeSource.slice(rimeSource.length * rimeStart);

  const overlapCount = countSamples(SPLICE_OVERLAP_SEC);
  const crossfade = onsetSamples
    .slice(-overlapCount)
    .map((value, index) => value + ((rimeSamples[index] - value) * index) / overlapCount);
  return Float32Array.from([
    ...onsetSamples.slice(0, -overlapCount),
    ...crossfade,
    ...rimeSamples.slice(overlapCount),
  ]);
}

/** Returns true when loadRecording can supply the syllable of `token`. */
export function hasRecording(token) {
  return Object.hasOwn(SPLICES, token.syllable) || findRecordingPath(token) !== undefined;
}

/** Returns the trimmed samples of the syllable of `token` (`{ syllable, tone }`). */
export function loadRecording(token, context) {
  const recordingPath = findRecordingPath(token);
  if (!recordingPath) return spliceRecordings(SPLICES[token.syllable], context);

  const effects = ['highpass', '70', 'norm', '-3'];
  const samples = runSox([recordingPath, ...SOX_RAW_STREAM, ...effects], context);
  return trimSilence(samples, SILENCE_THRESHOLD);
}
