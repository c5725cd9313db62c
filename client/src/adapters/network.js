import * as Network from 'expo-network';

// isInternetReachable is not used: Android reports false behind a captive portal and on a
// LAN-only network, where a request must still be made to get the right error or the file.
const getIsConnected = (networkState) => networkState.isConnected === true;

/** Creates the adapter for connectivity and HTTP requests. */
export function createNetworkAdapter() {
  return {
    getIsOnline: async () => getIsConnected(await Network.getNetworkStateAsync()),

    subscribe(listener) {
      const subscription = Network.addNetworkStateListener((networkState) => {
        listener(getIsConnected(networkState));
      });
      return () => subscription.remove();
    },

    fetch: (url, init) => fetch(url, init),
  };
}
