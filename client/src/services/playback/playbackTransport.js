// A seek to the very end would finish the track even while it is paused. durationSec is rounded up,
// so the audio ends between 1 and 2 s after this margin.
const SEEK_END_MARGIN_SEC = 2;

/** Returns `positionSec` limited to the seekable range of `station`. */
export function clampPositionSec(station, positionSec) {
  return Math.max(0, Math.min(positionSec, station.durationSec - SEEK_END_MARGIN_SEC));
}

function getTrackMetadata({ tour, station }) {
  return { title: station.title, artist: tour.siteName, artworkUri: station.photos[0].uri };
}

/**
 * Creates the load, play, pause and seek controls, which keep the audio adapter and the playback
 * store in step. Calls `onFinish` after the store's status has become 'ended'.
 */
export function createPlaybackTransport({ audio, playbackStore, onFinish }) {
  let latestRequestId = 0;
  // False while the adapter's events may describe another track than the store's station.
  let isTrackLoaded = false;

  function reportFailure(reason) {
    console.warn(`Playback failed: audioUri=${playbackStore.getState().station.audioUri}`, reason);
    isTrackLoaded = false;
    playbackStore.setState({ status: 'error' });
  }

  /** Runs asynchronous `steps` in order, until one fails or a later request supersedes this one. */
  async function runPlaybackRequest(steps) {
    latestRequestId += 1;
    const requestId = latestRequestId;
    try {
      for (const runStep of steps) {
        if (requestId !== latestRequestId) return;
        await runStep();
      }
    } catch (error) {
      if (requestId === latestRequestId) reportFailure(error);
    }
  }

  function cancelRequest() {
    latestRequestId += 1;
    audio.pause();
  }

  function playLoadedTrack() {
    isTrackLoaded = true;
    return audio.play();
  }

  /** Repeats the seek when the visitor has moved the position again while it was in progress. */
  async function seekToStorePosition(station) {
    const { positionSec } = playbackStore.getState();
    await audio.seekTo(positionSec);
    const state = playbackStore.getState();
    if (state.station === station && state.positionSec !== positionSec) {
      await seekToStorePosition(station);
    }
  }

  /** Loads a narration, awaits `playCue` if given, then plays from `positionSec`. */
  function startNarration({ tour, station, positionSec, mode, playCue }) {
    isTrackLoaded = false;
    playbackStore.setState({ status: 'loading', tour, station, positionSec, mode });
    return runPlaybackRequest([
      () =>
        audio.loadTrack({ uri: station.audioUri, metadata: getTrackMetadata({ tour, station }) }),
      () => playCue?.(),
      () => seekToStorePosition(station),
      playLoadedTrack,
    ]);
  }

  function resumeNarration() {
    const state = playbackStore.getState();
    return isTrackLoaded && state.status === 'paused'
      ? runPlaybackRequest([playLoadedTrack])
      : startNarration(state);
  }

  function pauseNarration() {
    cancelRequest();
    playbackStore.setState({ status: 'paused' });
  }

  function seekNarration(requestedSec) {
    const { station, status } = playbackStore.getState();
    const positionSec = clampPositionSec(station, requestedSec);
    playbackStore.setState({ positionSec });
    if (isTrackLoaded && status !== 'ended') {
      // After a failure, the next status event restores the true position.
      audio.seekTo(positionSec).catch((error) => console.warn('audio.seekTo failed', error));
    }
  }

  function unloadNarration() {
    isTrackLoaded = false;
    cancelRequest();
    playbackStore.setState(playbackStore.getInitialState());
  }

  /** Starts the audio session, so that a narration can later start with the screen locked. */
  function startTourSession(tour) {
    const tourMetadata = { title: tour.siteName, artist: 'Sacbé', artworkUri: tour.coverUri };
    const state = playbackStore.getState();
    const hasTrack = isTrackLoaded || state.status === 'loading';
    return audio.startSession(hasTrack ? getTrackMetadata(state) : tourMetadata);
  }

  // Calls, headphone loss and lock-screen controls reach the app only through these events.
  audio.subscribe(({ isPlaying, positionSec, didJustFinish, error }) => {
    if (!isTrackLoaded) {
      // The adapter cannot unload a track, so the system can restart one that the store has left.
      if (isPlaying) audio.pause();
      return;
    }
    const { status } = playbackStore.getState();
    if (error) {
      reportFailure(error);
    } else if (didJustFinish) {
      playbackStore.setState({ status: 'ended', positionSec: 0 });
      onFinish();
    } else if (isPlaying) {
      playbackStore.setState({ status: 'playing', positionSec });
    } else if (status === 'playing' || status === 'paused') {
      playbackStore.setState({ status: 'paused', positionSec });
    }
  });

  return {
    startNarration,
    resumeNarration,
    pauseNarration,
    seekNarration,
    unloadNarration,
    startTourSession,
  };
}
