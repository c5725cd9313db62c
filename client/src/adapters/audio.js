import { createPersistentPlayer } from './audioPlayer';
import { createAudioSession } from './audioSession';
import { createNarrationPlayer } from './narrationPlayer';
import { createTriggerSoundPlayer } from './triggerSoundPlayer';

/** Creates the audio adapter. Call it once per process: its players are never released. */
export function createAudioAdapter() {
  const player = createPersistentPlayer(null);
  const session = createAudioSession(player);
  const narrationPlayer = createNarrationPlayer(player, session);
  const triggerSoundPlayer = createTriggerSoundPlayer(session);

  return {
    ...narrationPlayer,
    playTriggerSound: triggerSoundPlayer.playTriggerSound,
    startSession: session.start,

    /** Pauses and releases the session. The track stays loaded, and play() starts a new session. */
    async endSession() {
      narrationPlayer.pause();
      await session.end();
    },
  };
}
