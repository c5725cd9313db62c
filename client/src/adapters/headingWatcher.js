import * as Location from 'expo-location';
import pLimit from 'p-limit';

import { normalizeAngleDeg } from '../utils/bearing';
import { createEmitter } from '../utils/createEmitter';

const UNKNOWN_HEADING = -1;

function getHeadingDeg({ trueHeading, magHeading }) {
  const headingDeg = trueHeading === UNKNOWN_HEADING ? magHeading : trueHeading;
  // Android's trueHeading is negative near north where the declination is westerly.
  return normalizeAngleDeg(headingDeg);
}

/** Shares one native compass subscription between listeners, because Android holds only one. */
export function createHeadingWatcher() {
  const headingEmitter = createEmitter();
  const runSerially = pLimit(1);
  let subscription = null;

  function emitHeading(heading) {
    headingEmitter.emit(getHeadingDeg(heading));
  }

  async function updateSubscription() {
    if (headingEmitter.getListenerCount() === 0) {
      subscription?.remove();
      subscription = null;
      return;
    }
    // Without permission iOS rejects, and Android resolves but never reports a heading.
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (granted && !subscription) subscription = await Location.watchHeadingAsync(emitHeading);
  }

  /** Starts or stops the compass to match the current listeners and permission. */
  function syncSubscription() {
    runSerially(updateSubscription).catch((error) => console.warn('Heading watch failed', error));
  }

  function subscribeToHeading(listener) {
    const unsubscribe = headingEmitter.subscribe(listener);
    syncSubscription();
    return () => {
      unsubscribe();
      syncSubscription();
    };
  }

  return { subscribeToHeading, syncSubscription };
}
