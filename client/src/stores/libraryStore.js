import { createStore } from 'zustand/vanilla';

/** Creates the in-memory store of the installed packs' content. */
export function createLibraryStore() {
  return createStore(() => ({
    // By pack key. After initialization, every installed pack has an entry.
    tours: {},
    // Installed packs with a missing file.
    damagedPackKeys: [],
  }));
}
