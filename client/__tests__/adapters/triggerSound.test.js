import { installNativeMocks } from '../../../test/nativeMocks/installNativeMocks';
import { flushPromises } from '../../../test/support/flushPromises';
import { setUpAudio, TOUR_METADATA } from './setUpAudio';

async function startSoundOnLockedScreen() {
  const context = await setUpAudio();
  await context.audio.startSession(TOUR_METADATA);
  await context.device.appState.setState('background');
  const onResolved = jest.fn();
  context.audio.playTriggerSound().then(onResolved);
  await flushPromises();
  return { ...context, onResolved };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

describe('playTriggerSound', () => {
  it('is audible on a locked screen', async () => {
    const { device } = await startSoundOnLockedScreen();

    expect(device.audio.getAudibleSources()).toEqual(['bundled']);
  });

  it('leaves the lock screen to the narration player', async () => {
    const { device, narrationPlayer } = await startSoundOnLockedScreen();

    expect(device.audio.state.lockScreen.player).toBe(narrationPlayer);
  });

  it('is pending while the sound plays', async () => {
    const { device, onResolved } = await startSoundOnLockedScreen();

    await device.audio.advancePlayback(0.5);

    expect(onResolved).not.toHaveBeenCalled();
  });

  it.each([
    ['ends', ({ device }) => device.audio.advancePlayback(1)],
    ['is interrupted', ({ device }) => device.audio.startPhoneCall()],
    ['fails', ({ triggerSoundPlayer }) => triggerSoundPlayer.failPlayback('Decoder error')],
  ])('resolves when the sound %s', async (description, stopSound) => {
    const context = await startSoundOnLockedScreen();

    await stopSound(context);
    await flushPromises();

    expect(context.onResolved).toHaveBeenCalled();
  });

  it('keeps the session for the narration that follows', async () => {
    const { device } = await startSoundOnLockedScreen();

    await device.audio.advancePlayback(1);

    expect(device.audio.getIsSessionHeld()).toBe(true);
  });

  it('is audible a second time', async () => {
    const { audio, device } = await startSoundOnLockedScreen();
    await device.audio.advancePlayback(1);

    audio.playTriggerSound();
    await flushPromises();

    expect(device.audio.getAudibleSources()).toEqual(['bundled']);
  });

  it('resolves when the sound has not loaded', async () => {
    const device = installNativeMocks();
    device.audio.loadQueue.suspend();
    const { audio } = device.createAdapters();

    await expect(audio.playTriggerSound()).resolves.toBeUndefined();
  });

  it('resolves when play is ignored', async () => {
    const { audio, device } = await setUpAudio();
    device.audio.state.isAudioEnabled = false;

    await expect(audio.playTriggerSound()).resolves.toBeUndefined();
  });

  it('resolves when play throws', async () => {
    const { audio, triggerSoundPlayer } = await setUpAudio();
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(triggerSoundPlayer, 'play').mockImplementation(() => {
      throw new Error('Session activation failed');
    });

    await expect(audio.playTriggerSound()).resolves.toBeUndefined();
  });
});
