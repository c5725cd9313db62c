import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';

import { encodeTrack } from './encodeTrack.js';
import { ENGINES } from './engines/index.js';
import { NarrationError } from './NarrationError.js';
import { concatenateClips, runSox, SOX_RAW_STREAM, trimSilence } from './samples.js';
import { writeTrack } from './trackFiles.js';

const SENTENCE_PAUSE_SEC = 0.5;
const PARAGRAPH_PAUSE_SEC = 0.9;
const SILENCE_THRESHOLD = 0.003;

function synthesizeSentence(spokenText, voice, context) {
  const wavPath = path.join(context.temporaryDirectory, 'sentence.wav');
  rmSync(wavPath, { force: true });
  ENGINES[voice.engine].writeSpeech({ spokenText, voice, wavPath }, context);

  // RHVoice-test writes no file for text that it cannot read, and still exits with status 0.
  const rawSamples = existsSync(wavPath) ? runSox([wavPath, ...SOX_RAW_STREAM], context) : [];
  const samples = trimSilence(rawSamples, SILENCE_THRESHOLD);
  if (samples.length === 0) {
    throw new NarrationError(`engine=${voice.engine} produced silence for "${spokenText}"`);
  }
  return samples;
}

/** Synthesizes a `track` from planSynthesis, then writes its audio and metadata. */
export function renderTrack(track, context) {
  const { hashes, sentences, voice } = track;
  const { samples, intervals } = concatenateClips(
    sentences.map(({ spokenText, isParagraphEnd }) => ({
      samples: synthesizeSentence(spokenText, voice, context),
      gapSec: isParagraphEnd ? PARAGRAPH_PAUSE_SEC : SENTENCE_PAUSE_SEC,
    })),
  );
  const wavPath = path.join(context.temporaryDirectory, 'track.wav');
  runSox([...SOX_RAW_STREAM, wavPath], context, samples);
  writeTrack(track, encodeTrack(wavPath, context), {
    origin: 'synthesis',
    ...hashes,
    credit: voice.credit,
    cues: sentences.map(({ text }, index) => ({ ...intervals[index], text })),
  });
}
