import { createStore } from 'zustand/vanilla';

/** Creates the walker's observable state. `station` is the one it is at or heading for. */
export function createWalkStore() {
  return createStore(() => ({
    isRunning: false,
    isAtStation: false,
    station: null,
    speedMultiplier: 4,
    gpsNoiseM: 0,
  }));
}
