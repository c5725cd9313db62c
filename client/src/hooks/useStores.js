import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from './useServices';

/** Returns a hook that selects from one store and re-renders when the selection differs shallowly. */
function createStoreHook(storeName) {
  return function useStoreSelection(selectState) {
    return useStore(useServices().stores[storeName], useShallow(selectState));
  };
}

export const useCatalogueStore = createStoreHook('catalogue');
export const useCatalogueRequestStore = createStoreHook('catalogueRequest');
export const useDeviceStore = createStoreHook('device');
export const useDownloadsStore = createStoreHook('downloads');
export const useFeedbackStore = createStoreHook('feedback');
export const useLibraryStore = createStoreHook('library');
export const usePlaybackStore = createStoreHook('playback');
export const useSettingsStore = createStoreHook('settings');
export const useTourStore = createStoreHook('tour');
export const useTransferProgressStore = createStoreHook('transferProgress');
export const useVisitsStore = createStoreHook('visits');
