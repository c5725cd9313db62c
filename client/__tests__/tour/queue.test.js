import { flushPromises } from '../../../test/support/flushPromises';
import {
  arriveAtStation,
  emitTwoFixes,
  finishNarration,
  getStation,
  getStationVisit,
  launchWithPack,
  launchWithTour,
  playStation,
  relaunchServices,
  SITE_ID,
} from '../../../test/support/launchServices';
import { computeDestination } from '../../src/utils/bearing';

const QUEUED_TITLE = 'The Wall and Watchtower';

const getQueuedStationId = (app) => app.services.stores.tour.getState().queuedStation?.id ?? null;

/** El Castillo is playing and the wall is queued. */
async function launchWithQueuedStation() {
  const app = await launchWithTour();
  await arriveAtStation(app, 'castillo');
  await arriveAtStation(app, 'wall');
  return app;
}

function moveFromWall(app, distanceM) {
  return emitTwoFixes(
    app,
    computeDestination(getStation(app, 'wall'), { distanceM, bearingDeg: 0 }),
  );
}

describe('a queued station', () => {
  it('plays when the current narration ends', async () => {
    const app = await launchWithQueuedStation();

    await finishNarration(app);

    expect(app.adapters.audio.getStatus()).toMatchObject({ title: QUEUED_TITLE, isPlaying: true });
  });

  it('interrupts the current narration on Play now', async () => {
    const app = await launchWithQueuedStation();

    app.services.tour.playQueuedStation();
    await flushPromises();

    expect(app.adapters.audio.getStatus()).toMatchObject({ title: QUEUED_TITLE, isPlaying: true });
  });

  it('is replaced by a newer arrival', async () => {
    const app = await launchWithQueuedStation();

    await arriveAtStation(app, 'cove');

    expect(getQueuedStationId(app)).toBe('cove');
  });

  it('can trigger again after it was replaced', async () => {
    const app = await launchWithQueuedStation();
    await arriveAtStation(app, 'cove');

    await arriveAtStation(app, 'wall');

    expect(getQueuedStationId(app)).toBe('wall');
  });

  it.each([
    [39, true],
    [41, false],
  ])(
    'with a 30 m radius and the visitor %i m away gives isPlaying=%s',
    async (distanceM, isPlaying) => {
      const app = await launchWithQueuedStation();
      await moveFromWall(app, distanceM);

      await finishNarration(app);

      expect(app.adapters.audio.getStatus().isPlaying).toBe(isPlaying);
    },
  );

  it('stays unvisited when it is dropped', async () => {
    const app = await launchWithQueuedStation();
    await moveFromWall(app, 80);

    await finishNarration(app);

    expect(getStationVisit(app, 'wall').visited).toBe(false);
  });

  it('triggers on return after it was dropped', async () => {
    const app = await launchWithQueuedStation();
    await moveFromWall(app, 80);
    await finishNarration(app);

    await arriveAtStation(app, 'wall');

    expect(app.adapters.audio.getStatus()).toMatchObject({ title: QUEUED_TITLE, isPlaying: true });
  });

  it('is not dropped by an inaccurate fix', async () => {
    const app = await launchWithQueuedStation();
    await emitTwoFixes(app, { ...getStation(app, 'cove'), accuracyM: 200 });

    await finishNarration(app);

    expect(app.adapters.audio.getStatus()).toMatchObject({ title: QUEUED_TITLE, isPlaying: true });
  });

  it('is cleared when the visitor closes the player', async () => {
    const app = await launchWithQueuedStation();

    app.services.playback.stopPlayback();

    expect(getQueuedStationId(app)).toBeNull();
  });

  it('is cleared when auto-play is switched off', async () => {
    const app = await launchWithQueuedStation();

    app.services.tour.toggleAutoPlay();

    expect(getQueuedStationId(app)).toBeNull();
  });

  it('does not repeat after the visitor has played it manually', async () => {
    const app = await launchWithQueuedStation();
    await playStation(app, 'wall');
    await finishNarration(app);

    await arriveAtStation(app, 'wall');

    expect(app.adapters.audio.getStatus().isPlaying).toBe(false);
  });
});

describe('arrival at the station that is playing', () => {
  async function launchAtPlayingStation() {
    const app = await launchWithTour();
    await playStation(app, 'castillo');
    await arriveAtStation(app, 'castillo');
    return app;
  }

  it('queues nothing', async () => {
    expect(getQueuedStationId(await launchAtPlayingStation())).toBeNull();
  });

  it('does not replay it after it ends', async () => {
    const app = await launchAtPlayingStation();
    await finishNarration(app);

    await arriveAtStation(app, 'castillo');

    expect(app.adapters.audio.history).toEqual(['El Castillo']);
  });
});

describe('arrival after a call has paused the narration', () => {
  async function launchWithArrivalDuringCall() {
    const app = await launchWithTour();
    await playStation(app, 'castillo');
    app.adapters.audio.advancePlayback(42);
    app.adapters.audio.pauseExternally();
    await arriveAtStation(app, 'wall');
    return app;
  }

  it('makes no sound', async () => {
    const app = await launchWithArrivalDuringCall();

    expect(app.adapters.audio.history).toEqual(['El Castillo']);
  });

  it('keeps the position', async () => {
    const app = await launchWithArrivalDuringCall();

    expect(app.adapters.audio.getStatus()).toMatchObject({ isPlaying: false, positionSec: 42 });
  });

  it('queues the station', async () => {
    expect(getQueuedStationId(await launchWithArrivalDuringCall())).toBe('wall');
  });
});

describe('a pause from before the tour', () => {
  async function launchWithPausedNarration() {
    const app = await launchWithPack();
    await playStation(app, 'castillo');
    app.adapters.audio.advancePlayback(42);
    app.adapters.audio.pauseExternally();
    return app;
  }

  it.each(['wall', 'castillo'])('does not block an arrival at %s', async (stationId) => {
    const app = await launchWithPausedNarration();
    await app.services.tour.startTour(SITE_ID);

    await arriveAtStation(app, stationId);

    expect(app.adapters.audio.getStatus()).toMatchObject({ isPlaying: true, positionSec: 0 });
  });

  it('does not block an arrival after it is restored at launch', async () => {
    const app = await relaunchServices(await launchWithPausedNarration());
    await app.services.tour.startTour(SITE_ID);

    await arriveAtStation(app, 'wall');

    expect(app.adapters.audio.getStatus()).toMatchObject({ title: QUEUED_TITLE, isPlaying: true });
  });
});
