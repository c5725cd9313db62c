import { createContent } from '../../../test/fakes/fakeFileContent';
import { installNativeMocks } from '../../../test/nativeMocks/installNativeMocks';
import { flushPromises } from '../../../test/support/flushPromises';

const SOURCE_PATH = 'packs/tulum/source.txt';
const DESTINATION_PATH = 'packs/coba/audio/destination.txt';

let device;
let fileSystem;
let handleRequest;

beforeEach(async () => {
  handleRequest = jest
    .fn()
    .mockResolvedValue({ status: 200, content: createContent('downloaded') });
  device = installNativeMocks({ host: { catalogueUrl: 'https://example.com/', handleRequest } });
  ({ fileSystem } = device.createAdapters());
  await fileSystem.writeText(SOURCE_PATH, 'abc');
});

describe('reading', () => {
  it('resolves a path against the document directory', () => {
    expect(fileSystem.getFileUri(SOURCE_PATH)).toBe('file:///documents/packs/tulum/source.txt');
  });

  it('returns the current free space', () => {
    device.fileSystem.state.freeSpaceBytes = 1234;

    expect(fileSystem.getFreeSpaceBytes()).toBe(1234);
  });

  it.each([
    [SOURCE_PATH, 3],
    ['missing.txt', null],
  ])('returns the size of %s as %p', async (path, expectedSize) => {
    expect(await fileSystem.getFileSize(path)).toBe(expectedSize);
  });

  it('computes the md5 digest', async () => {
    expect(await fileSystem.computeMd5(SOURCE_PATH)).toBe('900150983cd24fb0d6963f7d28e17f72');
  });

  it('reads the first bytes', async () => {
    expect(await fileSystem.readFirstBytes(SOURCE_PATH, 2)).toEqual(Uint8Array.of(97, 98));
  });

  it('closes the file handle', async () => {
    await fileSystem.readFirstBytes(SOURCE_PATH, 2);

    expect(device.fileSystem.state.openHandleCount).toBe(0);
  });

  it.each(['readText', 'computeMd5'])('%s rejects for a missing file', async (methodName) => {
    await expect(fileSystem[methodName]('missing.txt')).rejects.toThrow('missing.txt');
  });

  it.each([
    ['packs', ['tulum']],
    ['packs/tulum', ['source.txt']],
    ['missing', []],
  ])('lists %s as %j', async (path, expectedNames) => {
    expect(await fileSystem.listDirectory(path)).toEqual(expectedNames);
  });
});

describe.each([
  ['copyFile', 3],
  ['moveFile', null],
])('%s', (methodName, expectedSourceSize) => {
  it('creates parent directories', async () => {
    await fileSystem[methodName](SOURCE_PATH, DESTINATION_PATH);

    expect(await fileSystem.readText(DESTINATION_PATH)).toBe('abc');
  });

  it('overwrites the destination', async () => {
    await fileSystem.writeText(DESTINATION_PATH, 'outdated');

    await fileSystem[methodName](SOURCE_PATH, DESTINATION_PATH);

    expect(await fileSystem.readText(DESTINATION_PATH)).toBe('abc');
  });

  it(`leaves the source with size ${expectedSourceSize}`, async () => {
    await fileSystem[methodName](SOURCE_PATH, DESTINATION_PATH);

    expect(await fileSystem.getFileSize(SOURCE_PATH)).toBe(expectedSourceSize);
  });

  it('rejects for a missing source', async () => {
    await expect(fileSystem[methodName]('missing.txt', DESTINATION_PATH)).rejects.toThrow(
      'missing.txt',
    );
  });
});

describe('deletePath', () => {
  it.each([SOURCE_PATH, 'packs'])('deletes %s', async (path) => {
    await fileSystem.deletePath(path);

    expect(await fileSystem.getFileSize(SOURCE_PATH)).toBeNull();
  });

  it('resolves for a missing path', async () => {
    await expect(fileSystem.deletePath('missing')).resolves.toBeUndefined();
  });
});

describe('downloadFile', () => {
  let abortController;
  let onProgress;

  beforeEach(() => {
    abortController = new AbortController();
    onProgress = jest.fn();
  });

  function downloadFile() {
    const url = 'https://example.com/file.txt';
    const { signal } = abortController;
    return fileSystem.downloadFile({ url, path: DESTINATION_PATH, signal, onProgress });
  }

  it('writes into a new directory', async () => {
    await downloadFile();

    expect(await fileSystem.readText(DESTINATION_PATH)).toBe('downloaded');
  });

  it('reports the bytes written', async () => {
    await downloadFile();

    expect(onProgress.mock.calls).toEqual([[5], [10]]);
  });

  it('overwrites what an interrupted download left', async () => {
    device.fileSystem.state.downloadFault = 'disconnect';
    await Promise.allSettled([downloadFile()]);
    device.fileSystem.state.downloadFault = null;

    await downloadFile();

    expect(await fileSystem.readText(DESTINATION_PATH)).toBe('downloaded');
  });

  it.each([404, 503])('rejects with httpStatus=%d', async (status) => {
    handleRequest.mockResolvedValue({ status });

    await expect(downloadFile()).rejects.toHaveProperty('httpStatus', status);
  });

  it('sets no httpStatus for a connection error that names a port', async () => {
    handleRequest.mockRejectedValue(new Error('Failed to connect to example.com (port 443)'));

    await expect(downloadFile()).rejects.not.toHaveProperty('httpStatus');
  });

  it('rejects on abort when the native promise never settles', async () => {
    device.fileSystem.state.downloadFault = 'hang';
    const downloadPromise = downloadFile();
    await flushPromises();

    abortController.abort();

    await expect(downloadPromise).rejects.toThrow('aborted');
  });

  it('reports no progress after an abort', async () => {
    await Promise.allSettled([downloadFile(), abortController.abort()]);
    await flushPromises();

    expect(onProgress).not.toHaveBeenCalled();
  });

  it('makes no request with an aborted signal', async () => {
    abortController.abort();

    await Promise.allSettled([downloadFile()]);

    expect(handleRequest).not.toHaveBeenCalled();
  });
});
