import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';

// Lock-screen controls require the exclusive mode.
const EXCLUSIVE_MODE = 'doNotMix';
const MIXABLE_MODE = 'duckOthers';

const LOCK_SCREEN_OPTIONS = {
  showSeekBackward: true,
  showSeekForward: true,
  // iOS otherwise treats a track of still unknown duration as live, and hides the seek bar.
  isLiveStream: false,
};

/**
 * Owns the system audio session and the lock-screen controls of `player`. Operations run one at a
 * time in call order, so the last of several overlapping start and end calls decides the state.
 */
export function createAudioSession(player) {
  const runSerially = pLimit(1);
  let isStarted = false;
  let interruptionMode = null;
  let lockScreenMetadata = null;

  async function setInterruptionMode(mode) {
    // An omitted field is reset to its default.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: mode,
    });
    interruptionMode = mode;
  }

  // In the background, iOS can refuse to activate an exclusive session but accept a mixable one.
  async function activateWithFallback(activate) {
    try {
      await activate();
    } catch {
      await setInterruptionMode(MIXABLE_MODE);
      await activate();
    }
  }

  async function restoreExclusiveMode() {
    if (interruptionMode === MIXABLE_MODE) await setInterruptionMode(EXCLUSIVE_MODE);
  }

  function showOnLockScreen(metadata) {
    if (metadata === lockScreenMetadata) return;
    const { title, artist, artworkUri: artworkUrl } = metadata;
    if (lockScreenMetadata) {
      player.updateLockScreenMetadata({ title, artist, artworkUrl });
    } else {
      // On Android this starts the foreground service that permits playback in the background.
      player.setActiveForLockScreen(true, { title, artist, artworkUrl }, LOCK_SCREEN_OPTIONS);
    }
    lockScreenMetadata = metadata;
  }

  async function startSession(metadata) {
    if (!isStarted) {
      await setInterruptionMode(EXCLUSIVE_MODE);
      // A refusal, as during a phone call, is not final: every play() activates the session again.
      await activateWithFallback(() => setIsAudioActiveAsync(true)).catch((error) => {
        console.warn('Audio session activation failed', error);
      });
      isStarted = true;
    }
    showOnLockScreen(metadata);
  }

  async function endSession() {
    if (!isStarted) return;
    isStarted = false;
    if (Platform.OS === 'ios') {
      // The controls stay registered. Clearing leaves their handlers in place, so after a second
      // registration the headphone button would toggle twice and a skip would jump 20 s.
      // Deactivation throws while output is still draining, which the caller cannot act on.
      await setIsAudioActiveAsync(false).catch((error) => {
        console.warn('Audio session deactivation failed', error);
      });
    } else {
      // Android releases audio focus on pause, and deactivation would turn play() into a no-op.
      player.setActiveForLockScreen(false);
      lockScreenMetadata = null;
    }
  }

  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    runSerially(restoreExclusiveMode).catch((error) => {
      console.warn(`Restoring interruptionMode=${EXCLUSIVE_MODE} failed`, error);
    });
  });

  return {
    start: (metadata) => runSerially(startSession, metadata),
    end: () => runSerially(endSession),
    /** Calls `play`, and once more in the mixable mode if the system refuses. */
    startPlayback: (play) => runSerially(activateWithFallback, play),
  };
}
