export const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5];
export const SKIP_INTERVAL_SEC = 15;

/** Returns true when the player holds `station` from the same pack. A sample does not count. */
export function isStationInPlayer(playbackState, station) {
  return (
    playbackState.mode !== 'sample' &&
    playbackState.station?.id === station.id &&
    playbackState.station.audioUri === station.audioUri
  );
}

/** Returns true while a narration is playing or about to. */
export function isPlaybackActive({ status }) {
  return status === 'loading' || status === 'playing';
}

/** Returns true while the player holds a narration that has yet to end. */
export function isNarrationUnfinished({ status }) {
  return isPlaybackActive({ status }) || status === 'paused';
}
