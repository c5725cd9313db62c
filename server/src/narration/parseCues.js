import webvtt from 'webvtt-parser';

import { NarrationError } from './NarrationError.js';

// The parser's default table omits the semicolons, which then remain in the text.
const ENTITIES = {
  '&amp;': '&',
  '&lt;': '<',
  '&gt;': '>',
  '&quot;': '"',
  '&apos;': "'",
  '&nbsp;': '\u00a0',
};
// Subtitle editors often let the last cue outlast the audio slightly.
const MAX_OVERRUN_SEC = 1;

function extractText(node) {
  return node.type === 'text' ? node.value : (node.children ?? []).map(extractText).join('');
}

/**
 * Returns `[{ startSec, endSec, text }]` from WebVTT `source`, without markup. Throws when the
 * source is invalid or a cue lies beyond `durationSec`; `cuesPath` names the file in the message.
 */
export function parseCues(source, { cuesPath, durationSec }) {
  const { cues, errors } = new webvtt.WebVTTParser(ENTITIES).parse(source);
  const problems = [
    ...errors.map(({ line, message }) => `line ${line}: ${message}`),
    ...cues
      .filter((cue) => cue.startTime >= durationSec || cue.endTime > durationSec + MAX_OVERRUN_SEC)
      .map((cue) => `cue ${cue.startTime}-${cue.endTime} s exceeds durationSec=${durationSec}`),
  ];
  if (cues.length === 0) problems.push('expected at least one cue');
  if (problems.length > 0) {
    throw new NarrationError(problems.map((problem) => `${cuesPath}: ${problem}`).join('\n'));
  }

  return cues
    .map((cue) => ({
      startSec: cue.startTime,
      endSec: Math.min(cue.endTime, durationSec),
      text: extractText(cue.tree).replaceAll('\n', ' ').trim(),
    }))
    .filter((cue) => cue.text !== '');
}
