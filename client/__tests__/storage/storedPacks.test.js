import { createFakeAdapters } from '../../../test/fakes/createFakeAdapters';
import { launchServices, playStation } from '../../../test/support/launchServices';

// What release 1.0.0 leaves on a phone. Every later release must open it without a network.
const DIRECTORY = 'packs/tulum-en/3-0cc175b9c0f1b6a831c399e269772661';
const PACK = {
  siteId: 'tulum',
  lang: 'en',
  packVersion: 3,
  sizeBytes: 500,
  directory: DIRECTORY,
  completedAt: 1_800_000_000_000,
};
const TRANSFER = {
  siteId: 'tulum',
  lang: 'fr',
  packVersion: 3,
  state: 'paused',
  pauseReason: 'manual',
  bytesDone: 0,
  bytesTotal: 500,
  directory: null,
  error: null,
};
const TOUR = {
  formatVersion: 1,
  siteName: 'Tulum',
  coverImage: 'plan.png',
  planImage: 'plan.png',
  bounds: { n: 21, s: 20, e: -87, w: -88 },
  stations: [
    {
      id: 'castillo',
      order: 1,
      lat: 20.5,
      lng: -87.5,
      lang: 'en',
      titles: { en: 'El Castillo' },
      photos: [],
      audioFile: 'castillo.m4a',
      durationSec: 100,
      background: '',
      architecture: '',
      significance: '',
      facts: [],
    },
  ],
};
const FILES = { 'tour.json': JSON.stringify(TOUR), 'plan.png': 'image', 'castillo.m4a': 'audio' };
const STATES = {
  downloads: {
    installedPacks: { 'tulum-en': PACK },
    transfers: { 'tulum-fr': TRANSFER },
    isAuthoritative: true,
  },
  catalogue: {
    catalogue: {
      version: 4,
      fetchedAt: 1_800_000_000_000,
      sites: [
        {
          id: 'tulum',
          slug: 'tulum',
          status: 'available',
          names: { en: 'Tulum' },
          packs: {
            en: { version: 3, sizeBytes: 500, manifestUrl: 'https://packs.example/m.json' },
          },
        },
      ],
    },
  },
};

async function launchWithVersion1Pack(storedStates) {
  const adapters = createFakeAdapters();
  const { fileSystem, network, storage } = adapters;
  network.setOnline(false);
  for (const [name, state] of Object.entries(storedStates)) {
    storage.values.set(`sacbe.${name}`, JSON.stringify({ version: 1, state }));
  }
  const files = [];
  for (const [path, text] of Object.entries(FILES)) {
    await fileSystem.writeText(`${DIRECTORY}/files/${path}`, text);
    files.push({ path, url: `https://packs.example/${path}`, sizeBytes: text.length });
  }
  await fileSystem.writeText(`${DIRECTORY}/manifest.json`, JSON.stringify({ version: 3, files }));
  await fileSystem.writeText(
    `${DIRECTORY}/installed.json`,
    JSON.stringify({ version: 1, pack: PACK }),
  );
  return launchServices(adapters);
}

it.each(Object.entries(STATES))('loads version 1 of the %s store', async (name, expectedState) => {
  const { services } = await launchWithVersion1Pack(STATES);

  expect(services.stores[name].getState()).toMatchObject(expectedState);
});

it.each([
  ['its record', STATES],
  ['its marker alone', {}],
])('plays a version 1 pack from %s', async (_description, storedStates) => {
  const app = await launchWithVersion1Pack(storedStates);

  await playStation(app, 'castillo');

  expect(app.adapters.audio.getStatus()).toMatchObject({ title: 'El Castillo', isPlaying: true });
});
