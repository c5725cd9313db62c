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

const START_RETRY_INTERVAL_MS = 30_000;

/** Creates the service that turns location fixes into started or queued narrations. */
export function createAutoPlayController({ adapters: { clock }, stores, playback, visitRecorder }) {
  // Distinguishes a pause during this tour, which blocks automatic starts, from an earlier one.
  let hasPlayedDuringTour = false;
  // The `{ station, requestedAtMs }` of an automatic start that has not become audible. It has no
  // cooldown yet, so a start that the system refuses, as iOS does during a call, is retried.
  let pendingStart = null;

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
    pendingStart = { station, requestedAtMs: clock.getNowMs() };
    playback.playOnArrival(tour, station);
  }

  function isStartPending(station) {
    return (
      pendingStart?.station === station &&
      clock.getNowMs() - pendingStart.requestedAtMs < START_RETRY_INTERVAL_MS
    );
  }

  function handleArrival(tour, station) {
    if (isCooldownActive(getAutoTriggeredAt(tour, station), clock.getNowMs())) return;
    if (isStartPending(station)) return;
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
    pendingStart = null;
    hasPlayedDuringTour = isPlaybackActive(stores.playback.getState());
  }

  function handlePlayerBusy({ activeTour, queuedStation }, { status }) {
    hasPlayedDuringTour = true;
    if (
      status !== 'loading' &&
      pendingStart &&
      isPlayerBusyWith(activeTour, pendingStart.station)
    ) {
      visitRecorder.startCooldown(activeTour.siteId, pendingStart.station.id);
      pendingStart = null;
    }
    // The visitor can start the queued station manually, from its pin or its row.
    if (queuedStation && isPlayerBusyWith(activeTour, queuedStation)) {
      stores.tour.setState({ queuedStation: null });
      visitRecorder.startCooldown(activeTour.siteId, queuedStation.id);
    }
  }

  function handleNarrationEnd(tourState, finishedStation) {
    const { activeTour, queuedStation, latestAccurateFix } = tourState;
    if (finishedStation.id === activeTour.stations.at(-1).id) {
      stores.tour.setState({ finalStationFinishCount: tourState.finalStationFinishCount + 1 });
    }
    if (queuedStation === null) return;
    const isInQueueRange = isWithinQueueRange(queuedStation, latestAccurateFix);
    if (isInQueueRange && isAutoPlayEnabled(tourState)) playQueuedStation();
    else stores.tour.setState({ queuedStation: null });
  }

  stores.playback.subscribe((playbackState, previousState) => {
    const tourState = stores.tour.getState();
    if (tourState.activeTour === null) return;
    const hasJustEnded = playbackState.status === 'ended' && previousState.status !== 'ended';
    if (isPlayerBusy()) handlePlayerBusy(tourState, playbackState);
    else if (hasJustEnded) handleNarrationEnd(tourState, playbackState.station);
    // A closed or failed player leaves nothing to wait for. A station in range triggers again.
    else stores.tour.setState({ queuedStation: null });
  });

  return { resetAutoPlay, handleFixes, playQueuedStation };
}
