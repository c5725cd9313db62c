import { createCatalogueRequestStore } from './catalogueRequestStore';
import { createCatalogueStore } from './catalogueStore';
import { createDeviceStore } from './deviceStore';
import { createDownloadsStore } from './downloadsStore';
import { createFeedbackStore } from './feedbackStore';
import { createLibraryStore } from './libraryStore';
import { createPlaybackStore } from './playbackStore';
import { createSettingsStore } from './settingsStore';
import { createTourStore } from './tourStore';
import { createTransferProgressStore } from './transferProgressStore';
import { createVisitsStore } from './visitsStore';

/** Wraps `storage` so that `setItem` resolves to whether it succeeded, and records a failure. */
function createMonitoredStorage(storage, deviceStore) {
  async function setItem(key, value) {
    const isSaved = await storage.setItem(key, value).then(
      () => true,
      () => false,
    );
    const otherKeys = deviceStore.getState().unsavedKeys.filter((unsavedKey) => unsavedKey !== key);
    deviceStore.setState({ unsavedKeys: isSaved ? otherKeys : [...otherKeys, key] });
    return isSaved;
  }

  return { getItem: (key) => storage.getItem(key), setItem };
}

/** Creates every store. The persisted ones hold their initial state until `hydrateStores`. */
export function createStores(storageAdapter) {
  const device = createDeviceStore();
  const storage = createMonitoredStorage(storageAdapter, device);
  return {
    catalogue: createCatalogueStore(storage),
    downloads: createDownloadsStore(storage),
    settings: createSettingsStore(storage),
    visits: createVisitsStore(storage),
    catalogueRequest: createCatalogueRequestStore(),
    device,
    feedback: createFeedbackStore(),
    library: createLibraryStore(),
    playback: createPlaybackStore(),
    tour: createTourStore(),
    transferProgress: createTransferProgressStore(),
  };
}

/** Loads the persisted stores from storage. */
export async function hydrateStores({ catalogue, downloads, settings, visits }) {
  const persistedStores = [catalogue, downloads, settings, visits];
  await Promise.all(persistedStores.map((store) => store.persist.rehydrate()));
}
