import SparkMD5 from 'spark-md5';

// Fails to load as audio or as an image, as the URI of a missing file does on a phone.
const MISSING_FILE_URI = 'data:,';

async function readResponseBody(response, onProgress) {
  let receivedBytes = 0;
  const progressStream = new TransformStream({
    transform(chunk, controller) {
      receivedBytes += chunk.byteLength;
      onProgress(receivedBytes);
      controller.enqueue(chunk);
    },
  });
  return new Response(response.body.pipeThrough(progressStream)).blob();
}

/** Creates a file system adapter over `blobStore`. A directory exists while it holds a file. */
export function createSimulatedFileSystem({ blobStore, deviceStore, network }) {
  const getFreeSpaceBytes = () => deviceStore.getState().freeSpaceBytes;

  async function readBlob(path) {
    const blob = await blobStore.getBlob(path);
    if (!blob) throw new Error(`ENOENT: no file at path=${path}`);
    return blob;
  }

  async function writeBlob(path, blob) {
    if (blob.size > getFreeSpaceBytes()) {
      throw new Error(`ENOSPC: no space left for path=${path}, sizeBytes=${blob.size}`);
    }
    await blobStore.setBlob(path, blob);
  }

  async function listDescendantPaths(directory) {
    return (await blobStore.listPaths()).filter((path) => path.startsWith(`${directory}/`));
  }

  return {
    getFileUri: (path) => blobStore.getUrl(path) ?? MISSING_FILE_URI,
    getFreeSpaceBytes,
    getFileSize: async (path) => (await blobStore.getBlob(path))?.size ?? null,
    readText: async (path) => (await readBlob(path)).text(),
    writeText: (path, text) => writeBlob(path, new Blob([text])),

    async computeMd5(path) {
      const blob = await readBlob(path);
      return SparkMD5.ArrayBuffer.hash(await blob.arrayBuffer());
    },

    async readFirstBytes(path, byteCount) {
      const blob = await readBlob(path);
      return new Uint8Array(await blob.slice(0, byteCount).arrayBuffer());
    },

    async copyFile(sourcePath, destinationPath) {
      await writeBlob(destinationPath, await readBlob(sourcePath));
    },

    async moveFile(sourcePath, destinationPath) {
      await blobStore.setBlob(destinationPath, await readBlob(sourcePath));
      await blobStore.deleteBlob(sourcePath);
    },

    async deletePath(path) {
      const filePaths = [path, ...(await listDescendantPaths(path))];
      await Promise.all(filePaths.map((filePath) => blobStore.deleteBlob(filePath)));
    },

    async listDirectory(directory) {
      const paths = await listDescendantPaths(directory);
      return [...new Set(paths.map((path) => path.slice(directory.length + 1).split('/')[0]))];
    },

    async downloadFile({ url, path, signal, onProgress }) {
      const response = await network.fetch(url, { signal });
      if (!response.ok) {
        const httpStatus = response.status;
        throw Object.assign(new Error(`url=${url}: HTTP ${httpStatus}`), { httpStatus });
      }
      await writeBlob(path, await readResponseBody(response, onProgress));
    },
  };
}
