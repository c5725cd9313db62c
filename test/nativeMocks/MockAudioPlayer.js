import { Platform } from 'react-native';

const IS_IOS = Platform.OS === 'ios';
const INEXACT_SEEK_STEP_SEC = 5;

/** Models expo-audio's AudioPlayer.swift and AudioPlayer.kt. `system` is from audioMock.js. */
export class MockAudioPlayer {
  source = null;
  playbackState = 'idle';
  playWhenReady = false;
  currentTime = 0;
  duration = 0;
  volume = 1;
  playbackRate = 1;
  pitchCorrectionQuality = null;
  listeners = new Set();

  constructor(system, source, { keepAudioSessionActive = false }) {
    this.system = system;
    this.keepAudioSessionActive = keepAudioSessionActive;
    if (source) this.replace(source);
  }

  get playing() {
    return this.playWhenReady && this.playbackState === 'ready';
  }

  get paused() {
    return IS_IOS ? !this.playWhenReady : !this.playing;
  }

  get isLoaded() {
    return this.playbackState === 'ready' || (IS_IOS && this.playbackState === 'ended');
  }

  get currentStatus() {
    const { playing, playbackState, currentTime, duration, playbackRate } = this;
    const isLoaded = ['ready', 'ended'].includes(playbackState);
    const status = { isLoaded, playing, playbackState, currentTime, duration, playbackRate };
    return { ...status, didJustFinish: false, error: null };
  }

  addListener(eventName, listener) {
    if (eventName === 'playbackStatusUpdate') this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  // playWhenReady is left as it is, so a replaced track resumes by itself.
  replace(source) {
    if (!source) throw new Error('replace: source must not be null');
    Object.assign(this, { source, currentTime: 0, duration: 0 });
    this.startBuffering();
    if (IS_IOS) this.pitchCorrectionQuality = null;
    else this.emitStatus();
  }

  play() {
    if (IS_IOS) this.system.activateSession();
    if (this.system.state.isAudioEnabled) this.setPlayWhenReady(true);
  }

  pause() {
    this.setPlayWhenReady(false);
    this.releaseSession();
  }

  async seekTo(positionSec, toleranceBeforeMs, toleranceAfterMs) {
    // AVPlayer does not complete a seek on an item that never becomes ready.
    if (IS_IOS && !this.isLoaded) await new Promise(() => {});
    const isExact = !IS_IOS || (toleranceBeforeMs === 0 && toleranceAfterMs === 0);
    this.currentTime = isExact ? positionSec : positionSec - (positionSec % INEXACT_SEEK_STEP_SEC);
    if (IS_IOS) this.playbackState = 'ready';
    else this.startBuffering();
    this.emitStatus();
  }

  setPlaybackRate(rate, pitchCorrectionQuality) {
    this.playbackRate = Math.fround(rate);
    this.pitchCorrectionQuality = pitchCorrectionQuality;
  }

  setActiveForLockScreen(isActive, metadata, options) {
    if (isActive) this.system.activateLockScreen({ player: this, metadata, options });
    else this.system.state.lockScreen = null;
  }

  updateLockScreenMetadata(metadata) {
    const { lockScreen } = this.system.state;
    if (lockScreen?.player === this) lockScreen.metadata = metadata;
  }

  // The methods below are the native side. They are not part of expo-audio's interface.

  emitStatus(overrides) {
    const event = { ...this.currentStatus, ...overrides };
    this.system.eventQueue.enqueue(() =>
      [...this.listeners].forEach((listener) => listener(event)),
    );
  }

  setPlayWhenReady(playWhenReady) {
    const wasPlaying = this.playing;
    this.playWhenReady = playWhenReady;
    if (this.playing !== wasPlaying) this.emitStatus();
  }

  releaseSession() {
    if (IS_IOS && !this.keepAudioSessionActive) this.system.state.isSessionActive = false;
  }

  startBuffering() {
    const loadToken = Symbol('load');
    Object.assign(this, { loadToken, playbackState: 'buffering' });
    this.system.loadQueue.enqueue(() => {
      if (this.loadToken === loadToken) this.completeLoad();
    });
  }

  completeLoad() {
    const durationSec = this.system.getDurationSec(this.source);
    if (durationSec === null) {
      this.failPlayback('Source error');
      return;
    }
    this.duration = durationSec;
    this.playbackState = 'ready';
    this.emitStatus();
  }

  failPlayback(error) {
    this.playbackState = 'idle';
    this.emitStatus({ error });
  }

  advancePosition(elapsedSec) {
    this.currentTime = Math.min(this.currentTime + elapsedSec * this.playbackRate, this.duration);
    const didJustFinish = this.currentTime === this.duration;
    if (didJustFinish) {
      this.playbackState = 'ended';
      // ExoPlayer keeps playWhenReady after the end.
      if (IS_IOS) this.playWhenReady = false;
      this.releaseSession();
    }
    this.emitStatus({ didJustFinish });
  }
}
