import { Platform } from 'react-native';

import { createEmitter } from '../utils/createEmitter';
import { readPlayerState, seekExactly, STATUS_EVENT } from './audioPlayer';

// On iOS, 'medium' selects the time-domain algorithm, which is the one intended for speech.
const PITCH_CORRECTION_QUALITY = Platform.OS === 'ios' ? 'medium' : 'high';
// The native players store the rate as a 32-bit float.
const RATE_TOLERANCE = 0.01;
const END_TOLERANCE_SEC = 0.1;

const UNLOADED_STATE = { isPlaying: false, positionSec: 0, durationSec: 0 };

/** A track's `phase` goes from 'requested' through 'loading' to 'loaded' or 'failed'. */
function createTrack({ uri, metadata }) {
  const track = { uri, metadata, phase: 'requested', hasRetried: false, isFinished: false };
  track.loadPromise = new Promise((resolve, reject) => {
    track.resolveLoad = resolve;
    track.rejectLoad = reject;
  });
  return track;
}

function failLoad(track, error) {
  track.phase = 'failed';
  track.rejectLoad(error);
}

/** Plays one narration track at a time on `player`, driven by native events and by no timer. */
export function createNarrationPlayer(player, session) {
  const statusEmitter = createEmitter();
  let currentTrack = null;
  let requestedRate = 1;
  let isPlayRequested = false;
  // True from player.play() until buffering ends. Android reports that interval as paused.
  let isStarting = false;

  function applyRate() {
    player.setPlaybackRate(requestedRate, PITCH_CORRECTION_QUALITY);
  }

  function handleLoadingEvent(track, event) {
    // event.isLoaded may describe the previous track.
    if (player.isLoaded) {
      track.phase = 'loaded';
      // iOS sets the pitch algorithm per track.
      applyRate();
      track.resolveLoad();
    } else if (event.error && !track.hasRetried) {
      // The error may also belong to the previous track. This track's own error will recur.
      track.hasRetried = true;
      player.replace({ uri: track.uri });
    } else if (event.error) {
      failLoad(track, new Error(`Cannot load uri=${track.uri}: ${event.error}`));
    }
  }

  function handlePlaybackEvent(track, event) {
    const { isPlaying, isBuffering, positionSec, durationSec, rate } = readPlayerState(player);
    if (!isBuffering) isStarting = false;
    // At position 0, the event reports the end of the previous track.
    const isFinished = event.didJustFinish && positionSec > 0;
    const didJustFinish = isFinished && !track.isFinished;
    track.isFinished = isFinished;

    // Android keeps its play flag after the end, so a later seek would resume playback.
    if (didJustFinish) player.pause();
    // iOS resumes at rate 1 after an interruption.
    if (isPlaying && Math.abs(rate - requestedRate) > RATE_TOLERANCE) applyRate();

    const error = player.isLoaded ? null : (event.error ?? null);
    statusEmitter.emit({
      isPlaying: (isPlaying || isStarting) && !isFinished && !error,
      positionSec,
      durationSec,
      didJustFinish,
      error,
    });
  }

  player.addListener(STATUS_EVENT, (event) => {
    if (currentTrack?.phase === 'loading') {
      handleLoadingEvent(currentTrack, event);
    } else if (currentTrack?.phase === 'loaded') {
      handlePlaybackEvent(currentTrack, event);
    }
  });

  function pause() {
    isPlayRequested = false;
    isStarting = false;
    player.pause();
  }

  async function startLoading(track) {
    await session.start(track.metadata);
    if (track !== currentTrack) return;
    track.phase = 'loading';
    player.replace({ uri: track.uri });
  }

  /** Resolves when the track has loaded or a later call supersedes it. Rejects on a load error. */
  async function loadTrack({ uri, metadata }) {
    // replace() would otherwise resume playback, before the caller has set the position.
    pause();
    currentTrack?.resolveLoad();
    const track = createTrack({ uri, metadata });
    currentTrack = track;
    startLoading(track).catch((error) => failLoad(track, error));
    await track.loadPromise;
  }

  async function waitForTrack() {
    const track = currentTrack;
    if (!track) throw new Error('No track is loaded: call loadTrack first');
    await track.loadPromise;
    return track;
  }

  async function seekTo(positionSec) {
    // iOS may never complete a seek on a track that has not loaded.
    const track = await waitForTrack();
    if (track === currentTrack) await seekExactly(player, positionSec);
  }

  /** Rejects if the system refuses. A pause or a track change in the meantime cancels it. */
  async function play() {
    isPlayRequested = true;
    const track = await waitForTrack();
    const getIsCancelled = () => !isPlayRequested || track !== currentTrack;
    if (getIsCancelled()) return;

    const { positionSec, durationSec } = readPlayerState(player);
    const isAtEnd = durationSec > 0 && durationSec - positionSec < END_TOLERANCE_SEC;
    if (isAtEnd) await seekExactly(player, 0);
    if (getIsCancelled()) return;

    await session.start(track.metadata);
    await session.startPlayback(() => {
      if (getIsCancelled()) return;
      // In the mixable mode, an iOS interruption halves the volume and may not restore it.
      player.volume = 1;
      player.play();
      isStarting = true;
    });
  }

  function setRate(rate) {
    requestedRate = rate;
    applyRate();
  }

  function getStatus() {
    const { isPlaying, positionSec, durationSec } =
      currentTrack?.phase === 'loaded' ? readPlayerState(player) : UNLOADED_STATE;
    return { title: currentTrack?.metadata.title ?? null, isPlaying, positionSec, durationSec };
  }

  return { loadTrack, seekTo, setRate, play, pause, subscribe: statusEmitter.subscribe, getStatus };
}
