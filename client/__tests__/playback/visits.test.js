import {
  arriveAtStation,
  finishNarration,
  getStation,
  getStationVisit,
  getTulumTour,
  launchWithPack,
  launchWithTour,
  playStation,
  relaunchServices,
  SITE_ID,
} from '../../../test/support/launchServices';

async function launchWithCastilloAt(positionSec) {
  const app = await launchWithPack();
  await playStation(app, 'castillo');
  app.adapters.audio.advancePlayback(positionSec);
  return app;
}

function seekCastillo(app, positionSec) {
  app.services.playback.seekStation(getTulumTour(app), getStation(app, 'castillo'), positionSec);
}

describe('the saved position', () => {
  it.each([
    ['a pause', (app) => app.adapters.audio.pauseExternally(), 13],
    ['a seek', (app) => seekCastillo(app, 12), 12],
    ['a track change', (app) => playStation(app, 'cove'), 13],
    ['backgrounding', (app) => app.adapters.appState.setForeground(false), 13],
    ['closing the player', (app) => app.services.playback.stopPlayback(), 13],
    ['the end of the narration', finishNarration, 0],
  ])('is written on %s', async (_description, performAction, expectedSec) => {
    const app = await launchWithCastilloAt(13);

    await performAction(app);

    expect(getStationVisit(await relaunchServices(app), 'castillo').positionSec).toBe(expectedSec);
  });

  it('costs one write per 5 s of playback', async () => {
    const app = await launchWithCastilloAt(0);
    const initialWriteCount = app.adapters.storage.writtenKeys.length;

    app.adapters.audio.advancePlayback(60);

    expect(app.adapters.storage.writtenKeys.length - initialWriteCount).toBe(12);
  });

  it('is resumed by manual play, even at 85%', async () => {
    const app = await launchWithCastilloAt(85);
    await playStation(app, 'cove');

    await playStation(app, 'castillo');

    expect(app.adapters.audio.getStatus().positionSec).toBe(85);
  });

  it('reopens paused after process death', async () => {
    const { services } = await relaunchServices(await launchWithCastilloAt(73));

    expect(services.stores.playback.getState()).toMatchObject({
      status: 'paused',
      station: { id: 'castillo' },
      positionSec: 70,
    });
  });

  it('can be set for a station that is not in the player', async () => {
    const app = await launchWithPack();
    seekCastillo(app, 30);

    await playStation(app, 'castillo');

    expect(app.adapters.audio.getStatus().positionSec).toBe(30);
  });
});

describe('the visited flag', () => {
  it.each([
    [80, false],
    [80.5, true],
  ])('after process death at %d s of 100 is %s', async (positionSec, expectedVisited) => {
    const app = await relaunchServices(await launchWithCastilloAt(positionSec));

    expect(getStationVisit(app, 'castillo').visited).toBe(expectedVisited);
  });

  it('is not set by a seek while paused', async () => {
    const app = await launchWithCastilloAt(10);
    app.adapters.audio.pauseExternally();

    seekCastillo(app, 95);

    expect(getStationVisit(app, 'castillo').visited).toBe(false);
  });

  it('stays cleared by the visitor while playback continues', async () => {
    const app = await launchWithCastilloAt(85);
    app.services.visits.markUnvisited(SITE_ID, 'castillo');

    app.adapters.audio.advancePlayback(5);

    expect(getStationVisit(app, 'castillo').visited).toBe(false);
  });

  it('stays cleared by the visitor after a seek in the ended narration', async () => {
    const app = await launchWithTour();
    await playStation(app, 'castillo');
    await finishNarration(app);
    app.services.visits.markUnvisited(SITE_ID, 'castillo');

    seekCastillo(app, 15);

    expect(getStationVisit(app, 'castillo').visited).toBe(false);
  });

  it('survives deleting the pack', async () => {
    const app = await launchWithCastilloAt(85);

    await app.services.downloads.deleteSite(SITE_ID);

    expect(getStationVisit(app, 'castillo').visited).toBe(true);
  });
});

describe('a second language', () => {
  async function launchInFrenchAfterEnglish() {
    const app = await launchWithCastilloAt(85);
    app.services.settings.updateSettings({ lang: 'fr' });
    await app.services.downloads.startDownload(SITE_ID, 'fr');
    await playStation(app, 'castillo');
    return app;
  }

  it('shares the visited flags', async () => {
    expect(getStationVisit(await launchInFrenchAfterEnglish(), 'castillo').visited).toBe(true);
  });

  it('does not use a position saved for the other audio file', async () => {
    const app = await launchInFrenchAfterEnglish();

    expect(app.adapters.audio.getStatus()).toMatchObject({
      title: 'El Castillo (fr)',
      positionSec: 0,
    });
  });
});

describe('a reset', () => {
  it.each(['resetAllVisits', 'resetSiteVisits'])(
    'through %s clears every field of a visit',
    async (methodName) => {
      const app = await launchWithTour();
      await arriveAtStation(app, 'castillo');
      app.adapters.audio.advancePlayback(87);

      app.services.visits[methodName](SITE_ID);

      expect(getStationVisit(await relaunchServices(app), 'castillo')).toMatchObject({
        visited: false,
        positionSec: 0,
        autoTriggeredAt: null,
      });
    },
  );
});
