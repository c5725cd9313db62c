import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { hashNarration } from '../content/narrationText.js';
import { encodeTrack } from './encodeTrack.js';
import { NarrationError } from './NarrationError.js';
import { parseCues } from './parseCues.js';
import { readDurationSec, writeTrack } from './trackFiles.js';

const RECORDING_EXTENSIONS = ['.wav', '.mp3', '.m4a'];

/**
 * Replaces the audio of `track` with the recording at `recordingPath`. `credit` names the speaker;
 * `cuesPath` is an optional WebVTT file.
 */
export function importRecording(track, { recordingPath, cuesPath, credit }, context) {
  if (!RECORDING_EXTENSIONS.includes(path.extname(recordingPath).toLowerCase())) {
    throw new NarrationError(`${recordingPath}: expected a WAV, MP3 or M4A file`);
  }
  for (const inputPath of [recordingPath, cuesPath]) {
    if (inputPath && !existsSync(inputPath)) throw new NarrationError(`${inputPath}: not found`);
  }

  const encodedPath = encodeTrack(recordingPath, context);
  const durationSec = readDurationSec(encodedPath);
  writeTrack(track, encodedPath, {
    origin: 'recording',
    narrationHash: hashNarration(track.narration),
    credit,
    cues: cuesPath ? parseCues(readFileSync(cuesPath, 'utf8'), { cuesPath, durationSec }) : [],
  });
}
