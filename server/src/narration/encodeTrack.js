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

const MONO_FILTER = `aformat=sample_fmts=flt:sample_rates=${SAMPLE_RATE_HZ}:channel_layouts=mono`;
const AAC_ARGUMENTS = ['-c:a', 'aac', '-b:a', '32k', '-movflags', '+faststart', '-bitexact'];
const NO_METADATA_ARGUMENTS = ['-map_metadata', '-1', '-map_chapters', '-1'];

function createSpeechFilters(inputGainDb, outputGainDb) {
  return [
    MONO_FILTER,
    `volume=${inputGainDb.toFixed(1)}dB`,
    'highpass=f=80',
    'equalizer=f=3000:t=q:w=1:g=3',
    'acompressor=threshold=-22dB:ratio=3:attack=5:release=100',
    `volume=${outputGainDb.toFixed(1)}dB`,
    'alimiter=limit=0.71:level=false',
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

/** Encodes `inputPath` as mono AAC at -16 LUFS in the temporary directory and returns that path. */
export function encodeTrack(inputPath, context) {
  const inputLufs = measureLoudnessLufs(inputPath, [MONO_FILTER], context);
  const inputGainDb = COMPRESSOR_INPUT_LUFS - inputLufs;
  let outputGainDb = 0;
  for (let passIndex = 0; passIndex < GAIN_PASS_COUNT; passIndex += 1) {
    const filters = createSpeechFilters(inputGainDb, outputGainDb);
    outputGainDb += TARGET_LUFS - measureLoudnessLufs(inputPath, filters, context);
  }

  const outputPath = path.join(context.temporaryDirectory, 'track.m4a');
  context.runProcess('ffmpeg', [
    ...createInputArguments(inputPath, createSpeechFilters(inputGainDb, outputGainDb)),
    ...AAC_ARGUMENTS,
    ...NO_METADATA_ARGUMENTS,
    '-y',
    outputPath,
  ]);
  return outputPath;
}
