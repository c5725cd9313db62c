import { createEmitter } from '../../../client/src/utils/createEmitter';

const APPROXIMATE_ACCURACY_M = 2000;

/** Creates a location adapter that reports only what `emitLocationFix` and `emitHeading` give it. */
export function createSimulatedLocation({ clock, deviceStore }) {
  const fixEmitter = createEmitter();
  const headingEmitter = createEmitter();
  let areUpdatesStarted = false;
  // Orders fixes within one millisecond, because the app drops a fix with a repeated timestamp.
  let previousFixTime = { nowMs: 0, timestampMs: 0 };

  const getPermission = () => deviceStore.getState().locationPermission;
  const hasPermission = () => ['granted', 'approximate'].includes(getPermission());

  function createTimestampMs() {
    const nowMs = clock.getNowMs();
    const wasClockSetBack = nowMs < previousFixTime.nowMs;
    const timestampMs = wasClockSetBack ? nowMs : Math.max(nowMs, previousFixTime.timestampMs + 1);
    previousFixTime = { nowMs, timestampMs };
    return timestampMs;
  }

  return {
    getAccess: async () => getPermission(),

    /** Stands for a visitor who accepts the system prompt, which appears only once. */
    async requestAccess() {
      if (getPermission() === 'undetermined')
        deviceStore.setState({ locationPermission: 'granted' });
      return getPermission();
    },

    async startUpdates() {
      if (!hasPermission()) {
        throw new Error(`Cannot start updates: locationPermission=${getPermission()}`);
      }
      areUpdatesStarted = true;
    },

    async stopUpdates() {
      areUpdatesStarted = false;
    },

    subscribeToFixes: fixEmitter.subscribe,
    subscribeToHeading: headingEmitter.subscribe,

    emitLocationFix({ lat, lng, accuracyM }) {
      if (!areUpdatesStarted || !hasPermission()) return;
      const reportedAccuracyM =
        getPermission() === 'approximate' ? APPROXIMATE_ACCURACY_M : accuracyM;
      fixEmitter.emit([
        { lat, lng, accuracyM: reportedAccuracyM, timestampMs: createTimestampMs() },
      ]);
    },

    emitHeading(headingDeg) {
      if (hasPermission()) headingEmitter.emit(headingDeg);
    },
  };
}
