import { AppState } from 'react-native';

/** Creates the adapter that reports moves between the foreground and the background. */
export function createAppStateAdapter() {
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (state) => {
        listener(state === 'active');
      });
      return () => subscription.remove();
    },
  };
}
