import { flushPromises } from '../../../test/support/flushPromises';
import { launchHarness, launchHarnessWithPack, SITE_ID } from './downloadHarness';

jest.useFakeTimers();

let harness;

describe.each(['cancelDownload', 'deletePack'])('%s during a transfer', (action) => {
  beforeEach(async () => {
    harness = await launchHarness();
    const { releaseFiles } = await harness.downloadFraction(0.4);
    releaseFiles();
    harness.downloads[action](SITE_ID, 'en');
    await flushPromises();
  });

  it('leaves no record', () => {
    expect(harness.getState()).toBe('none');
  });

  it('leaves no progress', () => {
    expect(harness.getBytesDone()).toBeUndefined();
  });

  it('leaves no file', () => {
    expect(harness.fileSystem.listFilePaths()).toEqual([]);
  });

  it('leaves no record after a relaunch', async () => {
    await harness.launch();

    expect(harness.getState()).toBe('none');
  });

  it('removes a late native write at the next launch', async () => {
    await harness.fileSystem.writeText('packs/tulum-en/temporary/22', 'late');

    await harness.launch();

    expect(harness.fileSystem.listFilePaths()).toEqual([]);
  });
});

describe('deleting an installed pack', () => {
  beforeEach(async () => {
    harness = await launchHarnessWithPack();
  });

  it('removes the record synchronously, so that playback stops first', () => {
    harness.downloads.deletePack(SITE_ID, 'en');

    expect(harness.getInstalledPack()).toBeUndefined();
  });

  it('frees its files without waiting for another transfer', async () => {
    harness.host.holdAfterBytes(0);
    harness.downloadPack('de');
    await flushPromises();

    await harness.downloads.deletePack(SITE_ID, 'en');

    expect(harness.fileSystem.listFilePaths('packs/tulum-en')).toEqual([]);
  });

  it('does not write to the visit state', async () => {
    await harness.downloads.deletePack(SITE_ID, 'en');

    expect(harness.storage.writtenKeys).not.toContain('sacbe.visits');
  });

  it('allows an immediate new download', async () => {
    harness.downloads.deletePack(SITE_ID, 'en');

    await harness.downloadPack();

    expect(harness.isPlayable(harness.getTour())).toBe(true);
  });

  it('is completed at launch when the process died before the files were removed', async () => {
    harness.appProcess.killAfterCalls(1);
    harness.downloads.deletePack(SITE_ID, 'en');

    await harness.launch();

    expect(harness.fileSystem.listFilePaths()).toEqual([]);
  });

  it('stays deleted when the change could not be stored', async () => {
    harness.storage.failWrites();
    await harness.downloads.deletePack(SITE_ID, 'en');

    await harness.launch();

    expect(harness.getState()).toBe('none');
  });

  it('removes every language when the site is deleted', async () => {
    await harness.downloadPack('de');

    await harness.downloads.deleteSite(SITE_ID);

    expect(harness.fileSystem.listFilePaths()).toEqual([]);
  });

  it('keeps another site when the site is deleted', async () => {
    harness.host.publishPack('coba', 'en');
    await harness.downloads.startDownload('coba', 'en');

    await harness.downloads.deleteSite(SITE_ID);

    await expect(harness.downloads.verifyPack('coba', 'en')).resolves.toBe(true);
  });
});
