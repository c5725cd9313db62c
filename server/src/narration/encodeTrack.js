import path from 'node:path';

import { NarrationError } from './NarrationError.js';
import { SAMPLE_RATE_HZ } from './samples.js';

const TARGET_LUFS = -16;
// The compressor's threshold assumes this input level.
const COMPRESSOR_INPUT_LUFS = -20;
// ebur128 reports its absolute gate for silence.
const SILENCE_LUFS = -70;
// The limiter removes part of each gain, so a second pass corrects the remainder.
const GAIN_PASS_COUNT = 2;

// The AAC encoder overshoots the limiter by a varying amount. A track that clips gets the next one.
const LIMITER_CEILINGS = [0.71, 0.66, 0.6, 0.5];

const MONO_FILTER = `aformat=sample_fmts=flt:sample_rates=${SAMPLE_RATE_HZ}:channel_layouts=mono`;
const AAC_ARGUMENTS = ['-c:a', 'aac', '-b:a', '32k', '-movflags', '+faststart', '-bitexact'];
const NO_METADATA_ARGUMENTS = ['-map_metadata', '-1', '-map_chapters', '-1'];

function createSpeechFilters({ inputGainDb, outputGainDb, limiterCeiling }) {
  return [
    MONO_FILTER,
    `volume=${inputGainDb.toFixed(1)}dB`,
    'highpass=f=80',
    'equalizer=f=3000:t=q:w=1:g=3',
    'acompressor=threshold=-22dB:ratio=3:attack=5:release=100',
    `volume=${outputGainDb.toFixed(1)}dB`,
    `alimiter=limit=${limiterCeiling}:level=false`,
  ];
}

function createInputArguments(inputPath, filters) {
  // ffmpeg reads a relative path that contains a colon as a URL.
  const absolutePath = path.resolve(inputPath);
  return ['-hide_banner', '-nostats', '-i', absolutePath, '-vn', '-af', filters.join(',')];
}

function measureLoudnessLufs(inputPath, filters, { runProcess }) {
  const inputArguments = createInputArguments(inputPath, [...filters, 'ebur128=framelog=verbose']);
  const { stderr } = runProcess('ffmpeg', [...inputArguments, '-f', 'null', '-']);
  const loudnessLufs = Number(stderr.match(/.*\bI:\s+(\S+) LUFS/s)?.[1]);
  if (Number.isNaN(loudnessLufs) || loudnessLufs <= SILENCE_LUFS) {
    throw new NarrationError(`${inputPath}: contains no audible audio`);
  }
  return loudnessLufs;
}

function isClipping(trackPath, { runProcess }) {
  const inputArguments = createInputArguments(trackPath, ['ebur128=peak=true:framelog=verbose']);
  const { stderr } = runProcess('ffmpeg', [...inputArguments, '-f', 'null', '-']);
  const truePeakDb = Number(stderr.match(/.*\bPeak:\s+(\S+) dBFS/s)?.[1]);
  return truePeakDb > 0;
}

/** Returns the speech filters with the gains that bring `inputPath` to the target loudness. */
function calibrateFilters(inputPath, limiterCeiling, context) {
  const inputLufs = measureLoudnessLufs(inputPath, [MONO_FILTER], context);
  const levels = {
    inputGainDb: COMPRESSOR_INPUT_LUFS - inputLufs,
    outputGainDb: 0,
    limiterCeiling,
  };
  for (let passIndex = 0; passIndex < GAIN_PASS_COUNT; passIndex += 1) {
    const outputLufs = measureLoudnessLufs(inputPath, createSpeechFilters(levels), context);
    levels.outputGainDb += TARGET_LUFS - outputLufs;
  }
  return createSpeechFilters(levels);
}

/** Encodes `inputPath` as mono AAC at -16 LUFS in the temporary directory and returns that path. */
export function encodeTrack(inputPath, context) {
  const outputPath = path.join(context.temporaryDirectory, 'track.m4a');
  for (const limiterCeiling of LIMITER_CEILINGS) {
    context.runProcess('ffmpeg', [
      ...createInputArguments(inputPath, calibrateFilters(inputPath, limiterCeiling, context)),
      ...AAC_ARGUMENTS,
      ...NO_METADATA_ARGUMENTS,
      '-y',
      outputPath,
    ]);
    if (!isClipping(outputPath, context)) return outputPath;
  }
  throw new NarrationError(`${inputPath}: the encoded audio clips at every limiter ceiling`);
}
