import { createEmitter } from '../../client/src/utils/createEmitter';

const TRACK_DURATION_SEC = 100;
const STATUS_INTERVAL_SEC = 0.5;

/** Creates an audio adapter that plays the files of `fileSystem` only as far as a test advances. */
export function createFakeAudio(fileSystem) {
  const statusEmitter = createEmitter();
  const status = { title: null, isPlaying: false, positionSec: 0, durationSec: 0 };
  const history = [];
  let lockScreenMetadata = null;
  let playbackRate = 1;

  function updateStatus(changes, event = {}) {
    Object.assign(status, changes);
    statusEmitter.emit({ ...status, didJustFinish: false, error: null, ...event });
  }

  /** Emits the status events of `durationSec` of playback, or fewer if the track ends. */
  function advancePlayback(durationSec) {
    for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += STATUS_INTERVAL_SEC) {
      if (!status.isPlaying) return;
      const positionSec = Math.min(status.positionSec + STATUS_INTERVAL_SEC, status.durationSec);
      const didJustFinish = positionSec === status.durationSec;
      updateStatus({ positionSec, isPlaying: !didJustFinish }, { didJustFinish });
    }
  }

  return {
    async startSession(metadata) {
      lockScreenMetadata = metadata;
    },
    async endSession() {
      lockScreenMetadata = null;
    },
    async loadTrack({ uri, metadata }) {
      lockScreenMetadata = metadata;
      Object.assign(status, { title: metadata.title, isPlaying: false, positionSec: 0 });
      if (!fileSystem.readUri(uri)) throw new Error(`Cannot load uri=${uri}`);
      status.durationSec = TRACK_DURATION_SEC;
    },
    async seekTo(positionSec) {
      status.positionSec = positionSec;
    },
    setRate(rate) {
      playbackRate = rate;
    },
    async play() {
      history.push(status.title);
      updateStatus({ isPlaying: true });
    },
    pause() {
      status.isPlaying = false;
    },
    async playTriggerSound() {
      history.push('triggerSound');
    },
    subscribe: statusEmitter.subscribe,
    getStatus: () => ({ ...status }),

    /** One entry per sound started: a narration's title, or 'triggerSound'. */
    history,
    advancePlayback,
    finishTrack: () => advancePlayback(Infinity),
    /** Imitates a call, unplugged headphones or the lock screen's Pause. */
    pauseExternally: () => updateStatus({ isPlaying: false }),
    resumeExternally: () => updateStatus({ isPlaying: true }),
    failPlayback: () => updateStatus({ isPlaying: false }, { error: 'Decoder error' }),
    getLockScreenMetadata: () => lockScreenMetadata,
    getRate: () => playbackRate,
  };
}
