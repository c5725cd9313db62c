import { Directory, File, FileMode, Paths } from 'expo-file-system';

// Only the message carries the status: "status: 404", "status 404" or "HTTP 404".
const HTTP_STATUS_PATTERN = /\b(?:status:?|HTTP) (\d{3})\b/;

const getFile = (path) => new File(Paths.document, path);
const getDirectory = (path) => new Directory(Paths.document, path);

function prepareDestinationFile(path) {
  const file = getFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function addHttpStatus(error) {
  const match = HTTP_STATUS_PATTERN.exec(error.message);
  return match ? Object.assign(error, { httpStatus: Number(match[1]) }) : error;
}

function downloadFile({ url, path, signal, onProgress }) {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () => reject(new Error(`Download aborted: url=${url}`));
    if (signal.aborted) {
      rejectAsAborted();
      return;
    }

    const destinationFile = prepareDestinationFile(path);
    // The native side can miss an abort and leave its promise pending.
    signal.addEventListener('abort', rejectAsAborted);
    File.downloadFileAsync(url, destinationFile, {
      idempotent: true,
      signal,
      onProgress({ bytesWritten }) {
        if (!signal.aborted) onProgress(Number(bytesWritten));
      },
    })
      .then(() => resolve())
      .catch((error) => reject(addHttpStatus(error)))
      .finally(() => signal.removeEventListener('abort', rejectAsAborted));
  });
}

/**
 * Creates the file system adapter. Paths are relative to the document directory, whose absolute
 * location changes between iOS app updates. Writers create parent directories and overwrite.
 */
export function createFileSystemAdapter() {
  return {
    getFileUri: (path) => getFile(path).uri,
    getFreeSpaceBytes: () => Paths.availableDiskSpace,
    readText: async (path) => getFile(path).text(),
    writeText: async (path, text) => prepareDestinationFile(path).write(text),
    downloadFile,

    async getFileSize(path) {
      const file = getFile(path);
      return file.exists ? file.size : null;
    },

    async computeMd5(path) {
      const { md5 } = getFile(path);
      if (!md5) throw new Error(`Cannot compute md5: path=${path} is missing or unreadable`);
      return md5;
    },

    async readFirstBytes(path, byteCount) {
      const fileHandle = getFile(path).open(FileMode.ReadOnly);
      try {
        return fileHandle.readBytes(byteCount);
      } finally {
        fileHandle.close();
      }
    },

    async copyFile(sourcePath, destinationPath) {
      await getFile(sourcePath).copy(prepareDestinationFile(destinationPath), { overwrite: true });
    },

    async moveFile(sourcePath, destinationPath) {
      await getFile(sourcePath).move(prepareDestinationFile(destinationPath), { overwrite: true });
    },

    async deletePath(path) {
      const directory = getDirectory(path);
      const entry = directory.exists ? directory : getFile(path);
      if (entry.exists) entry.delete();
    },

    async listDirectory(path) {
      const directory = getDirectory(path);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
  };
}
