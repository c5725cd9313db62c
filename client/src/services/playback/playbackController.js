import { getPackKey } from '../../domain/packKey';
import { isPlaybackActive, isStationInPlayer } from '../../domain/playback';
import { findStation, getAdjacentStation } from '../../domain/stations';
import { getSavedPositionSec } from '../../domain/visits';
import { getTour } from '../getTour';
import { clampPositionSec, createPlaybackTransport } from './playbackTransport';
import { createProgressRecorder } from './progressRecorder';

const SAMPLE_DURATION_SEC = 6;

/** Creates the service that decides what plays, from where, and what follows it. */
export function createPlaybackController({ adapters, stores, visitRecorder }) {
  const { audio, haptics } = adapters;
  const progressRecorder = createProgressRecorder({ adapters, stores, visitRecorder });
  const transport = createPlaybackTransport({
    audio,
    playbackStore: stores.playback,
    onFinish: continueAfterFinish,
  });

  const isTourActive = () => stores.tour.getState().activeTour !== null;

  /** Plays `station` from its saved position. */
  async function playStation(tour, station) {
    const state = stores.playback.getState();
    if (!isStationInPlayer(state, station)) {
      const positionSec = getSavedPositionSec(stores.visits.getState(), tour, station);
      const mode = state.mode === 'all' && state.tour === tour ? 'all' : 'single';
      await transport.startNarration({ tour, station, positionSec, mode });
    } else if (!isPlaybackActive(state)) {
      await transport.resumeNarration();
    }
  }

  /** Pauses `station` when it is playing, and plays it otherwise. */
  async function toggleStation(tour, station) {
    const state = stores.playback.getState();
    if (isStationInPlayer(state, station) && isPlaybackActive(state)) transport.pauseNarration();
    else await playStation(tour, station);
  }

  /** Moves the position of `station`, whether or not it is in the player. Starts nothing. */
  function seekStation(tour, station, positionSec) {
    if (isStationInPlayer(stores.playback.getState(), station)) {
      transport.seekNarration(positionSec);
      progressRecorder.saveCurrentPosition();
    } else {
      visitRecorder.savePosition(tour, station, clampPositionSec(station, positionSec));
    }
  }

  async function playArrivalCue() {
    haptics.playArrivalCue();
    if (stores.settings.getState().triggerSound) await audio.playTriggerSound();
  }

  /** Plays `station` from 0:00, after the arrival cue. */
  function playOnArrival(tour, station) {
    const playCue = playArrivalCue;
    return transport.startNarration({ tour, station, positionSec: 0, mode: 'single', playCue });
  }

  /** Plays `station` from its saved position, then each later station in order from 0:00. */
  function playAllFrom(tour, station) {
    progressRecorder.saveCurrentPosition();
    const positionSec = getSavedPositionSec(stores.visits.getState(), tour, station);
    return transport.startNarration({ tour, station, positionSec, mode: 'all' });
  }

  /** Plays the trigger sound and the opening of the first narration, recording no visit state. */
  function playSample(tour) {
    const [station] = tour.stations;
    const playCue = audio.playTriggerSound;
    return transport.startNarration({ tour, station, positionSec: 0, mode: 'sample', playCue });
  }

  /** Empties the player. A running tour keeps the audio session for its next arrival. */
  function stopPlayback() {
    const wasSample = stores.playback.getState().mode === 'sample';
    transport.unloadNarration();
    if (wasSample) restoreNarration();
    else visitRecorder.clearUnfinishedNarration();
    if (!isTourActive()) {
      audio.endSession().catch((error) => console.warn('audio.endSession failed', error));
    }
  }

  function stopSample() {
    if (stores.playback.getState().mode === 'sample') stopPlayback();
  }

  /** Lets the current narration finish without continuing to the next station. */
  function endPlayAll() {
    if (stores.playback.getState().mode === 'all') stores.playback.setState({ mode: 'single' });
  }

  function continueAfterFinish() {
    const { status, mode, tour: finishedTour, station } = stores.playback.getState();
    // Auto-play observes the store, so it has already started a queued station if there was one.
    if (status !== 'ended') return;
    // The language or the pack version may have changed during the narration.
    const tour = getTour(stores, finishedTour.siteId);
    const nextStation = mode === 'all' ? getAdjacentStation(tour, station, 1) : null;
    if (nextStation) transport.startNarration({ tour, station: nextStation, positionSec: 0, mode });
    else if (!isTourActive()) stopPlayback();
  }

  /** Puts the unfinished narration in the player, paused, without loading its audio. */
  function restoreNarration() {
    const visitsState = stores.visits.getState();
    if (visitsState.unfinishedNarration === null) return;
    const { siteId, stationId } = visitsState.unfinishedNarration;
    const tour = getTour(stores, siteId);
    const station = tour && findStation(tour, stationId);
    if (station === null) return;
    const positionSec = getSavedPositionSec(visitsState, tour, station);
    stores.playback.setState({ status: 'paused', tour, station, positionSec });
  }

  function setPlaybackRate(playbackRate) {
    stores.settings.setState({ playbackRate });
    audio.setRate(playbackRate);
  }

  function initializePlayback() {
    audio.setRate(stores.settings.getState().playbackRate);
    restoreNarration();
  }

  stores.playback.subscribe(({ positionSec }) => {
    if (positionSec >= SAMPLE_DURATION_SEC) stopSample();
  });

  stores.downloads.subscribe(({ installedPacks }) => {
    const { tour } = stores.playback.getState();
    if (tour && !installedPacks[getPackKey(tour.siteId, tour.lang)]) stopPlayback();
  });

  return {
    initializePlayback,
    startTourSession: transport.startTourSession,
    playStation,
    toggleStation,
    seekStation,
    playOnArrival,
    playAllFrom,
    endPlayAll,
    playSample,
    stopSample,
    stopPlayback,
    setPlaybackRate,
  };
}
