import { getSavedPositionSec, getVisit, isPastVisitedThreshold } from '../../domain/visits';

const SAVE_INTERVAL_SEC = 5;

const isRecordable = ({ station, mode }) => station !== null && mode !== 'sample';

const isPlayingPastThreshold = ({ status, station, positionSec }) =>
  status === 'playing' && isPastVisitedThreshold(station, positionSec);

/**
 * Creates the observer that turns playback into saved positions and visited flags.
 * Playback events drive it, because Android suspends JavaScript timers while the screen is locked.
 */
export function createProgressRecorder({ adapters: { appState }, stores, visitRecorder }) {
  function getUnsavedDurationSec({ tour, station, positionSec }) {
    return Math.abs(positionSec - getSavedPositionSec(stores.visits.getState(), tour, station));
  }

  function saveChangedPosition(playbackState) {
    if (isRecordable(playbackState) && getUnsavedDurationSec(playbackState) > 0) {
      visitRecorder.savePlayback(playbackState);
    }
  }

  function markVisitedOnce({ tour, station }) {
    if (!getVisit(stores.visits.getState(), tour.siteId, station.id).visited) {
      visitRecorder.markVisited(tour.siteId, station.id);
    }
  }

  function recordProgress(playbackState, previousState) {
    const { status } = playbackState;
    if (status === 'playing') {
      // Only the crossing marks the station, so that the visitor can undo the mark.
      if (isPlayingPastThreshold(playbackState) && !isPlayingPastThreshold(previousState)) {
        markVisitedOnce(playbackState);
      }
      if (getUnsavedDurationSec(playbackState) >= SAVE_INTERVAL_SEC) {
        visitRecorder.savePlayback(playbackState);
      }
    } else if (status === 'ended' && previousState.status !== 'ended') {
      markVisitedOnce(playbackState);
      visitRecorder.savePlayback(playbackState);
    } else if (status === 'paused') {
      saveChangedPosition(playbackState);
    }
  }

  const saveCurrentPosition = () => saveChangedPosition(stores.playback.getState());

  stores.playback.subscribe((state, previousState) => {
    const hasTrackChanged = state.station !== previousState.station || !isRecordable(state);
    if (hasTrackChanged) saveChangedPosition(previousState);
    if (isRecordable(state)) recordProgress(state, previousState);
  });

  appState.subscribe((isForeground) => {
    if (!isForeground) saveCurrentPosition();
  });

  return { saveCurrentPosition };
}
