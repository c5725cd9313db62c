import { createStore } from 'zustand/vanilla';

/** Creates the store of the feedback draft, which outlives its screen but is never persisted. */
export function createFeedbackStore() {
  return createStore(() => ({
    rating: null,
    category: 'content',
    siteId: null,
    stationId: null,
    text: '',
  }));
}
