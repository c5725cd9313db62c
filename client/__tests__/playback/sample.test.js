import { getTulumTour, launchWithPack, playStation } from '../../../test/support/launchServices';

async function playSample(app) {
  await app.services.playback.playSample(getTulumTour(app));
  app.adapters.audio.finishTrack();
}

describe('the readiness sample', () => {
  it('plays the trigger sound before the first narration', async () => {
    const app = await launchWithPack();

    await playSample(app);

    expect(app.adapters.audio.history).toEqual(['triggerSound', 'Welcome to the City of Dawn']);
  });

  it('stops after 6 s', async () => {
    const app = await launchWithPack();

    await playSample(app);

    expect(app.adapters.audio.getStatus()).toMatchObject({ isPlaying: false, positionSec: 6 });
  });

  it('leaves the visit state unchanged', async () => {
    const app = await launchWithPack();
    const expectedState = app.services.stores.visits.getState();

    await playSample(app);

    expect(app.services.stores.visits.getState()).toBe(expectedState);
  });

  it('returns the interrupted narration to the player, paused', async () => {
    const app = await launchWithPack();
    await playStation(app, 'welcome');
    app.adapters.audio.advancePlayback(42);

    await playSample(app);

    expect(app.services.stores.playback.getState()).toMatchObject({
      status: 'paused',
      positionSec: 42,
    });
  });
});
