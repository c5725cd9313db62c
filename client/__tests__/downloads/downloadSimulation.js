import { computeContentMd5, createContent } from '../../../test/fakes/fakeFileContent';
import { createFakePackHost } from '../../../test/fakes/fakePackHost';
import { flushPromises } from '../../../test/support/flushPromises';
import { createHarness, SITE_ID } from './downloadHarness';

const LANGUAGES = ['en', 'de'];
// Every publication changes two files without changing their size, so a mixed pack is detectable.
const REVISED_PATHS = ['audio/welcome.m4a', 'audio/wall.m4a'];
const REVISED_SIZE_BYTES = 100;

/** Drives the pack services through arbitrary steps, and reports each broken invariant. */
export async function createDownloadSimulation() {
  const harness = createHarness(createFakePackHost({ siteIds: [SITE_ID], languageCodes: [] }));
  const { fileSystem, host, network, storage } = harness;
  const violations = [];
  // URLs whose file the current transfer has fetched and verified.
  const verifiedUrls = { en: new Set(), de: new Set() };
  // Languages that finished installing and have not been deleted since.
  const retainedLanguages = new Set();
  // Languages that this process has deleted and not been asked to download since.
  const deletedLanguages = new Set();
  let lang = 'en';
  let revision = 0;
  let haveWritesFailed = false;

  function publishPack(packLang, version) {
    revision += 1;
    function editContents(contents) {
      for (const path of REVISED_PATHS) {
        contents.set(path, createContent(`${packLang} ${path} ${revision}`, REVISED_SIZE_BYTES));
      }
    }
    host.publishPack(SITE_ID, packLang, { version, stationCount: 2, editContents });
  }

  function watchForRepeatedFetches() {
    const { downloadFile, moveFile } = fileSystem;
    const downloadsByPath = new Map();
    const getVerifiedUrls = (url) => verifiedUrls[url.split('/').at(-2)];
    fileSystem.downloadFile = (request) => {
      const { url, path } = request;
      if (getVerifiedUrls(url).has(url)) violations.push(`verified file fetched again: url=${url}`);
      downloadsByPath.set(path, {
        url,
        appProcess: harness.appProcess,
        verified: getVerifiedUrls(url),
      });
      return downloadFile(request);
    };
    fileSystem.moveFile = (sourcePath, destinationPath) => {
      const download = downloadsByPath.get(sourcePath);
      if (download?.appProcess === harness.appProcess) download.verified.add(download.url);
      return moveFile(sourcePath, destinationPath);
    };
  }

  function clearVerifiedUrls(packLang) {
    verifiedUrls[packLang] = new Set();
  }

  function matchesManifest({ directory }) {
    const readFile = (path) => fileSystem.readUri(fileSystem.getFileUri(`${directory}/${path}`));
    const manifest = JSON.parse(readFile('manifest.json').body);
    return manifest.files.every(({ path, md5 }) => {
      const content = readFile(`files/${path}`);
      return content !== null && computeContentMd5(content) === md5;
    });
  }

  function checkPack(packLang) {
    const pack = harness.getInstalledPack(packLang);
    const transfer = harness.getTransfer(packLang);
    const isIntact = pack && matchesManifest(pack) && harness.isPlayable(harness.getTour(packLang));
    if (pack && !isIntact) violations.push(`installed pack is not intact: lang=${packLang}`);
    if (!pack && retainedLanguages.has(packLang)) violations.push(`pack lost: lang=${packLang}`);
    if ((pack || transfer) && deletedLanguages.has(packLang)) {
      violations.push(`deleted pack has a record: lang=${packLang}`);
    }
    if (transfer) return;
    clearVerifiedUrls(packLang);
    if (pack) retainedLanguages.add(packLang);
  }

  function checkOrphanFiles() {
    const owners = LANGUAGES.flatMap((code) => [
      harness.getInstalledPack(code),
      harness.getTransfer(code),
    ]);
    for (const path of fileSystem.listFilePaths()) {
      const hasOwner = owners.some((owner) => path.startsWith(`${owner?.directory}/`));
      if (!hasOwner) violations.push(`orphan file: path=${path}`);
    }
  }

  async function relaunchApp() {
    harness.appProcess.killAfterCalls(0);
    await flushPromises();
    // A transfer whose record was never stored starts again.
    if (haveWritesFailed) LANGUAGES.forEach(clearVerifiedUrls);
    haveWritesFailed = false;
    deletedLanguages.clear();
    storage.restoreWrites();
    await harness.launch();
    checkOrphanFiles();
  }

  const actions = {
    startDownload() {
      deletedLanguages.delete(lang);
      harness.downloadPack(lang);
    },
    pauseDownload: () => harness.downloads.pauseDownload(SITE_ID, lang),
    cancelDownload() {
      clearVerifiedUrls(lang);
      harness.downloads.cancelDownload(SITE_ID, lang);
    },
    deletePack() {
      clearVerifiedUrls(lang);
      retainedLanguages.delete(lang);
      deletedLanguages.add(lang);
      harness.downloads.deletePack(SITE_ID, lang);
    },
    async startUpdate() {
      const { catalogue, appProcess } = harness;
      publishPack(lang);
      await catalogue.refreshCatalogue();
      if (appProcess.isAlive()) actions.startDownload();
    },
    publishVersion: () => publishPack(lang),
    republishVersion: () => publishPack(lang, host.getPack(SITE_ID, lang).version),
    changeLanguage() {
      lang = LANGUAGES.find((code) => code !== lang);
    },
    disconnectNetwork: () => network.setOnline(false),
    restoreNetwork() {
      host.clearFaults();
      network.setOnline(true);
    },
    addFault: ({ urlPattern, fault }) => host.addFault(urlPattern, fault),
    failStorageWrites() {
      haveWritesFailed = true;
      storage.failWrites();
    },
    deleteStoredRecords() {
      harness.appProcess.killAfterCalls(0);
      storage.values.delete('sacbe.downloads');
    },
  };

  /**
   * Starts `step.action`, and lets the app run for `step.microtaskCount` microtasks, or until it is
   * idle when that is null. The process is killed after `step.remainingCallCount` adapter calls.
   */
  async function runStep(step) {
    if (step.remainingCallCount !== null)
      harness.appProcess.killAfterCalls(step.remainingCallCount);
    actions[step.action](step);
    if (step.microtaskCount === null) await flushPromises();
    for (let count = 0; count < step.microtaskCount; count += 1) await Promise.resolve();
    if (!harness.appProcess.isAlive()) await relaunchApp();
    LANGUAGES.forEach(checkPack);
  }

  LANGUAGES.forEach((code) => publishPack(code));
  watchForRepeatedFetches();
  await harness.launch();
  return { runStep, violations };
}
