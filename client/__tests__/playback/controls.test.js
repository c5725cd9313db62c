import { deferMethod } from '../../../test/support/deferMethod';
import { flushPromises } from '../../../test/support/flushPromises';
import {
  finishNarration,
  getStation,
  getTulumTour,
  launchWithPack,
  playStation,
  relaunchServices,
  SITE_ID,
} from '../../../test/support/launchServices';

const getPlaybackStatus = (app) => app.services.stores.playback.getState().status;

function toggleCastillo(app) {
  return app.services.playback.toggleStation(getTulumTour(app), getStation(app, 'castillo'));
}

describe('manual play', () => {
  it('shows the station on the lock screen outside a tour', async () => {
    const app = await launchWithPack();

    await playStation(app, 'castillo');

    expect(app.adapters.audio.getLockScreenMetadata()).toEqual({
      title: 'El Castillo',
      artist: 'Tulum',
      artworkUri: expect.stringMatching(/castillo-today\.webp$/),
    });
  });

  it('releases the lock screen at the end of a narration outside a tour', async () => {
    const app = await launchWithPack();
    await playStation(app, 'castillo');

    await finishNarration(app);

    expect(app.adapters.audio.getLockScreenMetadata()).toBeNull();
  });

  it('plays only the last of several rapid requests', async () => {
    const app = await launchWithPack();

    await Promise.all(['wall', 'cove', 'castillo'].map((stationId) => playStation(app, stationId)));

    expect(app.adapters.audio.history).toEqual(['El Castillo']);
  });

  it('stays silent when paused while loading', async () => {
    const app = await launchWithPack();

    await Promise.all([toggleCastillo(app), toggleCastillo(app)]);

    expect(app.adapters.audio.history).toEqual([]);
  });

  it('does not let the system start a track that was paused while loading', async () => {
    const app = await launchWithPack();
    await Promise.all([toggleCastillo(app), toggleCastillo(app)]);

    app.adapters.audio.resumeExternally();

    expect(app.adapters.audio.getStatus().isPlaying).toBe(false);
  });

  it('resumes from the paused position', async () => {
    const app = await launchWithPack();
    await toggleCastillo(app);
    app.adapters.audio.advancePlayback(12);
    await toggleCastillo(app);

    await toggleCastillo(app);

    expect(app.adapters.audio.getStatus()).toMatchObject({ isPlaying: true, positionSec: 12 });
  });

  it('follows Play on the lock screen', async () => {
    const app = await launchWithPack();
    await playStation(app, 'castillo');
    app.adapters.audio.pauseExternally();

    app.adapters.audio.resumeExternally();

    expect(getPlaybackStatus(app)).toBe('playing');
  });

  it.each([
    [-15, 0],
    [40, 40],
    [115, 98],
  ])('seeks to requestedSec=%i at positionSec=%i', async (requestedSec, expectedSec) => {
    const app = await launchWithPack();
    await playStation(app, 'castillo');

    app.services.playback.seekStation(getTulumTour(app), getStation(app, 'castillo'), requestedSec);
    await flushPromises();

    expect(app.adapters.audio.getStatus().positionSec).toBe(expectedSec);
  });

  it.each(['loadTrack', 'seekTo', 'play'])(
    'applies a seek made during audio.%s',
    async (methodName) => {
      const app = await launchWithPack();
      const releaseCalls = deferMethod(app.adapters.audio, methodName);
      playStation(app, 'castillo');
      await flushPromises();

      app.services.playback.seekStation(getTulumTour(app), getStation(app, 'castillo'), 40);
      releaseCalls();
      await flushPromises();

      expect(app.adapters.audio.getStatus()).toMatchObject({ isPlaying: true, positionSec: 40 });
    },
  );

  it('applies the saved rate after a relaunch', async () => {
    const app = await launchWithPack();
    app.services.playback.setPlaybackRate(1.25);

    const { adapters } = await relaunchServices(app);

    expect(adapters.audio.getRate()).toBe(1.25);
  });
});

describe('a playback failure', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
  afterEach(() => jest.restoreAllMocks());

  it('is reported when the audio file is missing', async () => {
    const app = await launchWithPack();
    app.adapters.fileSystem.deleteUri(getStation(app, 'castillo').audioUri);

    await playStation(app, 'castillo');

    expect(getPlaybackStatus(app)).toBe('error');
  });

  it('is retried from the same position', async () => {
    const app = await launchWithPack();
    await playStation(app, 'castillo');
    app.adapters.audio.advancePlayback(22);
    app.adapters.audio.failPlayback();

    await playStation(app, 'castillo');

    expect(app.adapters.audio.getStatus()).toMatchObject({ isPlaying: true, positionSec: 22 });
  });
});

describe('deleting the pack that is playing', () => {
  async function launchWithDeletedPack() {
    const app = await launchWithPack();
    await playStation(app, 'castillo');
    await app.services.downloads.deletePack(SITE_ID, 'en');
    return app;
  }

  it('stops its audio', async () => {
    const app = await launchWithDeletedPack();

    expect(app.adapters.audio.getStatus().isPlaying).toBe(false);
  });

  it('prevents the lock screen from restarting it', async () => {
    const app = await launchWithDeletedPack();

    app.adapters.audio.resumeExternally();

    expect(app.adapters.audio.getStatus().isPlaying).toBe(false);
  });
});
