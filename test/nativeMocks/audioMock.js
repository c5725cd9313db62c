import { AppState, Platform } from 'react-native';

import { flushPromises } from '../support/flushPromises';
import { MockAudioPlayer } from './MockAudioPlayer';
import { createTaskQueue } from './taskQueue';

const STATUS_INTERVAL_SEC = 0.5;
const TRACK_DURATION_SEC = 100;
const BUNDLED_SOUND_DURATION_SEC = 1;
const DEFAULT_MODE = {
  playsInSilentMode: false,
  shouldPlayInBackground: false,
  interruptionMode: 'mixWithOthers',
};

const getIsInBackground = () => AppState.currentState === 'background';

/**
 * Mocks expo-audio. Where a system may refuse something in the background, the mock always does.
 * A `{ uri }` source loads only if `hasFile(uri)`, and lasts `TRACK_DURATION_SEC`.
 */
export function createAudioMock({ hasFile }) {
  const players = [];
  const state = {
    mode: DEFAULT_MODE,
    lockScreen: null,
    // iOS only
    isSessionActive: false,
    isCallActive: false,
    // Android only
    isAudioEnabled: true,
  };
  const loadQueue = createTaskQueue();
  const eventQueue = createTaskQueue();
  let remoteHandlerCount = 0;
  let interruptedPlayers = [];

  function activateSession() {
    if (state.isSessionActive) return;
    const isExclusive = state.mode.interruptionMode === 'doNotMix';
    if (state.isCallActive || (isExclusive && getIsInBackground())) {
      throw new Error('Session activation failed');
    }
    state.isSessionActive = true;
  }

  function activateLockScreen(lockScreen) {
    state.lockScreen = { ...lockScreen, hasForegroundService: !getIsInBackground() };
    // MediaController.swift adds handlers on every activation and never removes them.
    remoteHandlerCount = Platform.OS === 'ios' ? remoteHandlerCount + 1 : 1;
  }

  function getDurationSec({ uri }) {
    if (!uri) return BUNDLED_SOUND_DURATION_SEC;
    return hasFile(uri) ? TRACK_DURATION_SEC : null;
  }

  const getPlayingPlayers = () => players.filter((player) => player.playing);

  function getIsOutputAllowed() {
    if (!getIsInBackground()) return true;
    const hasService = Platform.OS === 'ios' || state.lockScreen?.hasForegroundService;
    return state.mode.shouldPlayInBackground && hasService;
  }

  const system = {
    state,
    loadQueue,
    eventQueue,
    activateSession,
    activateLockScreen,
    getDurationSec,
  };

  const expoAudio = {
    createAudioPlayer(source, options) {
      players.push(new MockAudioPlayer(system, source, options));
      return players.at(-1);
    },

    async setAudioModeAsync(mode) {
      state.mode = { ...DEFAULT_MODE, ...mode };
    },

    setIsAudioActiveAsync: jest.fn(async (isActive) => {
      if (!isActive) players.forEach((player) => player.setPlayWhenReady(false));
      if (Platform.OS === 'android') state.isAudioEnabled = isActive;
      else if (isActive) activateSession();
      else state.isSessionActive = false;
    }),
  };

  const controls = {
    state,
    players,
    loadQueue,
    eventQueue,

    /** Returns whether the app holds the iOS audio session or Android's media service. */
    getIsSessionHeld: () =>
      Platform.OS === 'ios' ? state.isSessionActive : Boolean(state.lockScreen),

    /** Returns what can be heard: a file's URI, or 'bundled' for the trigger sound. */
    getAudibleSources() {
      if (!getIsOutputAllowed()) return [];
      return getPlayingPlayers().map((player) => player.source.uri ?? 'bundled');
    },

    /** Plays for `durationSec`, with native status events. Moves neither timers nor Date.now(). */
    async advancePlayback(durationSec) {
      await flushPromises();
      for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += STATUS_INTERVAL_SEC) {
        getPlayingPlayers().forEach((player) => player.advancePosition(STATUS_INTERVAL_SEC));
        await flushPromises();
      }
    },

    async pressHeadphoneButton() {
      const { player } = state.lockScreen;
      for (let index = 0; index < remoteHandlerCount; index += 1) {
        player.setPlayWhenReady(!player.playing);
      }
      await flushPromises();
    },

    async startPhoneCall() {
      Object.assign(state, { isCallActive: true, isSessionActive: false });
      interruptedPlayers = getPlayingPlayers();
      interruptedPlayers.forEach((player) => player.setPlayWhenReady(false));
      await flushPromises();
    },

    async endPhoneCall() {
      Object.assign(state, { isCallActive: false, isSessionActive: true });
      for (const player of interruptedPlayers) {
        // iOS resumes with AVPlayer.play(), which sets the rate to 1.
        if (Platform.OS === 'ios') player.playbackRate = 1;
        player.setPlayWhenReady(true);
      }
      await flushPromises();
    },
  };

  return { controls, modules: { 'expo-audio': expoAudio } };
}
