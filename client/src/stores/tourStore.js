import { createStore } from 'zustand/vanilla';

/** Creates the in-memory store of the running tour. Location fixes are never persisted. */
export function createTourStore() {
  return createStore(() => ({
    activeTour: null,
    wasOnlineAtStart: false,
    isAutoPlaySelected: false,
    // 'pending' | 'granted' | 'approximate' | 'denied' | 'services_off' | 'unavailable'
    locationAccess: 'pending',
    latestFix: null,
    latestAccurateFix: null,
    // The latest station that triggered, whether it started or was queued.
    arrivalStation: null,
    queuedStation: null,
    finalStationFinishCount: 0,
  }));
}
