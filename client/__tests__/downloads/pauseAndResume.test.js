import { faults } from '../../../test/fakes/fakeFaults';
import { flushPromises } from '../../../test/support/flushPromises';
import { launchHarness, PACK_FILE_COUNT, SITE_ID, TIMEOUT_MS } from './downloadHarness';

jest.useFakeTimers();

let harness;

beforeEach(async () => {
  harness = await launchHarness();
});

describe('going offline at 40%', () => {
  beforeEach(async () => {
    await harness.downloadFraction(0.4);
    await harness.setOnline(false);
  });

  it('pauses the transfer', () => {
    expect(harness.getTransfer()).toMatchObject({ state: 'paused', pauseReason: 'offline' });
  });

  it('resumes on reconnect', async () => {
    await harness.setOnline(true);

    expect(harness.getState()).toBe('downloaded');
  });

  it('fetches only the unfinished files on reconnect', async () => {
    const verifiedFileCount = harness.listVerifiedFiles().length;
    harness.host.clearRequestLog();

    await harness.setOnline(true);

    expect(harness.listRequestedFiles()).toHaveLength(PACK_FILE_COUNT - verifiedFileCount);
  });

  it('resumes in the foreground after an unreported reconnect', async () => {
    harness.network.setOnlineSilently(true);

    await harness.returnToForeground();

    expect(harness.getState()).toBe('downloaded');
  });

  it('resumes at a launch with a connection', async () => {
    harness.network.setOnlineSilently(true);

    await harness.launch();

    expect(harness.getState()).toBe('downloaded');
  });

  it('stays paused when resumed without a connection', async () => {
    await harness.downloadPack();

    expect(harness.getTransfer()).toMatchObject({ state: 'paused', pauseReason: 'offline' });
  });
});

describe('a manual pause at 40%', () => {
  beforeEach(async () => {
    const { completion } = await harness.downloadFraction(0.4);
    harness.downloads.pauseDownload(SITE_ID, 'en');
    await completion;
  });

  it('keeps the progress', () => {
    expect(harness.getBytesDone() / harness.getTransfer().bytesTotal).toBeCloseTo(0.4, 1);
  });

  it.each([
    ['a reconnect', () => harness.setOnline(false).then(() => harness.setOnline(true))],
    ['a return to the foreground', () => harness.returnToForeground()],
    ['a relaunch', () => harness.launch()],
    ['the inactivity timeout', () => jest.advanceTimersByTimeAsync(TIMEOUT_MS)],
  ])('survives %s', async (_event, emitEvent) => {
    await emitEvent();

    expect(harness.getTransfer()).toMatchObject({ state: 'paused', pauseReason: 'manual' });
  });

  it('finishes when resumed', async () => {
    await harness.downloadPack();

    expect(harness.getState()).toBe('downloaded');
  });
});

describe('process death at 40%', () => {
  beforeEach(async () => {
    await harness.downloadFraction(0.4);
    await harness.launch();
  });

  it('reopens as paused', () => {
    expect(harness.getTransfer()).toMatchObject({ state: 'paused', pauseReason: 'interrupted' });
  });

  it('restores the progress from the files on disk', () => {
    expect(harness.getBytesDone() / harness.getTransfer().bytesTotal).toBeCloseTo(0.4, 1);
  });

  it('removes the partial files', () => {
    expect(harness.fileSystem.listFilePaths('packs/tulum-en/temporary')).toEqual([]);
  });
});

describe('races', () => {
  it('finishes when resumed while the pause is still taking effect', async () => {
    await harness.downloadFraction(0.4);

    harness.downloads.pauseDownload(SITE_ID, 'en');
    await harness.downloadPack();

    expect(harness.getState()).toBe('downloaded');
  });

  it('pauses when a request fails before the system reports offline', async () => {
    harness.host.addFault(/castillo/, faults.connectionReset);
    await harness.downloadPack();

    await harness.setOnline(false);

    expect(harness.getState()).toBe('paused');
  });

  it('retries a connection that times out after a return to the foreground', async () => {
    await harness.downloadFraction(0.4);
    await harness.returnToForeground();

    await jest.advanceTimersByTimeAsync(TIMEOUT_MS);
    await flushPromises();

    expect(harness.getState()).toBe('downloaded');
  });

  it('resumes on returning from a Wi-Fi sign-in page', async () => {
    const removeFault = harness.host.addFault(/./, faults.captivePortal);
    await harness.downloadPack();
    removeFault();

    await harness.returnToForeground();

    expect(harness.getState()).toBe('downloaded');
  });
});
