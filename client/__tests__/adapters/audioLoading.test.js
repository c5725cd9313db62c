import { flushPromises } from '../../../test/support/flushPromises';
import {
  CASTLE_TRACK,
  MISSING_TRACK,
  playTrack,
  setUpAudio,
  setUpPlayingAudio,
  TEMPLE_TRACK,
} from './setUpAudio';

describe('loadTrack', () => {
  it('resolves with the track ready', async () => {
    const { audio } = await setUpAudio();

    await audio.loadTrack(CASTLE_TRACK);

    expect(audio.getStatus()).toEqual({
      title: 'Castle',
      isPlaying: false,
      positionSec: 0,
      durationSec: 100,
    });
  });

  it.each([
    ['playing', 10],
    ['finished', 100],
  ])('stays silent after a %s track', async (description, playedSec) => {
    const { audio, device } = await setUpPlayingAudio();
    await device.audio.advancePlayback(playedSec);

    await audio.loadTrack(TEMPLE_TRACK);

    expect(device.audio.getAudibleSources()).toEqual([]);
  });

  it('rejects for a missing file', async () => {
    const { audio } = await setUpAudio();

    await expect(audio.loadTrack(MISSING_TRACK)).rejects.toThrow(`uri=${MISSING_TRACK.uri}`);
  });

  it('recovers from a failed load', async () => {
    const { audio, device } = await setUpAudio();
    await Promise.allSettled([audio.loadTrack(MISSING_TRACK)]);

    await playTrack(audio, CASTLE_TRACK);

    expect(device.audio.getAudibleSources()).toEqual([CASTLE_TRACK.uri]);
  });
});

describe('rapid track changes', () => {
  it('end on the last track', async () => {
    const { audio, device } = await setUpAudio();

    await Promise.all(
      [CASTLE_TRACK, MISSING_TRACK, TEMPLE_TRACK].map((track) => playTrack(audio, track)),
    );

    expect(device.audio.getAudibleSources()).toEqual([TEMPLE_TRACK.uri]);
  });

  it('settle a load that the player never completes', async () => {
    const { audio, device } = await setUpAudio();
    device.audio.loadQueue.suspend();
    const stalledLoad = audio.loadTrack(CASTLE_TRACK);
    await flushPromises();

    audio.loadTrack(TEMPLE_TRACK);

    await expect(stalledLoad).resolves.toBeUndefined();
  });

  it('drop a seek meant for the previous track', async () => {
    const { audio } = await setUpAudio();

    await Promise.all([
      audio.loadTrack(CASTLE_TRACK),
      audio.seekTo(42),
      audio.loadTrack(TEMPLE_TRACK),
    ]);

    expect(audio.getStatus().positionSec).toBe(0);
  });

  it('drop a play meant for the previous track', async () => {
    const { audio, device } = await setUpAudio();
    await audio.loadTrack(CASTLE_TRACK);

    await Promise.all([audio.play(), audio.loadTrack(TEMPLE_TRACK)]);

    expect(device.audio.getAudibleSources()).toEqual([]);
  });
});

describe('late events from the previous track', () => {
  /** Starts loading TEMPLE_TRACK with CASTLE_TRACK's progress, end and error events undelivered. */
  async function setUpLateEvents() {
    const { audio, device, statuses, narrationPlayer } = await setUpPlayingAudio();
    const { eventQueue, loadQueue } = device.audio;
    eventQueue.suspend();
    loadQueue.suspend();
    await device.audio.advancePlayback(100);
    narrationPlayer.failPlayback('Decoder error');
    statuses.length = 0;
    const loadPromise = audio.loadTrack(TEMPLE_TRACK);
    await flushPromises();
    return { eventQueue, loadQueue, loadPromise, statuses };
  }

  it('do not settle the load', async () => {
    const { eventQueue, loadPromise } = await setUpLateEvents();
    const onSettled = jest.fn();
    loadPromise.then(onSettled, onSettled);

    await eventQueue.resume();

    expect(onSettled).not.toHaveBeenCalled();
  });

  it('do not stop the load from completing', async () => {
    const { eventQueue, loadQueue, loadPromise } = await setUpLateEvents();

    await eventQueue.resume();
    await loadQueue.resume();

    await expect(loadPromise).resolves.toBeUndefined();
  });

  it('are not reported during the load', async () => {
    const { eventQueue, statuses } = await setUpLateEvents();

    await eventQueue.resume();

    expect(statuses).toEqual([]);
  });

  it.each([
    ['positionSec', 0],
    ['isPlaying', false],
    ['didJustFinish', false],
    ['error', null],
  ])('do not change %s after the load', async (field, expectedValue) => {
    const { eventQueue, loadQueue, statuses } = await setUpLateEvents();

    await loadQueue.resume();
    await eventQueue.resume();

    expect(new Set(statuses.map((status) => status[field]))).toEqual(new Set([expectedValue]));
  });
});
