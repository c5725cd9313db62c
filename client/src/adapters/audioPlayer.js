import { createAudioPlayer } from 'expo-audio';

export const STATUS_EVENT = 'playbackStatusUpdate';

/** Creates a player that lasts for the whole process and never deactivates the audio session. */
export function createPersistentPlayer(source) {
  // By default iOS deactivates the session after a pause or at the end of a track, and it can
  // refuse to activate it again from the background.
  return createAudioPlayer(source, { keepAudioSessionActive: true });
}

/**
 * Reads the player's state at this instant. A status event is not a substitute: it does not name
 * its track, and it can be delivered after that track has been replaced.
 */
export function readPlayerState(player) {
  const { playing, playbackState, currentTime, duration, playbackRate } = player.currentStatus;
  return {
    // `playing` alone is false between play() and the first audible sample.
    isPlaying: playing || !player.paused,
    isBuffering: playbackState === 'buffering',
    positionSec: currentTime,
    durationSec: duration,
    rate: playbackRate,
  };
}

/** Seeks with zero tolerance. The iOS default is unlimited. */
export function seekExactly(player, positionSec) {
  return player.seekTo(positionSec, 0, 0);
}
