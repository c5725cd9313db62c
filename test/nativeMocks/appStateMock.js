import { AppState } from 'react-native';

import { flushPromises } from '../support/flushPromises';

/** Gives the Jest preset's inert AppState a current state and change events. */
export function installAppStateMock() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

  return {
    /** `state` is 'active', 'inactive' or 'background'. A locked screen is 'background'. */
    async setState(state) {
      AppState.currentState = state;
      [...listeners].forEach((listener) => listener(state));
      await flushPromises();
    },
  };
}
