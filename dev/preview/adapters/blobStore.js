import { createStore, del, entries, set } from 'idb-keyval';
import mime from 'mime/lite';

/** Creates a map from path to Blob that IndexedDB persists, with a blob URL for each entry. */
export function createBlobStore() {
  const database = createStore('preview-file-system', 'files');
  const filesByPath = new Map();

  function removeFromCache(path) {
    if (filesByPath.has(path)) URL.revokeObjectURL(filesByPath.get(path).url);
    filesByPath.delete(path);
  }

  function addToCache(path, blob) {
    removeFromCache(path);
    // Safari plays a blob URL only if the blob has the right type.
    const typedBlob = new Blob([blob], { type: mime.getType(path) ?? '' });
    filesByPath.set(path, { blob, url: URL.createObjectURL(typedBlob) });
  }

  const preloadPromise = entries(database).then((storedEntries) => {
    storedEntries.forEach(([path, blob]) => addToCache(path, blob));
  });

  return {
    /** Synchronous, and valid once any other method has resolved. */
    getUrl: (path) => filesByPath.get(path)?.url,

    async listPaths() {
      await preloadPromise;
      return [...filesByPath.keys()];
    },

    async getBlob(path) {
      await preloadPromise;
      return filesByPath.get(path)?.blob;
    },

    async setBlob(path, blob) {
      await preloadPromise;
      await set(path, blob, database);
      addToCache(path, blob);
    },

    async deleteBlob(path) {
      await preloadPromise;
      await del(path, database);
      removeFromCache(path);
    },
  };
}
