export const SAMPLE_RATE_HZ = 24_000;

/** The sox file arguments for mono 32-bit float samples on stdin or stdout. */
export const SOX_RAW_STREAM = ['-t', 'f32', '-r', String(SAMPLE_RATE_HZ), '-c', '1', '-'];

// Keeps the first and last syllables clear of the player's start and stop.
const EDGE_PAUSE_SEC = 0.25;

/** Returns the number of samples in `durationSec`. */
export function countSamples(durationSec) {
  return Math.round(durationSec * SAMPLE_RATE_HZ);
}

function convertToSeconds(sampleCount) {
  return Math.round((sampleCount * 1000) / SAMPLE_RATE_HZ) / 1000;
}

/** Runs sox repeatably with `inputSamples` on stdin and returns its stdout as samples. */
export function runSox(soxArguments, { runProcess }, inputSamples) {
  const { stdout } = runProcess('sox', ['-R', '-V1', ...soxArguments], { input: inputSamples });
  // The copy aligns the bytes to the four-byte boundary that Float32Array requires.
  return new Float32Array(new Uint8Array(stdout).buffer);
}

/** Returns `samples` without the leading and trailing values of at most `threshold` amplitude. */
export function trimSilence(samples, threshold) {
  const isAudible = (value) => Math.abs(value) > threshold;
  return samples.slice(samples.findIndex(isAudible), samples.findLastIndex(isAudible) + 1);
}

/**
 * Concatenates `clips` (`[{ samples, gapSec }]`) between two short silences. `gapSec` separates a
 * clip from the next one; a negative value overlaps them. Returns the `samples`, and `intervals`
 * with each clip's `{ startSec, endSec }`.
 */
export function concatenateClips(clips) {
  const ranges = [];
  let start = countSamples(EDGE_PAUSE_SEC);
  for (const clip of clips) {
    const end = start + clip.samples.length;
    ranges.push({ clip, start, end });
    start = end + countSamples(clip.gapSec);
  }

  const samples = new Float32Array(ranges.at(-1).end + countSamples(EDGE_PAUSE_SEC));
  for (const range of ranges) {
    range.clip.samples.forEach((value, index) => {
      samples[range.start + index] += value;
    });
  }
  const intervals = ranges.map((range) => ({
    startSec: convertToSeconds(range.start),
    endSec: convertToSeconds(range.end),
  }));
  return { samples, intervals };
}
