import { createStore } from 'zustand/vanilla';

import { createWalkStore } from './walker/routeWalker';

const DEVICE_STORAGE_KEY = 'preview-device';

export const DEFAULT_FREE_SPACE_BYTES = 32_000_000_000;

/** The simulated phone's settings, which survive a reload as a phone's survive a relaunch. */
function createDeviceStore() {
  const store = createStore(() => ({
    isOnline: true,
    isNetworkSlow: false,
    locationPermission: 'undetermined',
    clockOffsetMs: 0,
    freeSpaceBytes: DEFAULT_FREE_SPACE_BYTES,
    isMailAvailable: true,
    ...JSON.parse(localStorage.getItem(DEVICE_STORAGE_KEY)),
  }));
  store.subscribe((state) => localStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify(state)));
  return store;
}

/** Creates the state that the simulated adapters and the control panel share. */
export function createPreviewStores({ fontScale }) {
  return {
    device: createDeviceStore(),
    display: createStore(() => ({ fontScale })),
    panel: createStore(() => ({ isOpen: false, lastMail: null, statusMessage: null })),
    walk: createWalkStore(),
  };
}
