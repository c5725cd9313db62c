import { createCatalogueClient } from './CatalogueClient';
import { createCatalogueService } from './catalogueService';
import { createDownloadRecords } from './downloadRecords';
import { createDownloadService } from './downloadService';
import { createPackCleanup } from './packCleanup';
import { createPackDownloader } from './packDownloader';
import { createPackLibrary } from './packLibrary';
import { createPackStorage } from './packStorage';
import { createPackTransfer } from './packTransfer';
import { readIsOnline } from './readIsOnline';
import { restorePacks } from './restorePacks';
import { createTransferQueue } from './transferQueue';

/**
 * Wires the catalogue and download services. A download travels one way:
 * downloadService -> transferQueue -> packDownloader -> packTransfer -> fileTransfer, and
 * packLibrary installs the result.
 */
export function createPackServices({ adapters, stores }) {
  const { appState, config, fileSystem, network } = adapters;
  const catalogueClient = createCatalogueClient({ network, catalogueUrl: config.catalogueUrl });
  const catalogue = createCatalogueService({ adapters, stores, catalogueClient });
  const records = createDownloadRecords(stores);
  const packStorage = createPackStorage(fileSystem);
  const library = createPackLibrary({ adapters, stores, records, packStorage });
  const cleanup = createPackCleanup({ stores, records, packStorage });
  const packTransfer = createPackTransfer({ fileSystem, records, packStorage, library });
  const downloader = createPackDownloader({
    stores,
    records,
    catalogue,
    catalogueClient,
    packStorage,
    packTransfer,
  });
  const queue = createTransferQueue({ adapters, stores, records, downloader, cleanup });
  const downloads = createDownloadService({ records, catalogue, queue, library, cleanup });

  function handleConnectivity(isOnline) {
    stores.device.setState({ isOnline });
    if (isOnline) {
      catalogue.retryFailedRefresh();
      queue.resumeAutomatically();
    } else {
      queue.pauseForOffline();
    }
  }

  const checkConnectivity = () => readIsOnline(network).then(handleConnectivity);

  /** Call once the persisted stores are hydrated. Waits for the disk, never for the network. */
  async function initializePacks() {
    catalogue.refreshCatalogue();
    await restorePacks({ stores, packStorage, library, cleanup }).catch((error) => {
      // The records and files stay, and Repair reads each pack again.
      console.warn('restorePacks failed', error);
      const { installedPacks } = stores.downloads.getState();
      stores.library.setState({ damagedPackKeys: Object.keys(installedPacks) });
    });
    cleanup.watchOpenTours();
    network.subscribe(handleConnectivity);
    // A suspended app receives no network events.
    appState.subscribe((isForeground) => {
      if (isForeground) checkConnectivity();
    });
    checkConnectivity();
  }

  return { catalogue, downloads, initializePacks };
}
