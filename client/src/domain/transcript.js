// After a seek to a cue, the player can report a position slightly before its startSec.
const SEEK_TOLERANCE_SEC = 0.1;

/** Returns the index of the latest cue that has started at `positionSec`, or 0 before the first. */
export function findCueIndex(cues, positionSec) {
  const cueIndex = cues.findLastIndex((cue) => cue.startSec <= positionSec + SEEK_TOLERANCE_SEC);
  return Math.max(0, cueIndex);
}
