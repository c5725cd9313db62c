import { computeJsonSha256 } from './computeJsonSha256.js';

/**
 * Splits `narration` (one sentence a line, an empty line between paragraphs) into
 * `[{ text, isParagraphEnd }]`. The last sentence always ends a paragraph.
 */
export function splitNarration(narration) {
  const lines = narration.split(/\r\n?|\n/).map((line) => line.trim());
  return lines
    .map((text, index) => ({ text, isParagraphEnd: !lines[index + 1] }))
    .filter((sentence) => sentence.text !== '');
}

/** Returns the SHA-256 of the sentences in `narration`, ignoring line endings and edge whitespace. */
export function hashNarration(narration) {
  return computeJsonSha256(splitNarration(narration));
}
