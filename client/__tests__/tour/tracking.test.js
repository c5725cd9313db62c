import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { deferMethod } from '../../../test/support/deferMethod';
import { flushPromises } from '../../../test/support/flushPromises';
import {
  arriveAtStation,
  finishNarration,
  getStation,
  getTulumTour,
  launchServices,
  launchWithPack,
  launchWithTour,
  playStation,
  SITE_ID,
} from '../../../test/support/launchServices';

afterEach(() => jest.restoreAllMocks());

describe('location tracking', () => {
  it('requests no permission before a tour', async () => {
    const app = await launchWithPack();

    expect(await app.adapters.location.getAccess()).toBe('undetermined');
  });

  it('stops when the tour ends', async () => {
    const app = await launchWithTour();

    await app.services.tour.endTour();

    expect(app.adapters.location.isTracking()).toBe(false);
  });

  it.each([
    ['location', 'requestAccess'],
    ['audio', 'startSession'],
    ['location', 'startUpdates'],
  ])('leaves no task when the tour ends during %s.%s', async (adapterName, methodName) => {
    const app = await launchWithPack();
    const releaseCall = deferMethod(app.adapters[adapterName], methodName);
    app.services.tour.startTour(SITE_ID);
    await flushPromises();

    app.services.tour.endTour();
    releaseCall();
    await flushPromises();

    expect(app.adapters.location.isTracking()).toBe(false);
  });

  it('waits for the audio session', async () => {
    const app = await launchWithPack();
    deferMethod(app.adapters.audio, 'startSession');

    app.services.tour.startTour(SITE_ID);
    await flushPromises();

    expect(app.adapters.location.isTracking()).toBe(false);
  });

  it('stops a task of a previous process at launch', async () => {
    const adapters = createFakeAdapters();
    await adapters.location.startUpdates({});

    await launchServices(adapters);

    expect(adapters.location.isTracking()).toBe(false);
  });

  it('stops a task that delivers fixes with no tour', async () => {
    const app = await launchWithPack();
    await app.adapters.location.startUpdates({});

    await arriveAtStation(app, 'castillo');

    expect(app.adapters.location.isTracking()).toBe(false);
  });

  it.each(['denied', 'services_off'])(
    'starts on return from settings after access=%s',
    async (access) => {
      const app = await launchWithPack();
      app.adapters.location.setAccess(access);
      await app.services.tour.startTour(SITE_ID);

      app.adapters.location.setAccess('granted');
      app.adapters.appState.setForeground(true);
      await flushPromises();

      expect(app.adapters.location.isTracking()).toBe(true);
    },
  );

  it('keeps the auto-play default after a denial', async () => {
    const app = await launchWithPack();
    app.adapters.location.setAccess('denied');

    await app.services.tour.startTour(SITE_ID);

    expect(app.services.stores.settings.getState().autoPlay).toBe(true);
  });

  it('reports a failed start as locationAccess=unavailable', async () => {
    const app = await launchWithPack();
    jest.spyOn(console, 'warn').mockImplementation();
    app.adapters.location.startUpdates = () => Promise.reject(new Error('Service refused'));

    await app.services.tour.startTour(SITE_ID);

    expect(app.services.stores.tour.getState().locationAccess).toBe('unavailable');
  });

  it('names the site in the notification', async () => {
    const app = await launchWithTour();

    expect(app.adapters.location.getUpdateOptions().notificationTitle).toBe(
      'Your Tulum tour is on',
    );
  });

  it('persists no coordinate of a fix', async () => {
    const app = await launchWithTour();

    await arriveAtStation(app, 'castillo');

    const storedText = [...app.adapters.storage.values.values()].join();
    expect(storedText).not.toContain(String(getStation(app, 'castillo').lat));
  });
});

describe('the audio session of a tour', () => {
  it('shows the site on the lock screen before any narration', async () => {
    const app = await launchWithTour();

    expect(app.adapters.audio.getLockScreenMetadata().title).toBe('Tulum');
  });

  it('stays active between narrations', async () => {
    const app = await launchWithTour();
    await arriveAtStation(app, 'castillo');

    await finishNarration(app);

    expect(app.adapters.audio.getLockScreenMetadata()).not.toBeNull();
  });

  it('ends with the tour when nothing is playing', async () => {
    const app = await launchWithTour();

    await app.services.tour.endTour();

    expect(app.adapters.audio.getLockScreenMetadata()).toBeNull();
  });

  it('lets the current narration continue after the tour', async () => {
    const app = await launchWithTour();
    await playStation(app, 'castillo');

    await app.services.tour.endTour();

    expect(app.adapters.audio.getStatus().isPlaying).toBe(true);
  });
});

describe('an update installed during a tour', () => {
  async function launchWithUpdateDuringTour() {
    const app = await launchWithTour();
    app.adapters.host.publishPack(SITE_ID, 'en');
    await app.services.catalogue.refreshCatalogue();
    await app.services.downloads.startDownload(SITE_ID, 'en');
    return app;
  }

  it('leaves the old pack playable', async () => {
    const app = await launchWithUpdateDuringTour();

    await arriveAtStation(app, 'castillo');

    expect(app.services.stores.playback.getState()).toMatchObject({
      status: 'playing',
      tour: { packVersion: 1 },
    });
  });

  it('takes effect when the tour ends', async () => {
    const app = await launchWithUpdateDuringTour();

    await app.services.tour.endTour();

    expect(getTulumTour(app).packVersion).toBe(2);
  });
});
