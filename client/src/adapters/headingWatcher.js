import * as Location from 'expo-location';
import pLimit from 'p-limit';

const UNKNOWN_HEADING = -1;

function getHeadingDeg({ trueHeading, magHeading }) {
  const headingDeg = trueHeading === UNKNOWN_HEADING ? magHeading : trueHeading;
  // Android's trueHeading is negative near north where the declination is westerly.
  return (headingDeg + 360) % 360;
}

/** Shares one native compass subscription between listeners, because Android holds only one. */
export function createHeadingWatcher() {
  const listeners = new Set();
  const runSerially = pLimit(1);
  let subscription = null;

  function emitHeading(heading) {
    listeners.forEach((listener) => listener(getHeadingDeg(heading)));
  }

  async function updateSubscription() {
    if (listeners.size === 0) {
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

  function subscribe(listener) {
    listeners.add(listener);
    syncSubscription();
    return () => {
      listeners.delete(listener);
      syncSubscription();
    };
  }

  return { subscribe, syncSubscription };
}
