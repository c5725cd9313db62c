import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import { createWalkStore } from './walker/createWalkStore';

const DEVICE_STORAGE_KEY = 'preview-device';

export const DEFAULT_FREE_SPACE_BYTES = 32_000_000_000;

const DEFAULT_DEVICE_STATE = {
  isOnline: true,
  isNetworkSlow: false,
  locationPermission: 'undetermined',
  clockOffsetMs: 0,
  freeSpaceBytes: DEFAULT_FREE_SPACE_BYTES,
  isMailAvailable: true,
};

/** Creates the state that the simulated adapters and the control panel share. */
export function createPreviewStores({ fontScale }) {
  return {
    // Persisted in localStorage, because a phone's settings survive a relaunch of the app.
    device: createStore(persist(() => DEFAULT_DEVICE_STATE, { name: DEVICE_STORAGE_KEY })),
    display: createStore(() => ({ fontScale })),
    panel: createStore(() => ({ isOpen: false, lastMail: null, statusMessage: null })),
    walk: createWalkStore(),
  };
}
