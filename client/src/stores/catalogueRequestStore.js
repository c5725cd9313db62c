import { createStore } from 'zustand/vanilla';

/** Creates the in-memory store of the latest catalogue request's status. */
export function createCatalogueRequestStore() {
  return createStore(() => ({ isLoading: false, errorCode: null }));
}
