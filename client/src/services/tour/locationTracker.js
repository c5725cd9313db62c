import pLimit from 'p-limit';

import { isTrackingRequired } from '../../domain/tourState';
import { createTranslator } from '../../i18n/createTranslator';

/**
 * Creates the service that runs location updates exactly while the tour store requires them,
 * and passes each batch of fixes to `onFixes`.
 */
export function createLocationTracker({
  adapters: { location, appState },
  stores,
  playback,
  onFixes,
}) {
  // A stop that overtook a pending start would leave the native task registered.
  const runSerially = pLimit(1);

  async function startUpdates(tour) {
    // The session must start in the foreground. If it is refused, the first narration retries.
    await playback
      .startTourSession(tour)
      .catch((error) => console.warn('audio.startSession failed', error));
    const t = createTranslator(stores.settings.getState().lang);
    await location.startUpdates({
      notificationTitle: t('notification.title', { site: tour.siteName }),
      notificationBody: t('notification.body'),
    });
  }

  /** Starts or stops location updates to match the tour store. */
  function synchronizeTracking() {
    return runSerially(async () => {
      const state = stores.tour.getState();
      try {
        if (isTrackingRequired(state)) await startUpdates(state.activeTour);
        else await location.stopUpdates();
      } catch (error) {
        reportFailure(error);
      }
    });
  }

  function setLocationAccess(locationAccess) {
    if (stores.tour.getState().activeTour === null) return;
    stores.tour.setState({ locationAccess });
    if (!isTrackingRequired(stores.tour.getState())) stores.tour.setState({ latestFix: null });
  }

  function reportFailure(error) {
    console.warn('Location request failed', error);
    setLocationAccess('unavailable');
  }

  async function applyAccess(accessPromise) {
    try {
      const access = await accessPromise;
      // During a tour, 'undetermined' means that a one-time permission has expired.
      setLocationAccess(access === 'undetermined' ? 'denied' : access);
    } catch (error) {
      reportFailure(error);
    }
    await synchronizeTracking();
  }

  location.subscribeToFixes((locationFixes) => {
    // The operating system can deliver fixes to a task left by a previous process.
    if (stores.tour.getState().activeTour === null) synchronizeTracking();
    else onFixes(locationFixes);
  });

  // The visitor may return from the system settings with a different permission.
  appState.subscribe((isForeground) => {
    const hasReadAccess = stores.tour.getState().locationAccess !== 'pending';
    if (isForeground && hasReadAccess) applyAccess(location.getAccess());
  });

  return { requestTracking: () => applyAccess(location.requestAccess()), synchronizeTracking };
}
