import { isNarrationUnfinished } from '../../domain/playback';
import { getTour } from '../getTour';
import { createAutoPlayController } from './autoPlayController';
import { createLocationTracker } from './locationTracker';

/** Creates the service that starts and ends a tour. It needs no mounted screen and no timer. */
export function createTourController({ adapters, stores, downloads, playback, visitRecorder }) {
  const autoPlay = createAutoPlayController({ adapters, stores, playback, visitRecorder });
  const locationTracker = createLocationTracker({
    adapters,
    stores,
    playback,
    onFixes: autoPlay.handleFixes,
  });

  /** Starts the tour of an installed site. The store changes before the first `await`. */
  async function startTour(siteId) {
    if (stores.tour.getState().activeTour !== null) return;
    const tour = getTour(stores, siteId);
    playback.stopSample();
    playback.endPlayAll();
    autoPlay.resetAutoPlay();
    stores.tour.setState({
      activeTour: tour,
      isAutoPlaySelected: stores.settings.getState().autoPlay,
      wasOnlineAtStart: stores.device.getState().isOnline,
    });
    visitRecorder.setUnfinishedTour(siteId);
    await Promise.all([locationTracker.requestTracking(), downloads.verifyPack(siteId, tour.lang)]);
  }

  /** Ends the tour and its location updates. An unfinished narration stays in the player. */
  async function endTour() {
    if (stores.tour.getState().activeTour === null) return;
    stores.tour.setState(stores.tour.getInitialState());
    visitRecorder.clearUnfinishedTour();
    if (!isNarrationUnfinished(stores.playback.getState())) playback.stopPlayback();
    await locationTracker.synchronizeTracking();
  }

  /** Switches auto-play for this tour. The default in the settings store is unchanged. */
  function toggleAutoPlay() {
    stores.tour.setState(({ isAutoPlaySelected }) => ({
      isAutoPlaySelected: !isAutoPlaySelected,
      queuedStation: null,
    }));
  }

  return {
    startTour,
    endTour,
    toggleAutoPlay,
    playQueuedStation: autoPlay.playQueuedStation,
    requestTracking: locationTracker.requestTracking,
    synchronizeTracking: locationTracker.synchronizeTracking,
  };
}
