import triggerSoundAsset from '../../assets/sounds/trigger.wav';
import { createPersistentPlayer, readPlayerState, seekExactly, STATUS_EVENT } from './audioPlayer';

function waitUntilStopped(player) {
  function getIsStopped() {
    const { isPlaying, isBuffering } = readPlayerState(player);
    return !isPlaying && !isBuffering;
  }

  // An ignored play() emits no event to wait for.
  if (getIsStopped()) return Promise.resolve();

  return new Promise((resolve) => {
    const subscription = player.addListener(STATUS_EVENT, (event) => {
      if (event.didJustFinish || event.error || getIsStopped()) {
        subscription.remove();
        resolve();
      }
    });
  });
}

/** Creates the trigger sound's own player, which leaves the narration and lock screen as they are. */
export function createTriggerSoundPlayer(session) {
  const player = createPersistentPlayer(triggerSoundAsset);

  /** Resolves when the sound ends, fails or is interrupted. Narration waits for this promise. */
  async function playTriggerSound() {
    try {
      // A player that has not loaded may never complete a seek or emit another event.
      const { isLoaded, duration } = player.currentStatus;
      if (!isLoaded || duration === 0) return;

      // Android keeps its play flag after the end, so the seek alone would start the sound.
      player.pause();
      await seekExactly(player, 0);
      player.volume = 1;
      await session.startPlayback(() => player.play());
      await waitUntilStopped(player);
    } catch (error) {
      console.warn('Trigger sound failed', error);
    }
  }

  return { playTriggerSound };
}
