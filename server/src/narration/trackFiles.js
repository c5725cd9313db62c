import { copyFileSync, existsSync, mkdirSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { assertNoProblems } from '../content/ContentError.js';
import { readAudio } from '../content/readAudio.js';
import { readContentFile } from '../content/readContentFile.js';
import { AudioMetadataSchema } from '../content/schemas.js';
import { NarrationError } from './NarrationError.js';

/** Returns the metadata stored beside the audio of `track`, or null when it has none yet. */
export function readTrackMetadata({ audioPath, audioMetadataPath }) {
  if (!existsSync(audioMetadataPath)) {
    if (!existsSync(audioPath)) return null;
    // This may be a recording that was copied in by hand, so synthesis must not replace it.
    throw new NarrationError(`${audioPath}: has no metadata; import it with --import or delete it`);
  }
  const problems = [];
  const { value } = readContentFile(audioMetadataPath, AudioMetadataSchema, problems);
  assertNoProblems(problems);
  return value;
}

/** Returns the duration of the encoded track at `audioPath`, as the pack builder reads it. */
export function readDurationSec(audioPath) {
  const problems = [];
  const audio = readAudio(audioPath, problems);
  if (!audio) throw new NarrationError(`${audioPath}: ${problems[0].message}`);
  return audio.durationSec;
}

/** Replaces the files of `track` with the audio at `encodedPath` and with `metadata`. */
export function writeTrack({ audioPath, audioMetadataPath }, encodedPath, metadata) {
  const stagedAudioPath = `${audioPath}.tmp`;
  const stagedMetadataPath = `${audioMetadataPath}.tmp`;
  mkdirSync(path.dirname(audioPath), { recursive: true });
  try {
    copyFileSync(encodedPath, stagedAudioPath);
    writeFileSync(stagedMetadataPath, `${JSON.stringify(metadata, null, 2)}\n`);
    // An interruption between the renames must not pair the new audio with the old cues.
    rmSync(audioMetadataPath, { force: true });
    renameSync(stagedAudioPath, audioPath);
    renameSync(stagedMetadataPath, audioMetadataPath);
  } finally {
    rmSync(stagedAudioPath, { force: true });
    rmSync(stagedMetadataPath, { force: true });
  }
}
