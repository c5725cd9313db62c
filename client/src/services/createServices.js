import { createStores, hydrateStores } from '../stores/createStores';
import { createPackServices } from './downloads/createPackServices';
import { createFeedbackService } from './feedbackService';
import { createPlaybackController } from './playback/playbackController';
import { createTourController } from './tour/tourController';
import { createVisitRecorder } from './visitRecorder';

/**
 * Builds the whole app except its screens on top of `adapters`, and starts loading stored state.
 * Screens read `stores` and call the services; `ready` resolves once they may.
 */
export function createServices(adapters) {
  const stores = createStores(adapters.storage);
  const packServices = createPackServices({ adapters, stores });
  const { catalogue, downloads } = packServices;
  const visitRecorder = createVisitRecorder({ adapters, stores });
  const playback = createPlaybackController({ adapters, stores, visitRecorder });
  const tour = createTourController({ adapters, stores, downloads, playback, visitRecorder });

  async function initializeServices() {
    // Stops a location task left by a previous process.
    tour.synchronizeTracking();
    await hydrateStores(stores);
    await packServices.initializePacks();
    playback.initializePlayback();
  }

  // Playback stops before a reset, or it would save its position again.
  function resetAllVisits() {
    playback.stopPlayback();
    visitRecorder.resetAllVisits();
  }

  function resetSiteVisits(siteId) {
    playback.stopSample();
    playback.stopPlayback();
    visitRecorder.resetSiteVisits(siteId);
  }

  return {
    ready: initializeServices(),
    stores,
    catalogue,
    downloads,
    playback,
    tour,
    feedback: createFeedbackService({ adapters, stores }),
    settings: { updateSettings: (changes) => stores.settings.setState(changes) },
    visits: {
      markVisited: visitRecorder.markVisited,
      markUnvisited: visitRecorder.markUnvisited,
      clearUnfinishedTour: visitRecorder.clearUnfinishedTour,
      resetAllVisits,
      resetSiteVisits,
    },
    device: {
      ...adapters.systemSettings,
      getLocationAccess: adapters.location.getAccess,
      requestLocationAccess: adapters.location.requestAccess,
      subscribeToHeading: adapters.location.subscribeToHeading,
      subscribeToAppState: adapters.appState.subscribe,
    },
    config: adapters.config,
    BaseMap: adapters.BaseMap,
  };
}
