import { faults } from '../../../test/fakes/fakeFaults';
import { createContent } from '../../../test/fakes/fakeFileContent';
import { PACK_FILE_PATTERN } from '../../../test/fakes/fakePackHost';
import { flushPromises } from '../../../test/support/flushPromises';
import { launchHarness, PACK_FILE_COUNT, SITE_ID, TIMEOUT_MS } from './downloadHarness';

jest.useFakeTimers();

// About 40% into the pack.
const AUDIO_PATTERN = /audio-halach-uinic-house/;

let harness;

beforeEach(async () => {
  harness = await launchHarness();
});

describe.each([
  ['status 403', faults.createStatus(403), 'http_error'],
  ['status 404', faults.createStatus(404), 'http_error'],
  ['status 500', faults.createStatus(500), 'http_error'],
  ['status 511', faults.createStatus(511), 'captive_portal'],
  ['an empty file', faults.createBody(''), 'corrupt_file'],
  ['a short file', faults.shortFile, 'corrupt_file'],
  ['a long file', faults.longFile, 'corrupt_file'],
  ['a same-size corrupt file', faults.corruptFile, 'corrupt_file'],
  ['an HTML page', faults.captivePortal, 'captive_portal'],
  ['a connection reset', faults.connectionReset, 'network'],
])('%s in place of an audio file', (_description, fault, expectedCode) => {
  beforeEach(async () => {
    const removeFault = harness.host.addFault(AUDIO_PATTERN, fault);
    await harness.downloadPack();
    removeFault();
  });

  it(`fails with ${expectedCode}`, () => {
    expect(harness.getTransfer()).toMatchObject({ state: 'failed', error: { code: expectedCode } });
  });

  it('keeps the finished files', () => {
    expect(harness.listVerifiedFiles()).toContainEqual(expect.stringMatching('audio/welcome.m4a'));
  });

  it('fetches only the unfinished files on retry', async () => {
    const verifiedFileCount = harness.listVerifiedFiles().length;
    harness.host.clearRequestLog();

    await harness.downloadPack();

    expect(harness.listRequestedFiles()).toHaveLength(PACK_FILE_COUNT - verifiedFileCount);
  });

  it('installs on retry', async () => {
    await harness.downloadPack();

    expect(harness.getState()).toBe('downloaded');
  });
});

describe('a captive portal', () => {
  it('is not suspected for markup whose md5 matches', async () => {
    const image = createContent('<!-- Site plan --><svg/>');
    await harness.publishUpdate({ editContents: (contents) => contents.set('plan.svg', image) });

    await harness.downloadPack();

    expect(harness.getState()).toBe('downloaded');
  });

  it('is recognized in place of the manifest', async () => {
    harness.host.addFault(/manifest/, faults.captivePortal);

    await harness.downloadPack();

    expect(harness.getTransfer().error.code).toBe('captive_portal');
  });

  it('is recognized in place of a same-size file that has no md5', async () => {
    harness.host.addFault(/manifest/, faults.omitMd5);
    harness.host.addFault(AUDIO_PATTERN, ({ status, content }) => ({
      status,
      content: { ...faults.captivePortal().content, sizeBytes: content.sizeBytes },
    }));

    await harness.downloadPack();

    expect(harness.getTransfer().error.code).toBe('captive_portal');
  });
});

describe('an unreadable network state', () => {
  it('does not hide a failure', async () => {
    jest.spyOn(harness.network, 'getIsOnline').mockRejectedValue(new Error('No network access'));
    harness.host.addFault(AUDIO_PATTERN, faults.connectionReset);

    await harness.downloadPack();

    expect(harness.getTransfer()).toMatchObject({ state: 'failed', error: { code: 'network' } });
  });
});

describe('timeouts', () => {
  async function runDownloadFor(durationMs) {
    harness.downloadPack();
    await flushPromises();
    await jest.advanceTimersByTimeAsync(durationMs);
    await flushPromises();
  }

  /** Makes the first file take 60 s, reporting `getBytesWritten(eventIndex)` every 10 s. */
  function throttleFirstFile(getBytesWritten) {
    const { downloadFile } = harness.fileSystem;
    jest.spyOn(harness.fileSystem, 'downloadFile').mockImplementationOnce(async (request) => {
      for (let eventIndex = 1; eventIndex <= 6; eventIndex += 1) {
        await new Promise((resolve) => setTimeout(resolve, 10_000));
        request.onProgress(getBytesWritten(eventIndex));
      }
      return downloadFile(request);
    });
  }

  it.each([
    ['the manifest', /manifest/],
    ['a file', AUDIO_PATTERN],
  ])('fails after 15 s without a response for %s', async (_description, urlPattern) => {
    harness.host.addFault(urlPattern, faults.noResponse);

    await runDownloadFor(TIMEOUT_MS);

    expect(harness.getTransfer()).toMatchObject({ state: 'failed', error: { code: 'timeout' } });
  });

  it('is still downloading just before 15 s', async () => {
    harness.host.addFault(AUDIO_PATTERN, faults.noResponse);

    await runDownloadFor(TIMEOUT_MS - 1);

    expect(harness.getState()).toBe('downloading');
  });

  it('installs on retry after a native download that never settles', async () => {
    jest.spyOn(harness.fileSystem, 'downloadFile').mockReturnValueOnce(new Promise(() => {}));
    await runDownloadFor(TIMEOUT_MS);

    await harness.downloadPack();

    expect(harness.getState()).toBe('downloaded');
  });

  it('cancels a stalled transfer without waiting for the timeout', async () => {
    harness.host.addFault(PACK_FILE_PATTERN, faults.noResponse);
    await runDownloadFor(0);

    await harness.downloads.cancelDownload(SITE_ID, 'en');

    expect(harness.fileSystem.listFilePaths()).toEqual([]);
  });

  it('lets a slow, steady file finish', async () => {
    throttleFirstFile((eventIndex) => eventIndex * 1000);

    await runDownloadFor(60_000);

    expect(harness.getState()).toBe('downloaded');
  });

  it.each([
    ['repeats one byte count', () => 1000],
    ['continues beyond sizeBytes', (eventIndex) => eventIndex * 1_000_000],
  ])('times out a file that %s', async (_description, getBytesWritten) => {
    throttleFirstFile(getBytesWritten);

    await runDownloadFor(60_000);

    expect(harness.getTransfer().error.code).toBe('timeout');
  });
});
