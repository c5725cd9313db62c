import { faults } from '../../../test/fakes/fakeFaults';
import { createFakePackHost } from '../../../test/fakes/fakePackHost';
import { flushPromises } from '../../../test/support/flushPromises';
import {
  createHarness,
  launchHarness,
  launchHarnessWithPack,
  PACK_FILE_COUNT,
  SITE_ID,
} from './downloadHarness';

jest.useFakeTimers();

describe('a first download', () => {
  it('ends as downloaded', async () => {
    const harness = await launchHarness();

    await harness.downloadPack();

    expect(harness.getState()).toBe('downloaded');
  });

  it('installs every file that the tour names', async () => {
    const harness = await launchHarnessWithPack();

    expect(harness.isPlayable(harness.getTour())).toBe(true);
  });

  it('records a versioned directory relative to the document directory', async () => {
    const harness = await launchHarnessWithPack();

    expect(harness.getInstalledPack().directory).toMatch(/^packs\/tulum-en\/1-[0-9a-f]{32}$/);
  });

  it('leaves no file outside the pack directory', async () => {
    const { fileSystem, getInstalledPack } = await launchHarnessWithPack();

    expect(fileSystem.listFilePaths()).toEqual(
      fileSystem.listFilePaths(getInstalledPack().directory),
    );
  });

  it('keeps unverified files out of the pack directory', async () => {
    const harness = await launchHarness();

    await harness.downloadFraction(0);

    expect(harness.listVerifiedFiles()).toEqual([]);
  });

  it('accepts a manifest without md5 values', async () => {
    const harness = await launchHarness();
    harness.host.addFault(/manifest/, faults.omitMd5);

    await harness.downloadPack();

    expect(harness.getState()).toBe('downloaded');
  });

  it('loads the catalogue first when none is cached', async () => {
    const harness = createHarness();
    const removeFault = harness.host.addFault(/catalogue/, faults.connectionReset);
    await harness.launch();
    removeFault();

    await harness.downloadPack();

    expect(harness.getState()).toBe('downloaded');
  });

  it('fails for a pack that the catalogue does not list', async () => {
    const harness = await launchHarness(createFakePackHost({ languageCodes: ['de'] }));

    await harness.downloadPack('en');

    expect(harness.getTransfer('en').error.message).toMatch('no pack for siteId=tulum, lang=en');
  });
});

describe('the transfer queue', () => {
  it('starts one transfer for repeated calls', async () => {
    const harness = await launchHarness();

    await Promise.all([harness.downloadPack(), harness.downloadPack(), harness.downloadPack()]);

    expect(harness.listRequestedFiles()).toHaveLength(PACK_FILE_COUNT);
  });

  it('requests four files at a time', async () => {
    const harness = await launchHarness();

    await harness.downloadFraction(0);

    expect(harness.listRequestedFiles()).toHaveLength(4);
  });

  it('queues a second pack', async () => {
    const harness = await launchHarness();
    await harness.downloadFraction(0.4);

    harness.downloadPack('de');
    await flushPromises();

    expect([harness.getState('en'), harness.getState('de')]).toEqual(['downloading', 'queued']);
  });

  it.each(['pauseDownload', 'cancelDownload'])('starts the next pack after %s', async (action) => {
    const harness = await launchHarness();
    await harness.downloadFraction(0.4);
    const completion = harness.downloadPack('de');

    harness.downloads[action](SITE_ID, 'en');
    await completion;

    expect(harness.getState('de')).toBe('downloaded');
  });

  it('starts the next pack after a failure', async () => {
    const harness = await launchHarness();
    harness.host.addFault(/\/en\//, faults.createStatus(500));

    await Promise.all([harness.downloadPack('en'), harness.downloadPack('de')]);

    expect(harness.getState('de')).toBe('downloaded');
  });

  it('resolves for a queued pack that is cancelled', async () => {
    const harness = await launchHarness();
    await harness.downloadFraction(0.4);
    const completion = harness.downloadPack('de');

    harness.downloads.cancelDownload(SITE_ID, 'de');

    await expect(completion).resolves.toBeUndefined();
  });
});

describe('progress', () => {
  async function recordProgress(harness) {
    const byteCounts = [];
    harness.stores.transferProgress.subscribe(() => byteCounts.push(harness.getBytesDone()));
    await harness.downloadPack();
    return byteCounts.filter((byteCount) => byteCount > 0);
  }

  async function countStorageWrites(stationCount) {
    const harness = await launchHarness(
      createFakePackHost({ languageCodes: ['en'], stationCount }),
    );
    await harness.downloadPack();
    return harness.storage.writtenKeys.length;
  }

  it('reaches the pack size', async () => {
    const harness = await launchHarness();

    const byteCounts = await recordProgress(harness);

    expect(byteCounts.at(-1)).toBe(harness.host.getPack(SITE_ID, 'en').sizeBytes);
  });

  it('never decreases during a download', async () => {
    const byteCounts = await recordProgress(await launchHarness());

    expect(byteCounts).toEqual([...byteCounts].sort((first, second) => first - second));
  });

  it('updates its store at most once per percent', async () => {
    const host = createFakePackHost({ languageCodes: ['en'], stationCount: 160 });

    const byteCounts = await recordProgress(await launchHarness(host));

    expect(byteCounts.length).toBeLessThanOrEqual(100);
  });

  it('writes to storage equally often for any number of files', async () => {
    expect(await countStorageWrites(160)).toBe(await countStorageWrites(2));
  });

  it('ignores a native event that arrives after a pause', async () => {
    const harness = await launchHarness();
    const downloadFile = jest.spyOn(harness.fileSystem, 'downloadFile');
    const { completion } = await harness.downloadFraction(0);
    harness.downloads.pauseDownload(SITE_ID, 'en');
    await completion;

    downloadFile.mock.calls[0][0].onProgress(500_000);

    expect(harness.getBytesDone()).toBe(0);
  });
});
