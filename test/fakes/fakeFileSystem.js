import { computeContentMd5, createContent, truncateContent } from './fakeFileContent';

const DEFAULT_CAPACITY_BYTES = 8_000_000_000;
const PROGRESS_FRACTIONS = [0.25, 0.5, 0.75, 1];

/**
 * Creates an in-memory file system adapter that downloads through `network`, a fake network.
 * As on Android, a download that fails leaves a partial file.
 */
export function createFakeFileSystem(network) {
  const contentsByPath = new Map();
  let documentUri = 'file:///container-1/Documents/';
  let freeSpaceBytes = DEFAULT_CAPACITY_BYTES;

  function readContent(path) {
    if (!contentsByPath.has(path)) throw new Error(`ENOENT: path=${path}`);
    return contentsByPath.get(path);
  }

  function deleteFile(path) {
    freeSpaceBytes += contentsByPath.get(path)?.sizeBytes ?? 0;
    contentsByPath.delete(path);
  }

  function writeContent(path, content) {
    // Overwriting is not atomic on a device either.
    deleteFile(path);
    if (content.sizeBytes > freeSpaceBytes) {
      throw new Error(`write failed: ENOSPC (No space left on device): path=${path}`);
    }
    freeSpaceBytes -= content.sizeBytes;
    contentsByPath.set(path, content);
  }

  const listFilePaths = (prefix = '') =>
    [...contentsByPath.keys()].filter((path) => path.startsWith(prefix));

  async function downloadFile({ url, path, signal, onProgress }) {
    writeContent(path, createContent(''));
    const { status, content } = await network.sendRequest(url, signal);
    if (status !== 200) {
      throw Object.assign(new Error(`status ${status}: url=${url}`), { httpStatus: status });
    }
    for (const fraction of PROGRESS_FRACTIONS) {
      if (signal.aborted) throw new Error(`Download aborted: url=${url}`);
      const receivedContent = truncateContent(content, fraction);
      writeContent(path, receivedContent);
      onProgress(receivedContent.sizeBytes);
    }
  }

  return {
    getFileUri: (path) => `${documentUri}${path}`,
    getFreeSpaceBytes: () => freeSpaceBytes,
    getFileSize: async (path) => contentsByPath.get(path)?.sizeBytes ?? null,
    computeMd5: async (path) => computeContentMd5(readContent(path)),
    readText: async (path) => readContent(path).body.toString(),
    readFirstBytes: async (path, byteCount) => readContent(path).body.subarray(0, byteCount),
    writeText: async (path, text) => writeContent(path, createContent(text)),
    copyFile: async (sourcePath, destinationPath) =>
      writeContent(destinationPath, readContent(sourcePath)),
    async moveFile(sourcePath, destinationPath) {
      const content = readContent(sourcePath);
      deleteFile(sourcePath);
      writeContent(destinationPath, content);
    },
    deletePath: async (path) => [path, ...listFilePaths(`${path}/`)].forEach(deleteFile),
    async listDirectory(path) {
      const getChildName = (filePath) => filePath.slice(path.length + 1).split('/')[0];
      return [...new Set(listFilePaths(`${path}/`).map(getChildName))];
    },
    downloadFile,

    listFilePaths,
    writeContent,
    /** Returns the `{ body, sizeBytes }` that a player or an image would load, or null. */
    readUri: (uri) =>
      (uri.startsWith(documentUri) && contentsByPath.get(uri.slice(documentUri.length))) || null,
    deleteUri: (uri) => deleteFile(uri.slice(documentUri.length)),
    setFreeSpaceBytes(byteCount) {
      freeSpaceBytes = byteCount;
    },
    /** Invalidates every absolute URI, as an iOS app update does. */
    moveDocumentDirectory() {
      documentUri = 'file:///container-2/Documents/';
    },
  };
}
