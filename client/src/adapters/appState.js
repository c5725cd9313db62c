import { AppState, Platform } from 'react-native';

/** Creates the adapter that reports moves between the foreground and the background. */
export function createAppStateAdapter() {
  return {
    subscribe(listener) {
      const subscriptions = [
        AppState.addEventListener('change', (state) => listener(state === 'active')),
      ];
      // Android's quick settings can switch location or the network without a change of state.
      if (Platform.OS === 'android') {
        subscriptions.push(AppState.addEventListener('focus', () => listener(true)));
      }
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
