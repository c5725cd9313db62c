import { createEmitter } from '../../client/src/utils/createEmitter';

/** Creates a network adapter whose requests reach `host`, a fake pack host. It starts online. */
export function createFakeNetwork(host) {
  const connectivityEmitter = createEmitter();
  const pendingRejections = new Set();
  let isOnline = true;

  /** Resolves to the host's `{ status, content }`. The fake file system downloads through it. */
  function sendRequest(url, signal) {
    return new Promise((resolve, reject) => {
      if (signal.aborted) throw new Error(`Request aborted: url=${url}`);
      if (!isOnline) throw new Error(`Unable to resolve host: url=${url}`);
      signal.addEventListener('abort', () => reject(new Error(`Request aborted: url=${url}`)));
      pendingRejections.add(reject);
      host
        .handleRequest(url)
        .then(resolve, reject)
        .then(() => pendingRejections.delete(reject));
    });
  }

  return {
    getIsOnline: async () => isOnline,
    subscribe: connectivityEmitter.subscribe,
    async fetch(url, { signal }) {
      const { status, content } = await sendRequest(url, signal);
      return {
        ok: status === 200,
        status,
        headers: new Map([['Content-Length', String(content.sizeBytes)]]),
        text: async () => content.body.toString(),
      };
    },

    sendRequest,
    /** Notifies the listeners. Going offline also cuts the pending requests. */
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      if (!isOnline) pendingRejections.forEach((reject) => reject(new Error('Connection lost')));
      connectivityEmitter.emit(isOnline);
    },
    /** Changes the connectivity without an event, as while the app is suspended. */
    setOnlineSilently(nextIsOnline) {
      isOnline = nextIsOnline;
    },
  };
}
