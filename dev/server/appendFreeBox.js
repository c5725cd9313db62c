const MP4_FREE_BOX = Buffer.from('\0\0\0\x08free');

/** Returns `mp4Bytes` with an empty "free" box appended, which changes the hash but not the audio. */
export function appendFreeBox(mp4Bytes) {
  return Buffer.concat([mp4Bytes, MP4_FREE_BOX]);
}
