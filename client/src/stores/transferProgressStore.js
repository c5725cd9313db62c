import { createStore } from 'zustand/vanilla';

/** Creates the store of transfer progress. It is in memory, so progress costs no storage write. */
export function createTransferProgressStore() {
  return createStore(() => ({ bytesDoneByPack: {} }));
}
