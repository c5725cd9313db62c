import { isPlaybackActive } from '../../domain/playback';
import {
  findArrivalStation,
  isCooldownActive,
  isFixAccurate,
  isFixFresh,
  isWithinQueueRange,
} from '../../domain/stationTrigger';
import { isAutoPlayEnabled } from '../../domain/tourState';
import { getVisit } from '../../domain/visits';

/** Creates the service that turns location fixes into started or queued narrations. */
export function createAutoPlayController({ adapters: { clock }, stores, playback, visitRecorder }) {
  // Distinguishes a pause during this tour, which blocks automatic starts, from an earlier one.
  let hasPlayedDuringTour = false;

  function isPlayerBusy() {
    const state = stores.playback.getState();
    return isPlaybackActive(state) || (state.status === 'paused' && hasPlayedDuringTour);
  }

  function isPlayerBusyWith(tour, station) {
    const state = stores.playback.getState();
    return isPlayerBusy() && state.tour.siteId === tour.siteId && state.station.id === station.id;
  }

  function getAutoTriggeredAt(tour, station) {
    return getVisit(stores.visits.getState(), tour.siteId, station.id).autoTriggeredAt;
  }

  /** Restarts each cooldown stored in the future, so that a clock set back cannot extend it. */
  function correctFutureCooldowns(tour) {
    const nowMs = clock.getNowMs();
    for (const station of tour.stations) {
      if (getAutoTriggeredAt(tour, station) > nowMs) {
        visitRecorder.startCooldown(tour.siteId, station.id);
      }
    }
  }

  function startStation(tour, station) {
    stores.tour.setState({ queuedStation: null });
    visitRecorder.startCooldown(tour.siteId, station.id);
    playback.playOnArrival(tour, station);
  }

  function handleArrival(tour, station) {
    if (isCooldownActive(getAutoTriggeredAt(tour, station), clock.getNowMs())) return;
    stores.tour.setState({ arrivalStation: station });
    if (isPlayerBusyWith(tour, station)) visitRecorder.startCooldown(tour.siteId, station.id);
    else if (isPlayerBusy()) stores.tour.setState({ queuedStation: station });
    else startStation(tour, station);
  }

  function handleFix(locationFix) {
    const state = stores.tour.getState();
    const { activeTour, latestFix: previousFix } = state;
    if (!isFixFresh({ locationFix, previousFix, nowMs: clock.getNowMs() })) return;
    stores.tour.setState({
      latestFix: locationFix,
      latestAccurateFix: isFixAccurate(locationFix) ? locationFix : state.latestAccurateFix,
    });
    if (!isAutoPlayEnabled(state)) return;
    const station = findArrivalStation({ stations: activeTour.stations, previousFix, locationFix });
    if (station) handleArrival(activeTour, station);
  }

  /** Processes a batch in time order. The first start makes the player busy for the rest. */
  function handleFixes(locationFixes) {
    correctFutureCooldowns(stores.tour.getState().activeTour);
    [...locationFixes]
      .sort((first, second) => first.timestampMs - second.timestampMs)
      .forEach(handleFix);
  }

  /** Starts the queued station at once, interrupting the current narration. */
  function playQueuedStation() {
    const { activeTour, queuedStation } = stores.tour.getState();
    if (queuedStation) startStation(activeTour, queuedStation);
  }

  function resetAutoPlay() {
    hasPlayedDuringTour = isPlaybackActive(stores.playback.getState());
  }

  function handlePlaybackActive({ activeTour, queuedStation }) {
    hasPlayedDuringTour = true;
    // The visitor can start the queued station manually, from its pin or its row.
    if (queuedStation && isPlayerBusyWith(activeTour, queuedStation)) {
      stores.tour.setState({ queuedStation: null });
      visitRecorder.startCooldown(activeTour.siteId, queuedStation.id);
    }
  }

  function handleNarrationEnd(tourState, finishedStation) {
    const { activeTour, queuedStation, latestAccurateFix } = tourState;
    if (finishedStation.id === activeTour.stations.at(-1).id) {
      stores.tour.setState({ hasFinishedFinalStation: true });
    }
    if (queuedStation === null) return;
    const isInQueueRange = isWithinQueueRange(queuedStation, latestAccurateFix);
    if (isInQueueRange && isAutoPlayEnabled(tourState)) playQueuedStation();
    else stores.tour.setState({ queuedStation: null });
  }

  stores.playback.subscribe((playbackState) => {
    const tourState = stores.tour.getState();
    if (tourState.activeTour === null) return;
    if (isPlaybackActive(playbackState)) handlePlaybackActive(tourState);
    else if (playbackState.status === 'ended') handleNarrationEnd(tourState, playbackState.station);
  });

  return { resetAutoPlay, handleFixes, playQueuedStation };
}
