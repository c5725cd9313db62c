import { posix } from 'node:path';
import { Platform } from 'react-native';

import { computeContentMd5, createContent, truncateContent } from '../fakes/fakeFileContent';

const DOCUMENT_PATH = '/documents';
const FILE_SCHEME = 'file://';

/** Mocks expo-file-system in memory. Downloads take their content from `sendRequest`. */
export function createFileSystemMock({ sendRequest }) {
  const files = new Map();
  const directories = new Set([DOCUMENT_PATH]);
  // downloadFault stops a download halfway: 'disconnect' rejects it and 'hang' never settles it.
  const state = { freeSpaceBytes: 10_000_000_000, downloadFault: null, openHandleCount: 0 };

  const listPaths = () => [...directories, ...files.keys()];

  function readFile(path) {
    if (!files.has(path)) throw new Error(`No such file: path=${path}`);
    return files.get(path);
  }

  function writeFile(file, content) {
    file.requireParentDirectory();
    files.set(file.path, content);
  }

  class Entry {
    constructor(parent, relativePath) {
      this.path = posix.resolve(parent.path, relativePath);
      this.uri = FILE_SCHEME + this.path;
      this.name = posix.basename(this.path);
    }

    get parentDirectory() {
      return new Directory(this, '..');
    }

    requireParentDirectory() {
      if (!this.parentDirectory.exists) throw new Error(`No parent directory: path=${this.path}`);
    }

    delete() {
      if (!this.exists) throw new Error(`Unable to delete: path=${this.path} does not exist`);
      for (const path of listPaths().filter((path) => `${path}/`.startsWith(`${this.path}/`))) {
        files.delete(path);
        directories.delete(path);
      }
    }
  }

  class Directory extends Entry {
    get exists() {
      return directories.has(this.path);
    }

    create({ intermediates, idempotent }) {
      if (this.exists && idempotent) return;
      if (this.exists) throw new Error(`Directory already exists: path=${this.path}`);
      if (intermediates) this.parentDirectory.create({ intermediates, idempotent: true });
      this.requireParentDirectory();
      directories.add(this.path);
    }

    list() {
      if (!this.exists) throw new Error(`No such directory: path=${this.path}`);
      const childPaths = listPaths().filter((path) => posix.dirname(path) === this.path);
      return childPaths.map((path) => new Entry(this, path));
    }
  }

  class File extends Entry {
    static async downloadFileAsync(url, destination, { idempotent, signal, onProgress }) {
      // The request ignores `signal`, because the native side can miss an early abort.
      const { status, content } = await sendRequest(url, new AbortController().signal);
      if (status !== 200) {
        const separator = Platform.OS === 'android' ? ': ' : ' ';
        throw new Error(`Unable to download a file: response has status${separator}${status}`);
      }
      if (destination.exists && !idempotent) throw new Error('Destination already exists');

      const firstHalf = truncateContent(content, 0.5);
      // Android streams into the destination. iOS moves a completed file there.
      if (Platform.OS === 'android') writeFile(destination, firstHalf);
      onProgress({ bytesWritten: firstHalf.sizeBytes, totalBytes: -1 });

      if (state.downloadFault === 'hang') await new Promise(() => {});
      if (state.downloadFault === 'disconnect') throw new Error('The network connection was lost');
      if (signal.aborted) throw new Error('The operation was aborted.');
      writeFile(destination, content);
      onProgress({ bytesWritten: content.sizeBytes, totalBytes: content.sizeBytes });
      return destination;
    }

    get exists() {
      return files.has(this.path);
    }

    get size() {
      return files.get(this.path)?.sizeBytes ?? null;
    }

    get md5() {
      return this.exists ? computeContentMd5(readFile(this.path)) : null;
    }

    async text() {
      return readFile(this.path).body.toString();
    }

    write(text) {
      writeFile(this, createContent(text));
    }

    open() {
      const content = readFile(this.path);
      state.openHandleCount += 1;
      return {
        readBytes: (byteCount) => Uint8Array.from(content.body.subarray(0, byteCount)),
        close() {
          state.openHandleCount -= 1;
        },
      };
    }

    async copy(destination, { overwrite } = {}) {
      // The native call is asynchronous: nothing has changed when it returns its promise.
      await Promise.resolve();
      if (destination.exists && !overwrite) throw new Error('Destination already exists');
      writeFile(destination, readFile(this.path));
    }

    async move(destination, options) {
      await this.copy(destination, options);
      this.delete();
      Object.assign(this, destination);
    }
  }

  const Paths = {
    document: new Directory({ path: '/' }, DOCUMENT_PATH),
    get availableDiskSpace() {
      return state.freeSpaceBytes;
    },
  };

  return {
    controls: { state, hasFile: (uri) => files.has(uri.slice(FILE_SCHEME.length)) },
    modules: { 'expo-file-system': { Directory, File, FileMode: { ReadOnly: 'r' }, Paths } },
  };
}
