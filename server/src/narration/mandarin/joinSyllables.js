import { concatenateClips, countSamples, runSox, SOX_RAW_STREAM } from '../samples.js';
import { loadRecording } from './syllableRecordings.js';
import { NEUTRAL_TONE } from './transcribe.js';

const DURATIONS_SEC = { neutralTone: 0.15, phraseEnd: 0.34, wordEnd: 0.27, wordInternal: 0.24 };
const MIN_TEMPO = 0.85;
const MAX_TEMPO = 1.8;
// Segment, search and overlap lengths in ms; the sox defaults are too long for one syllable.
const TEMPO_WINDOWS_MS = ['20', '8', '6'];
const FULL_TONE_RMS = 0.1;
const NEUTRAL_TONE_RMS = 0.06;
const FADE_IN_SEC = 0.003;
const FADE_OUT_SEC = 0.015;
const SYLLABLE_OVERLAP_SEC = 0.01;
const PHRASE_PAUSE_SEC = 0.25;

// A tour repeats each syllable many times, and every cache miss costs two sox processes.
const samplesCache = new Map();

function getTargetDurationSec(token) {
  if (token.tone === NEUTRAL_TONE) return DURATIONS_SEC.neutralTone;
  if (token.isPhraseEnd) return DURATIONS_SEC.phraseEnd;
  return token.isWordEnd ? DURATIONS_SEC.wordEnd : DURATIONS_SEC.wordInternal;
}

function stretchSamples(samples, durationSec, context) {
  const exactTempo = samples.length / countSamples(durationSec);
  const tempo = Math.min(MAX_TEMPO, Math.max(MIN_TEMPO, exactTempo));
  const effect = ['tempo', tempo.toFixed(3), ...TEMPO_WINDOWS_MS];
  return runSox([...SOX_RAW_STREAM, ...SOX_RAW_STREAM, ...effect], context, samples);
}

function applyEnvelope(samples, targetRms) {
  const rms = Math.sqrt(samples.reduce((sum, value) => sum + value ** 2, 0) / samples.length);
  return samples.map((value, index) => {
    const fadeIn = index / countSamples(FADE_IN_SEC);
    const fadeOut = (samples.length - index) / countSamples(FADE_OUT_SEC);
    return value * (targetRms / rms) * Math.min(1, fadeIn, fadeOut);
  });
}

function renderSyllable(token, context) {
  const durationSec = getTargetDurationSec(token);
  const cacheKey = `${token.syllable}${token.tone}:${durationSec}`;
  if (!samplesCache.has(cacheKey)) {
    const samples = stretchSamples(loadRecording(token, context), durationSec, context);
    const targetRms = token.tone === NEUTRAL_TONE ? NEUTRAL_TONE_RMS : FULL_TONE_RMS;
    samplesCache.set(cacheKey, applyEnvelope(samples, targetRms));
  }
  return samplesCache.get(cacheKey);
}

/**
 * Concatenates the recordings of `tokens`. Returns the `samples`, and `intervals`, which are the
 * tokens with their `startSec` and `endSec`.
 */
export function joinSyllables(tokens, context) {
  const { samples, intervals } = concatenateClips(
    tokens.map((token) => ({
      samples: renderSyllable(token, context),
      gapSec: token.isPhraseEnd ? PHRASE_PAUSE_SEC : -SYLLABLE_OVERLAP_SEC,
    })),
  );
  return { samples, intervals: tokens.map((token, index) => ({ ...token, ...intervals[index] })) };
}
