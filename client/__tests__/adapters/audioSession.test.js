import { Platform } from 'react-native';

import {
  CASTLE_TRACK,
  playTrack,
  setUpAudio,
  setUpPlayingAudio,
  TEMPLE_TRACK,
  TOUR_METADATA,
} from './setUpAudio';

afterEach(() => jest.restoreAllMocks());

describe('startSession', () => {
  it('sets every field of the audio mode', async () => {
    const { audio, device } = await setUpAudio();

    await audio.startSession(TOUR_METADATA);

    expect(device.audio.state.mode).toEqual({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
  });

  it('shows the metadata on the lock screen before any narration', async () => {
    const { audio, device } = await setUpAudio();

    await audio.startSession(TOUR_METADATA);

    expect(device.audio.state.lockScreen.metadata).toEqual({
      title: 'Tour',
      artist: 'Tulum',
      artworkUrl: 'file:///documents/Tour.jpg',
    });
  });

  it('enables the seek controls', async () => {
    const { audio, device } = await setUpAudio();

    await audio.startSession(TOUR_METADATA);

    expect(device.audio.state.lockScreen.options).toEqual({
      showSeekBackward: true,
      showSeekForward: true,
      isLiveStream: false,
    });
  });

  it('lets the first narration start on a locked screen', async () => {
    const { audio, device } = await setUpAudio();
    await audio.startSession(TOUR_METADATA);
    await device.appState.setState('background');

    await playTrack(audio, CASTLE_TRACK);

    expect(device.audio.getAudibleSources()).toEqual([CASTLE_TRACK.uri]);
  });

  it('supersedes an unfinished endSession', async () => {
    const { audio, device } = await setUpPlayingAudio();

    await Promise.all([audio.endSession(), audio.startSession(TOUR_METADATA)]);

    expect(device.audio.getIsSessionHeld()).toBe(true);
  });
});

describe('a session started by loadTrack', () => {
  it('continues when the screen locks', async () => {
    const { device } = await setUpPlayingAudio();

    await device.appState.setState('background');

    expect(device.audio.getAudibleSources()).toEqual([CASTLE_TRACK.uri]);
  });

  it('shows the title of each track', async () => {
    const { audio, device } = await setUpPlayingAudio();

    await audio.loadTrack(TEMPLE_TRACK);

    expect(device.audio.state.lockScreen.metadata.title).toBe('Temple');
  });

  it('is held after a pause', async () => {
    const { audio, device } = await setUpPlayingAudio();

    audio.pause();

    expect(device.audio.getIsSessionHeld()).toBe(true);
  });

  it('is held after the track ends', async () => {
    const { device } = await setUpPlayingAudio();

    await device.audio.advancePlayback(100);

    expect(device.audio.getIsSessionHeld()).toBe(true);
  });
});

describe('endSession', () => {
  it('stops the narration', async () => {
    const { audio, device } = await setUpPlayingAudio();

    await audio.endSession();

    expect(device.audio.getAudibleSources()).toEqual([]);
  });

  it('supersedes an unfinished startSession', async () => {
    const { audio, device } = await setUpAudio();

    await Promise.all([audio.startSession(TOUR_METADATA), audio.endSession()]);

    expect(device.audio.getIsSessionHeld()).toBe(false);
  });

  it('supersedes an unfinished play', async () => {
    const { audio, device } = await setUpAudio();

    await Promise.all([audio.loadTrack(CASTLE_TRACK), audio.play(), audio.endSession()]);

    expect(device.audio.getIsSessionHeld()).toBe(false);
  });

  it('resolves when no session was started', async () => {
    const { audio } = await setUpAudio();

    await expect(audio.endSession()).resolves.toBeUndefined();
  });

  it('leaves audio enabled', async () => {
    const { audio, device } = await setUpPlayingAudio();

    await audio.endSession();

    expect(device.audio.state.isAudioEnabled).toBe(true);
  });

  it('lets play start a new session', async () => {
    const { audio, device } = await setUpPlayingAudio();
    await audio.endSession();

    await audio.play();

    expect(device.audio.getIsSessionHeld()).toBe(true);
  });

  it('leaves the headphone button working in the next session', async () => {
    const { audio, device } = await setUpPlayingAudio();
    await audio.endSession();
    await playTrack(audio, TEMPLE_TRACK);

    await device.audio.pressHeadphoneButton();

    expect(audio.getStatus().isPlaying).toBe(false);
  });
});

if (Platform.OS === 'ios') {
  describe('when iOS refuses a session change', () => {
    async function setUpLostSession() {
      const { audio, device } = await setUpAudio();
      await audio.startSession(TOUR_METADATA);
      await device.appState.setState('background');
      device.audio.state.isSessionActive = false;
      return { audio, device };
    }

    it('plays after losing the session in the background', async () => {
      const { audio, device } = await setUpLostSession();

      await playTrack(audio, CASTLE_TRACK);

      expect(device.audio.getAudibleSources()).toEqual([CASTLE_TRACK.uri]);
    });

    it('restores the exclusive mode in the foreground', async () => {
      const { audio, device } = await setUpLostSession();
      await playTrack(audio, CASTLE_TRACK);

      await device.appState.setState('active');

      expect(device.audio.state.mode.interruptionMode).toBe('doNotMix');
    });

    it('starts a mixable session from the background', async () => {
      const { audio, device } = await setUpAudio();
      await device.appState.setState('background');

      await audio.startSession(TOUR_METADATA);

      expect(device.audio.state.mode.interruptionMode).toBe('duckOthers');
    });

    it('rejects play when the mixable mode is refused too', async () => {
      const { audio, device } = await setUpPlayingAudio();
      await device.audio.startPhoneCall();

      await expect(audio.play()).rejects.toThrow('Session activation failed');
    });

    it('plays after a call during which the track was loaded', async () => {
      const { audio, device } = await setUpAudio();
      jest.spyOn(console, 'warn').mockImplementation();
      await device.audio.startPhoneCall();
      await audio.loadTrack(CASTLE_TRACK);
      await device.audio.endPhoneCall();

      await audio.play();

      expect(device.audio.getAudibleSources()).toEqual([CASTLE_TRACK.uri]);
    });

    it('resolves endSession when deactivation fails', async () => {
      const { audio, device } = await setUpPlayingAudio();
      jest.spyOn(console, 'warn').mockImplementation();
      device.modules['expo-audio'].setIsAudioActiveAsync.mockRejectedValue(new Error('Busy'));

      await expect(audio.endSession()).resolves.toBeUndefined();
    });
  });
}
