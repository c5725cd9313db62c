import { Platform } from 'react-native';

import { flushPromises } from './flushPromises';

/** Mocks expo-network, and a server that answers with `handleRequest(url, init)` while online. */
export function createNetworkMock({ handleRequest }) {
  const listeners = new Set();
  let connection = 'online';

  function getNetworkState() {
    const isConnected = connection !== 'offline';
    // Only Android checks that the connection reaches the internet.
    const isInternetReachable = Platform.OS === 'ios' ? isConnected : connection === 'online';
    return { isConnected, isInternetReachable };
  }

  const expoNetwork = {
    getNetworkStateAsync: async () => getNetworkState(),
    addNetworkStateListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  const controls = {
    /** `nextConnection` is 'online', 'offline' or 'lan_only'. */
    async setConnection(nextConnection) {
      connection = nextConnection;
      listeners.forEach((listener) => listener(getNetworkState()));
      await flushPromises();
    },

    async fetchResponse(url, init) {
      if (connection === 'offline') throw new Error(`fetch failed: url=${url} is unreachable`);
      return handleRequest(url, init);
    },
  };

  return { controls, modules: { 'expo-network': expoNetwork } };
}
