import { AppState } from 'react-native';

import { createEmitter } from '../../client/src/utils/createEmitter';
import { flushPromises } from '../support/flushPromises';

/** Gives the Jest preset's inert AppState a current state and change events. */
export function installAppStateMock() {
  const emitters = { change: createEmitter(), focus: createEmitter() };
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((eventName, listener) => ({
    remove: emitters[eventName].subscribe(listener),
  }));

  return {
    /** `state` is 'active', 'inactive' or 'background'. A locked screen is 'background'. */
    async setState(state) {
      AppState.currentState = state;
      emitters.change.emit(state);
      await flushPromises();
    },

    async closeQuickSettings() {
      emitters.focus.emit();
      await flushPromises();
    },
  };
}
