import { createEmitter } from '../../client/src/utils/createEmitter';

const FIX_INTERVAL_MS = 2000;

/** Creates a location adapter. Access is undetermined until requested, and is then granted. */
export function createFakeLocation(clock) {
  const fixEmitter = createEmitter();
  const headingEmitter = createEmitter();
  let access = 'undetermined';
  let updateOptions = null;

  return {
    getAccess: async () => access,
    async requestAccess() {
      if (access === 'undetermined') access = 'granted';
      return access;
    },
    async startUpdates(options) {
      updateOptions = options;
    },
    async stopUpdates() {
      updateOptions = null;
    },
    subscribeToFixes: fixEmitter.subscribe,
    subscribeToHeading: headingEmitter.subscribe,

    setAccess(nextAccess) {
      access = nextAccess;
    },
    isTracking: () => updateOptions !== null,
    getUpdateOptions: () => updateOptions,
    /** Advances the clock by one fix interval, then delivers one fix if updates are running. */
    emitFix({ lat, lng, accuracyM = 10 }) {
      clock.advanceTime(FIX_INTERVAL_MS);
      if (updateOptions) fixEmitter.emit([{ lat, lng, accuracyM, timestampMs: clock.getNowMs() }]);
    },
    /** Delivers complete fixes as they are, even when updates are stopped. */
    emitBatch: fixEmitter.emit,
    emitHeading: headingEmitter.emit,
    getHeadingListenerCount: headingEmitter.getListenerCount,
  };
}
