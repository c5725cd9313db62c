/** Creates a network adapter over real HTTP. Airplane mode also aborts the requests in flight. */
export function createSimulatedNetwork(deviceStore) {
  const createOfflineError = () => new TypeError('Network request failed: airplane mode is on');
  let connectionController = new AbortController();

  function subscribe(listener) {
    return deviceStore.subscribe(({ isOnline }, previousState) => {
      if (isOnline !== previousState.isOnline) listener(isOnline);
    });
  }

  subscribe((isOnline) => {
    if (isOnline) connectionController = new AbortController();
    else connectionController.abort(createOfflineError());
  });

  return {
    getIsOnline: async () => deviceStore.getState().isOnline,
    subscribe,

    async fetch(url, init) {
      if (!deviceStore.getState().isOnline) throw createOfflineError();
      const signals = [connectionController.signal, init?.signal].filter(Boolean);
      return fetch(url, { ...init, signal: AbortSignal.any(signals) });
    },
  };
}
