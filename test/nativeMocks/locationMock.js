import { AppState, Platform } from 'react-native';

import { flushPromises } from '../support/flushPromises';

const ACCURACY = { Balanced: 3, High: 4, Highest: 5, BestForNavigation: 6 };

/** Mocks expo-location and expo-task-manager after LocationModule.swift and LocationModule.kt. */
export function createLocationMock() {
  const isIos = Platform.OS === 'ios';
  const taskExecutors = new Map();
  const state = {
    // 'undetermined', 'granted', 'approximate' or 'denied'
    permission: 'undetermined',
    permissionDialogResult: 'granted',
    areServicesEnabled: true,
    // { name, options }. It survives process death, so a test may set it before launch.
    registeredTask: null,
    headingCallbacks: new Set(),
  };

  function getPermission() {
    const permission = isIos && !state.areServicesEnabled ? 'denied' : state.permission;
    const isApproximate = permission === 'approximate';
    const status = isApproximate ? 'granted' : permission;
    const details = isIos
      ? { ios: { accuracy: isApproximate ? 'reduced' : 'full' } }
      : { android: { accuracy: isApproximate ? 'coarse' : 'fine' } };
    return { status, granted: status === 'granted', ...details };
  }

  function requirePermission() {
    if (!getPermission().granted) throw new Error('Not authorized to use location services');
  }

  const expoLocation = {
    Accuracy: ACCURACY,
    getForegroundPermissionsAsync: async () => getPermission(),
    hasServicesEnabledAsync: async () => state.areServicesEnabled,
    hasStartedLocationUpdatesAsync: async (name) => state.registeredTask?.name === name,

    async requestForegroundPermissionsAsync() {
      if (state.permission === 'undetermined') state.permission = state.permissionDialogResult;
      return getPermission();
    },

    async startLocationUpdatesAsync(name, options) {
      requirePermission();
      if (!isIos && !options.foregroundService) {
        throw new Error('Not authorized to use background location services');
      }
      if (!isIos && AppState.currentState !== 'active') {
        throw new Error('Foreground service cannot be started in the background');
      }
      state.registeredTask = { name, options };
    },

    async stopLocationUpdatesAsync(name) {
      if (state.registeredTask?.name !== name) throw new Error(`Task '${name}' not found`);
      state.registeredTask = null;
    },

    async watchHeadingAsync(callback) {
      if (isIos) requirePermission();
      else state.headingCallbacks.clear();
      if (getPermission().granted) state.headingCallbacks.add(callback);
      return { remove: () => state.headingCallbacks.delete(callback) };
    },
  };

  async function runTask(taskBody) {
    if (state.registeredTask) await taskExecutors.get(state.registeredTask.name)(taskBody);
    await flushPromises();
  }

  const controls = {
    state,

    /** Delivers one batch to the registered task, if there is one. */
    deliverFixes(fixes) {
      const locations = fixes.map(({ lat, lng, accuracyM, timestampMs }) => ({
        coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
        timestamp: timestampMs,
      }));
      return runTask({ data: { locations }, error: null });
    },

    deliverError: (message) => runTask({ data: null, error: { code: 0, message } }),
    emitHeading: (heading) => state.headingCallbacks.forEach((callback) => callback(heading)),
  };

  const expoTaskManager = { defineTask: (name, executor) => taskExecutors.set(name, executor) };
  return {
    controls,
    modules: { 'expo-location': expoLocation, 'expo-task-manager': expoTaskManager },
  };
}
