import { launchHarnessWithPack, SITE_ID } from './downloadHarness';

jest.useFakeTimers();

const AUDIO_PATH = 'files/audio/castillo.m4a';

let harness;

const getPath = (name) => `${harness.getInstalledPack().directory}/${name}`;
const getDamagedPackKeys = () => harness.stores.library.getState().damagedPackKeys;
const verifyPack = () => harness.downloads.verifyPack(SITE_ID, 'en');
const repairPack = () => harness.downloads.repairPack(SITE_ID, 'en');

beforeEach(async () => {
  harness = await launchHarnessWithPack();
});

describe('verifyPack', () => {
  it('accepts an intact pack', async () => {
    await expect(verifyPack()).resolves.toBe(true);
  });

  it('refuses a pack that is not installed', async () => {
    await expect(harness.downloads.verifyPack(SITE_ID, 'de')).resolves.toBe(false);
  });

  it.each([AUDIO_PATH, 'files/tour.json', 'manifest.json'])(
    'detects a missing %s',
    async (name) => {
      await harness.fileSystem.deletePath(getPath(name));

      await expect(verifyPack()).resolves.toBe(false);
    },
  );

  it('detects a truncated file', async () => {
    await harness.fileSystem.writeText(getPath(AUDIO_PATH), '');

    await expect(verifyPack()).resolves.toBe(false);
  });
});

describe('a pack with one missing file', () => {
  beforeEach(async () => {
    await harness.fileSystem.deletePath(getPath(AUDIO_PATH));
    await verifyPack();
  });

  it('is listed as damaged', () => {
    expect(getDamagedPackKeys()).toEqual(['tulum-en']);
  });

  it('is listed as damaged after a relaunch', async () => {
    await harness.launch();

    expect(getDamagedPackKeys()).toEqual(['tulum-en']);
  });

  it('is repaired with one request', async () => {
    await repairPack();

    expect(harness.host.requestedUrls).toEqual([expect.stringMatching('audio-castillo')]);
  });

  it('is intact after a repair', async () => {
    await repairPack();

    expect(harness.isPlayable(harness.getTour())).toBe(true);
  });

  it('is not listed as damaged after a repair', async () => {
    await repairPack();

    expect(getDamagedPackKeys()).toEqual([]);
  });

  it('keeps its record through a repair', async () => {
    const expectedPack = harness.getInstalledPack();

    await repairPack();

    expect(harness.getInstalledPack()).toEqual(expectedPack);
  });

  it('keeps the other stations after a repair is attempted offline', async () => {
    await harness.setOnline(false);

    await repairPack();
    await harness.downloads.cancelDownload(SITE_ID, 'en');

    const audioUris = harness.getTour().stations.map((station) => station.audioUri);
    expect(audioUris.filter(harness.fileSystem.readUri)).toHaveLength(15);
  });
});

describe('repairPack', () => {
  it('updates the pack when the host no longer has the missing file', async () => {
    await harness.fileSystem.deletePath(getPath('files/audio/welcome.m4a'));
    harness.host.publishPack(SITE_ID, 'en');

    await repairPack();

    expect(harness.getInstalledPack().packVersion).toBe(2);
  });

  it('fetches only the manifest when that is the missing file', async () => {
    await harness.fileSystem.deletePath(getPath('manifest.json'));

    await repairPack();

    expect(harness.host.requestedUrls).toEqual([expect.stringMatching('manifest.json')]);
  });
});
