import { createFile, MP4BoxBuffer } from 'mp4box';

import { computeMd5 } from './computeMd5.js';
import { readContentBytes } from './readContentFile.js';

/** Returns the duration of the AAC audio in MP4 `bytes`, or null when it is absent or truncated. */
function readDurationSec(bytes) {
  const mp4File = createFile();
  mp4File.appendBuffer(MP4BoxBuffer.fromArrayBuffer(bytes, 0));
  const { audioTracks, duration, timescale } = mp4File.getInfo();
  const track = audioTracks?.find(({ codec }) => codec.startsWith('mp4a'));
  const lastSample = track && mp4File.getTrackSamplesInfo(track.id).at(-1);
  const isComplete = lastSample && lastSample.offset + lastSample.size <= bytes.length;
  return isComplete ? duration / timescale : null;
}

/** Returns `{ sourcePath, sourceHash, md5, sizeBytes, durationSec }`, or null with a problem. */
export function readAudio(file, problems) {
  const bytes = readContentBytes(file, problems);
  if (!bytes) {
    return null;
  }
  const durationSec = readDurationSec(bytes);
  if (!durationSec) {
    problems.push({ file, message: 'expected complete AAC audio in an MP4 container' });
    return null;
  }
  const md5 = computeMd5(bytes);
  return { sourcePath: file, sourceHash: md5, md5, sizeBytes: bytes.length, durationSec };
}
