import { Platform } from 'react-native';

import { flushPromises } from '../../../test/support/flushPromises';
import { CASTLE_TRACK, playTrack, setUpAudio, setUpPlayingAudio, TEMPLE_TRACK } from './setUpAudio';

describe('play', () => {
  it('rejects without a track', async () => {
    const { audio } = await setUpAudio();

    await expect(audio.play()).rejects.toThrow('No track is loaded');
  });

  it('is cancelled by an immediate pause', async () => {
    const { audio, device } = await setUpAudio();
    await audio.loadTrack(CASTLE_TRACK);

    await Promise.all([audio.play(), audio.pause()]);

    expect(device.audio.getAudibleSources()).toEqual([]);
  });

  it('replays a finished track from the start', async () => {
    const { audio, device } = await setUpPlayingAudio();
    await device.audio.advancePlayback(100);

    await audio.play();

    expect(audio.getStatus()).toMatchObject({ isPlaying: true, positionSec: 0 });
  });

  it('restores a volume that an interruption halved', async () => {
    const { audio, narrationPlayer } = await setUpAudio();
    narrationPlayer.volume = 0.5;

    await playTrack(audio, CASTLE_TRACK);

    expect(narrationPlayer.volume).toBe(1);
  });
});

describe('seekTo', () => {
  it('seeks to the exact position', async () => {
    const { audio } = await setUpPlayingAudio();

    await audio.seekTo(42.5);

    expect(audio.getStatus().positionSec).toBe(42.5);
  });

  it('waits for a loading track', async () => {
    const { audio } = await setUpAudio();

    await Promise.all([audio.loadTrack(CASTLE_TRACK), audio.seekTo(42)]);

    expect(audio.getStatus().positionSec).toBe(42);
  });

  it('does not resume a finished track', async () => {
    const { audio, device } = await setUpPlayingAudio();
    await device.audio.advancePlayback(100);

    await audio.seekTo(0);

    expect(device.audio.getAudibleSources()).toEqual([]);
  });
});

describe('setRate', () => {
  it('applies to the next track', async () => {
    const { audio, device } = await setUpPlayingAudio();
    audio.setRate(1.5);

    await playTrack(audio, TEMPLE_TRACK);
    await device.audio.advancePlayback(10);

    expect(audio.getStatus().positionSec).toBe(15);
  });

  it('corrects the pitch of the next track', async () => {
    const { audio, narrationPlayer } = await setUpPlayingAudio();
    audio.setRate(1.5);

    await audio.loadTrack(TEMPLE_TRACK);

    const expectedQuality = Platform.select({ ios: 'medium', android: 'high' });
    expect(narrationPlayer.pitchCorrectionQuality).toBe(expectedQuality);
  });

  it('survives a phone call', async () => {
    const { audio, device, narrationPlayer } = await setUpPlayingAudio();
    audio.setRate(1.25);

    await device.audio.startPhoneCall();
    await device.audio.endPhoneCall();

    expect(narrationPlayer.playbackRate).toBe(1.25);
  });
});

describe('subscribe', () => {
  afterEach(() => jest.useRealTimers());

  it('reports progress on a locked screen with timers frozen', async () => {
    jest.useFakeTimers();
    const { device, statuses } = await setUpPlayingAudio();
    await device.appState.setState('background');

    await device.audio.advancePlayback(5);

    expect(statuses.at(-1)).toEqual({
      isPlaying: true,
      positionSec: 5,
      durationSec: 100,
      didJustFinish: false,
      error: null,
    });
  });

  it.each(['startPhoneCall', 'pressHeadphoneButton'])(
    'reports the pause from %s',
    async (action) => {
      const { device, statuses } = await setUpPlayingAudio();

      await device.audio[action]();

      expect(statuses.at(-1).isPlaying).toBe(false);
    },
  );

  it('reports no pause while a started track buffers', async () => {
    const { audio, device, statuses } = await setUpAudio();
    await audio.loadTrack(CASTLE_TRACK);
    device.audio.loadQueue.suspend();
    device.audio.eventQueue.suspend();

    await audio.seekTo(42);
    await audio.play();
    await device.audio.eventQueue.resume();

    expect(statuses.at(-1).isPlaying).toBe(true);
  });

  it('reports the end once when the player repeats it', async () => {
    const { device, statuses, narrationPlayer } = await setUpPlayingAudio();
    await device.audio.advancePlayback(100);

    narrationPlayer.emitStatus({ didJustFinish: true });
    await flushPromises();

    expect(statuses.filter((status) => status.didJustFinish)).toHaveLength(1);
  });

  it('reports the end of a replay', async () => {
    const { audio, device, statuses } = await setUpPlayingAudio();
    await device.audio.advancePlayback(100);

    await audio.play();
    await device.audio.advancePlayback(100);

    expect(statuses.filter((status) => status.didJustFinish)).toHaveLength(2);
  });

  it('reports an error during playback', async () => {
    const { statuses, narrationPlayer } = await setUpPlayingAudio();

    narrationPlayer.failPlayback('Decoder error');
    await flushPromises();

    expect(statuses.at(-1)).toMatchObject({ isPlaying: false, error: 'Decoder error' });
  });

  it('stops after unsubscribing', async () => {
    const { audio, device } = await setUpPlayingAudio();
    const listener = jest.fn();
    const unsubscribe = audio.subscribe(listener);

    unsubscribe();
    await device.audio.advancePlayback(1);

    expect(listener).not.toHaveBeenCalled();
  });
});
