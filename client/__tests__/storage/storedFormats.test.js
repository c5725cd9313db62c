import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import {
  getStationVisit,
  getTulumTour,
  launchServices,
  launchWithPack,
  relaunchServices,
  SITE_ID,
} from '../../../test/support/launchServices';

// What release 1.0.0 writes. Every later release must load these values without loss.
const VERSION_1_STATES = {
  settings: {
    lang: 'pl',
    autoPlay: false,
    triggerSound: false,
    playbackRate: 1.25,
    baseMapConsent: true,
  },
  visits: {
    visitsBySite: {
      tulum: {
        castillo: {
          visited: true,
          positionSec: 85.5,
          audioId: 'a1',
          lastPlayedAt: 1_800_000_000_000,
          autoTriggeredAt: 1_799_999_900_000,
        },
      },
    },
    unfinishedNarration: { siteId: 'tulum', stationId: 'castillo' },
    unfinishedTourSiteId: 'tulum',
  },
};

it.each(Object.entries(VERSION_1_STATES))(
  'loads version 1 of the %s store',
  async (name, state) => {
    const adapters = createFakeAdapters();
    adapters.storage.values.set(`sacbe.${name}`, JSON.stringify({ version: 1, state }));

    const { services } = await launchServices(adapters);

    expect(services.stores[name].getState()).toMatchObject(state);
  },
);

describe.each(['{"state":{"la', '{"version":1,"state":{"lang":7}}'])(
  'the unreadable settings value %s',
  (storedValue) => {
    beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());
    afterEach(() => jest.restoreAllMocks());

    async function relaunchWithUnreadableSettings() {
      const app = await launchWithPack();
      app.services.visits.markVisited(SITE_ID, 'castillo');
      app.adapters.storage.values.set('sacbe.settings', storedValue);
      return relaunchServices(app);
    }

    it('gives the default settings', async () => {
      const { services } = await relaunchWithUnreadableSettings();

      expect(services.stores.settings.getState()).toMatchObject({ lang: null, autoPlay: true });
    });

    it('leaves the visits intact', async () => {
      expect(getStationVisit(await relaunchWithUnreadableSettings(), 'castillo').visited).toBe(
        true,
      );
    });

    it('leaves the installed pack intact', async () => {
      expect(getTulumTour(await relaunchWithUnreadableSettings()).stations).toHaveLength(16);
    });
  },
);
