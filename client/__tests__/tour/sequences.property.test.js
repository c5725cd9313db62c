import * as fc from 'fast-check';

import { createFakePackHost } from '../../../test/fakes/fakePackHost';
import { flushPromises } from '../../../test/support/flushPromises';
import {
  arriveAtStation,
  finishNarration,
  getStation,
  getTulumTour,
  launchWithPack,
  playStation,
  relaunchServices,
  SITE_ID,
} from '../../../test/support/launchServices';

const PROPERTY_OPTIONS = { seed: 1518, numRuns: 40 };

const ACTIONS = {
  arriveAtStation,
  playStation,
  finishNarration,
  toggleStation: (app, id) =>
    app.services.playback.toggleStation(getTulumTour(app), getStation(app, id)),
  seekStation: (app, id) =>
    app.services.playback.seekStation(getTulumTour(app), getStation(app, id), 90),
  playAll: (app, id) => app.services.playback.playAllFrom(getTulumTour(app), getStation(app, id)),
  playSample: (app) => app.services.playback.playSample(getTulumTour(app)),
  stopPlayback: (app) => app.services.playback.stopPlayback(),
  advancePlayback: (app) => app.adapters.audio.advancePlayback(20),
  pauseExternally: (app) => app.adapters.audio.pauseExternally(),
  resumeExternally: (app) => app.adapters.audio.resumeExternally(),
  startTour: (app) => app.services.tour.startTour(SITE_ID),
  endTour: (app) => app.services.tour.endTour(),
  playQueuedStation: (app) => app.services.tour.playQueuedStation(),
  selectFrench: (app) => app.services.settings.updateSettings({ lang: 'fr' }),
  resetVisits: (app) => app.services.visits.resetSiteVisits(SITE_ID),
  relaunchProcess: async (app) => Object.assign(app, await relaunchServices(app)),
};

const stepsArbitrary = fc.array(
  fc.record({
    actionName: fc.constantFrom(...Object.keys(ACTIONS)),
    stationId: fc.constantFrom('welcome', 'castillo', 'south-gate'),
  }),
  { minLength: 20, maxLength: 40 },
);

it('keeps the stores in step with the audio and location adapters after any sequence', async () => {
  const host = createFakePackHost({ languageCodes: ['en', 'fr'] });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const app = await launchWithPack({ host });
      await app.services.downloads.startDownload(SITE_ID, 'fr');
      for (const { actionName, stationId } of steps) {
        await ACTIONS[actionName](app, stationId);
        await flushPromises();

        const { status, station } = app.services.stores.playback.getState();
        const { isPlaying, title } = app.adapters.audio.getStatus();
        const { activeTour } = app.services.stores.tour.getState();
        expect(status).not.toBe('loading');
        expect(isPlaying && title).toBe(status === 'playing' && station.title);
        expect(app.adapters.location.isTracking()).toBe(activeTour !== null);
      }
    }),
    PROPERTY_OPTIONS,
  );
});
