import {
  arriveAtStation,
  finishNarration,
  getStation,
  getTulumTour,
  launchWithPack,
  launchWithTour,
  SITE_ID,
} from '../../../test/support/launchServices';

function playAll(app) {
  return app.services.playback.playAllFrom(getTulumTour(app), getStation(app, 'welcome'));
}

describe('Play all', () => {
  it('plays every station once, in order', async () => {
    const app = await launchWithPack();
    const expectedTitles = getTulumTour(app).stations.map((station) => station.title);

    await playAll(app);
    while (app.adapters.audio.getStatus().isPlaying) await finishNarration(app);

    expect(app.adapters.audio.history).toEqual(expectedTitles);
  });

  it('resumes its first station from the saved position', async () => {
    const app = await launchWithPack();
    await playAll(app);
    app.adapters.audio.advancePlayback(62);
    app.services.playback.stopPlayback();

    await playAll(app);

    expect(app.adapters.audio.getStatus().positionSec).toBe(62);
  });

  it('continues in a language installed meanwhile', async () => {
    const app = await launchWithPack();
    await playAll(app);
    app.services.settings.updateSettings({ lang: 'fr' });
    await app.services.downloads.startDownload(SITE_ID, 'fr');

    await finishNarration(app);

    expect(app.adapters.audio.getStatus().title).toBe('The Wall and Watchtower (fr)');
  });

  it('requests no location permission', async () => {
    const app = await launchWithPack();

    await playAll(app);

    expect(await app.adapters.location.getAccess()).toBe('undetermined');
  });

  it('is superseded by a queued arrival', async () => {
    const app = await launchWithTour();
    await playAll(app);
    await arriveAtStation(app, 'castillo');

    await finishNarration(app);

    expect(app.adapters.audio.getStatus().title).toBe('El Castillo');
  });

  it('does not continue into a tour that starts later', async () => {
    const app = await launchWithPack();
    await playAll(app);
    await app.services.tour.startTour(SITE_ID);

    await finishNarration(app);

    expect(app.adapters.audio.getStatus().isPlaying).toBe(false);
  });
});
