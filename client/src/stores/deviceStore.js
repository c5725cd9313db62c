import { createStore } from 'zustand/vanilla';

/** Creates the in-memory store of device conditions that screens and services react to. */
export function createDeviceStore() {
  return createStore(() => ({
    isOnline: true,
    // Storage keys whose latest write failed.
    unsavedKeys: [],
  }));
}
