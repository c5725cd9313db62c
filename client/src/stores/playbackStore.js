import { createStore } from 'zustand/vanilla';

/** Creates the in-memory store of the narration that is in the player. */
export function createPlaybackStore() {
  return createStore(() => ({
    // 'idle' | 'loading' | 'playing' | 'paused' | 'ended' | 'error'
    status: 'idle',
    // 'single' | 'all' (continues in station order) | 'sample' (records no visit state)
    mode: 'single',
    tour: null,
    station: null,
    positionSec: 0,
  }));
}
