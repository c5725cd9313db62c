import { faults } from '../../../test/fakes/fakeFaults';
import { createContent } from '../../../test/fakes/fakeFileContent';
import { launchHarnessWithPack, SITE_ID } from './downloadHarness';

jest.useFakeTimers();

const DOWNLOADS_KEY = 'sacbe.downloads';

let harness;

beforeEach(async () => {
  // An unreadable stored value is reported as a warning.
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  harness = await launchHarnessWithPack();
});

describe('an installed pack', () => {
  it('loads offline with no cached catalogue', async () => {
    const expectedTour = harness.getTour();
    harness.storage.values.delete('sacbe.catalogue');
    await harness.setOnline(false);

    await harness.launch();

    expect(harness.getTour()).toEqual(expectedTour);
  });

  it('loads while the host never answers', async () => {
    harness.host.addFault(/./, faults.noResponse);

    await harness.launch();

    expect(harness.getState()).toBe('downloaded');
  });

  it('loads offline after the document directory has moved', async () => {
    harness.fileSystem.moveDocumentDirectory();
    await harness.setOnline(false);

    await harness.launch();

    expect(harness.isPlayable(harness.getTour())).toBe(true);
  });

  it.each(['manifest.json', 'installed.json'])('loads with a truncated %s', async (name) => {
    await harness.fileSystem.writeText(`${harness.getInstalledPack().directory}/${name}`, '{"');

    await harness.launch();

    expect(harness.isPlayable(harness.getTour())).toBe(true);
  });

  it.each(['catalogue', 'settings', 'visits'])('survives an unreadable %s store', async (name) => {
    harness.storage.values.set(`sacbe.${name}`, '{"');

    await harness.launch();

    expect(harness.getState()).toBe('downloaded');
  });

  it('loses its record when all of its files are gone', async () => {
    await harness.fileSystem.deletePath('packs');

    await harness.launch();

    expect(harness.getState()).toBe('none');
  });
});

describe('an unreadable downloads store', () => {
  it.each([
    ['truncated', '{"state":{"inst'],
    ['of the wrong shape', '{"state":{"installedPacks":{"tulum-en":7}},"version":1}'],
    ['missing', null],
  ])('is rebuilt from the disk when its value is %s', async (_description, storedValue) => {
    const expectedPack = harness.getInstalledPack();
    harness.storage.values.set(DOWNLOADS_KEY, storedValue);

    await harness.launch();

    expect(harness.getInstalledPack()).toEqual(expectedPack);
  });

  it('is rebuilt from the disk when storage rejects every call', async () => {
    jest.spyOn(harness.storage, 'getItem').mockRejectedValue(new Error('database is locked'));
    harness.storage.failWrites();

    await harness.launch();

    expect(harness.isPlayable(harness.getTour())).toBe(true);
  });

  it('recovers the newer of two finished versions', async () => {
    harness.stores.tour.setState({ activeTour: harness.getTour() });
    await harness.publishUpdate();
    await harness.downloadPack();
    harness.storage.values.delete(DOWNLOADS_KEY);

    await harness.launch();

    expect(harness.getInstalledPack().packVersion).toBe(2);
  });

  it('does not recover an unfinished update', async () => {
    await harness.publishUpdate();
    await harness.downloadFraction(0);
    harness.storage.values.delete(DOWNLOADS_KEY);

    await harness.launch();

    expect(harness.getInstalledPack().packVersion).toBe(1);
  });

  it('does not recover a deleted pack', async () => {
    await harness.downloads.deletePack(SITE_ID, 'en');
    harness.storage.values.delete(DOWNLOADS_KEY);

    await harness.launch();

    expect(harness.getState()).toBe('none');
  });
});

describe('an unreadable tour.json', () => {
  let tourPath;
  let tourText;

  beforeEach(async () => {
    tourPath = `${harness.getInstalledPack().directory}/files/tour.json`;
    tourText = await harness.fileSystem.readText(tourPath);
    const sizeBytes = await harness.fileSystem.getFileSize(tourPath);
    harness.fileSystem.writeContent(tourPath, createContent('corrupt', sizeBytes));
    await harness.launch();
  });

  it('turns the pack into a failed transfer', () => {
    expect([harness.getInstalledPack(), harness.getState()]).toEqual([undefined, 'failed']);
  });

  it('is the only file that a retry fetches', async () => {
    await harness.downloadPack();

    expect(harness.listRequestedFiles()).toEqual([expect.stringMatching('tour.json')]);
  });

  it('needs no connection when it is readable again at the next launch', async () => {
    await harness.fileSystem.writeText(tourPath, tourText);
    await harness.setOnline(false);

    await harness.launch();

    expect(harness.getState()).toBe('downloaded');
  });
});
