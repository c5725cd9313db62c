import { createFakeFileSystem } from '../../../test/fakes/fakeFileSystem';
import { createFakeNetwork } from '../../../test/fakes/fakeNetwork';
import { createFakePackHost, PACK_FILE_PATTERN } from '../../../test/fakes/fakePackHost';
import { createFakeStorage } from '../../../test/fakes/fakeStorage';
import { flushPromises } from '../../../test/support/flushPromises';
import { getDownloadState } from '../../src/domain/downloadState';
import { getPackKey } from '../../src/domain/packKey';
import { createPackServices } from '../../src/services/downloads/createPackServices';
import { createStores, hydrateStores } from '../../src/stores/createStores';

export const SITE_ID = 'tulum';
export const TIMEOUT_MS = 15_000;
// Three files for each of 16 stations, the cover, the plan and tour.json.
export const PACK_FILE_COUNT = 51;

/** Creates one run of the app. Once it is killed, its adapter calls never take effect or settle. */
function createAppProcess() {
  let remainingCallCount = Infinity;
  const isAlive = () => remainingCallCount > 0;

  function guardFunction(callback) {
    return (...parameters) => {
      if (!isAlive()) return new Promise(() => {});
      remainingCallCount -= 1;
      return callback(...parameters);
    };
  }

  return {
    isAlive,
    guardAdapter: (adapter) =>
      new Proxy(adapter, { get: (target, methodName) => guardFunction(target[methodName]) }),
    killAfterCalls(callCount) {
      remainingCallCount = Math.min(remainingCallCount, callCount);
    },
  };
}

/** Creates a fake device and host. `launch` starts the pack services, killing any earlier run. */
export function createHarness(host = createFakePackHost()) {
  const network = createFakeNetwork(host);
  const fileSystem = createFakeFileSystem(network);
  const storage = createFakeStorage();
  const getRecords = () => harness.stores.downloads.getState();
  let nowMs = 0;
  let appStateListener;

  const harness = {
    host,
    network,
    fileSystem,
    storage,

    async launch() {
      harness.appProcess?.killAfterCalls(0);
      const appProcess = createAppProcess();
      const stores = createStores(appProcess.guardAdapter(storage));
      const adapters = {
        config: { catalogueUrl: host.catalogueUrl },
        clock: { getNowMs: () => (nowMs += 1) },
        appState: { subscribe: (listener) => (appStateListener = listener) },
        network: appProcess.guardAdapter(network),
        fileSystem: appProcess.guardAdapter(fileSystem),
      };
      const { initializePacks, ...services } = createPackServices({ adapters, stores });
      Object.assign(harness, services, { appProcess, stores });
      await hydrateStores(stores);
      await initializePacks();
      await flushPromises();
    },

    async returnToForeground() {
      appStateListener(false);
      appStateListener(true);
      await flushPromises();
    },

    async setOnline(isOnline) {
      network.setOnline(isOnline);
      await flushPromises();
    },

    downloadPack: (lang = 'en') => harness.downloads.startDownload(SITE_ID, lang),

    /** Starts the English download, which stalls at `fraction`. Later requests are served. */
    async downloadFraction(fraction) {
      const releaseFiles = host.holdAfterBytes(host.getPack(SITE_ID, 'en').sizeBytes * fraction);
      const completion = harness.downloadPack();
      await flushPromises();
      host.clearFaults();
      return { releaseFiles, completion };
    },

    async publishUpdate(options) {
      const pack = host.publishPack(SITE_ID, 'en', options);
      await harness.catalogue.refreshCatalogue();
      return pack;
    },

    getInstalledPack: (lang = 'en') => getRecords().installedPacks[getPackKey(SITE_ID, lang)],
    getTransfer: (lang = 'en') => getRecords().transfers[getPackKey(SITE_ID, lang)],
    getTour: (lang = 'en') => harness.stores.library.getState().tours[getPackKey(SITE_ID, lang)],
    getBytesDone: (lang = 'en') =>
      harness.stores.transferProgress.getState().bytesDoneByPack[getPackKey(SITE_ID, lang)],

    getState: (lang = 'en') =>
      getDownloadState({
        cataloguePack: harness.catalogue.findPack(SITE_ID, lang),
        installedPack: harness.getInstalledPack(lang),
        transfer: harness.getTransfer(lang),
      }),

    listRequestedFiles: () => host.requestedUrls.filter((url) => PACK_FILE_PATTERN.test(url)),
    listVerifiedFiles: () => fileSystem.listFilePaths().filter((path) => path.includes('/files/')),

    readFirstAudio: () =>
      fileSystem.readUri(harness.getTour().stations[0].audioUri).body.toString(),

    /** Returns true when every file that `tour` names exists. */
    isPlayable(tour) {
      const stationUris = tour.stations.flatMap(({ audioUri, photos }) => [
        audioUri,
        ...photos.map((photo) => photo.uri),
      ]);
      const uris = [tour.coverUri, tour.planUri, ...tour.previewUris, ...stationUris];
      return uris.every(fileSystem.readUri);
    },
  };
  return harness;
}

/** Returns a launched harness with the catalogue loaded. */
export async function launchHarness(host) {
  const harness = createHarness(host);
  await harness.launch();
  return harness;
}

/** Returns a launched harness with the English pack installed and an empty request log. */
export async function launchHarnessWithPack() {
  const harness = await launchHarness();
  await harness.downloadPack();
  harness.host.clearRequestLog();
  return harness;
}
