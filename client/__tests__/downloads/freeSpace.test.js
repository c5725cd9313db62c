import { createContent } from '../../../test/fakes/fakeFileContent';
import { launchHarness, SITE_ID } from './downloadHarness';

jest.useFakeTimers();

const PACK_SIZE_BYTES = 50_000_000;

let harness;

beforeEach(async () => {
  harness = await launchHarness();
  const paddingBytes = PACK_SIZE_BYTES - harness.host.getPack(SITE_ID, 'en').sizeBytes;
  await harness.publishUpdate({
    editContents: (contents) => contents.set('padding.bin', createContent('padding', paddingBytes)),
  });
});

describe('starting a 50 MB pack', () => {
  it('asks for 60 MB when 59 MB are free', async () => {
    harness.fileSystem.setFreeSpaceBytes(59_000_000);

    await harness.downloadPack();

    expect(harness.getTransfer().error).toMatchObject({
      code: 'insufficient_storage',
      requiredBytes: 60_000_000,
    });
  });

  it('asks for 60 MB when nothing is free', async () => {
    harness.fileSystem.setFreeSpaceBytes(0);

    await harness.downloadPack();

    expect(harness.getTransfer().error.requiredBytes).toBe(60_000_000);
  });

  it('requests no file when 59 MB are free', async () => {
    harness.fileSystem.setFreeSpaceBytes(59_000_000);

    await harness.downloadPack();

    expect(harness.listRequestedFiles()).toEqual([]);
  });

  it('succeeds when exactly 60 MB are free', async () => {
    harness.fileSystem.setFreeSpaceBytes(60_000_000);

    await harness.downloadPack();

    expect(harness.getState()).toBe('downloaded');
  });
});

describe('a transfer that is under way', () => {
  it.each([
    [1.19, 'failed'],
    [1.21, 'downloaded'],
  ])('resumed with %d times the remainder free ends as %s', async (factor, expectedState) => {
    await harness.downloadFraction(0.2);
    await harness.launch();
    harness.fileSystem.setFreeSpaceBytes(factor * (PACK_SIZE_BYTES - harness.getBytesDone()));

    await harness.downloadPack();

    expect(harness.getState()).toBe(expectedState);
  });

  it.each([
    ['write failed: ENOSPC (No space left on device)', 500_000_000, 'insufficient_storage'],
    ['Das Volume ist voll.', 1000, 'insufficient_storage'],
    ['Permission denied', 500_000_000, 'write_failed'],
  ])('reports "%s" with %d bytes free as %s', async (message, freeSpaceBytes, expectedCode) => {
    const { releaseFiles, completion } = await harness.downloadFraction(0.2);
    jest.spyOn(harness.fileSystem, 'moveFile').mockImplementation(async () => {
      harness.fileSystem.setFreeSpaceBytes(freeSpaceBytes);
      throw new Error(message);
    });

    releaseFiles();
    await completion;

    expect(harness.getTransfer().error.code).toBe(expectedCode);
  });
});
