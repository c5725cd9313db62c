import { Platform } from 'react-native';

import { createFakeNetwork } from '../fakes/fakeNetwork';
import { flushPromises } from '../support/flushPromises';

/** Mocks expo-network, and the connection to `host`, a fake pack host. */
export function createNetworkMock(host) {
  const network = createFakeNetwork(host);
  let connection = 'online';

  function getNetworkState() {
    const isConnected = connection !== 'offline';
    // Only Android checks that the connection reaches the internet.
    const isInternetReachable = Platform.OS === 'ios' ? isConnected : connection === 'online';
    return { isConnected, isInternetReachable };
  }

  const expoNetwork = {
    getNetworkStateAsync: async () => getNetworkState(),
    addNetworkStateListener: (listener) => ({
      remove: network.subscribe(() => listener(getNetworkState())),
    }),
  };

  const controls = {
    fetch: network.fetch,
    sendRequest: network.sendRequest,

    /** `nextConnection` is 'online', 'offline' or 'lan_only'. */
    async setConnection(nextConnection) {
      connection = nextConnection;
      network.setOnline(connection !== 'offline');
      await flushPromises();
    },
  };

  return { controls, modules: { 'expo-network': expoNetwork } };
}
