import { LANGUAGE_CODES } from '@sacbe/pack-format';

import { getPackKey } from '../../domain/packKey';
import { createTransfer } from '../../domain/transferRules';

/**
 * Creates the download actions that screens call. Each changes the stores synchronously, and any
 * promise that it returns resolves when the files have followed. None rejects.
 */
export function createDownloadService({ records, catalogue, queue, library, cleanup }) {
  function startTransfer(pack) {
    const packKey = getPackKey(pack.siteId, pack.lang);
    if (!records.getTransfer(packKey)) records.addTransfer(packKey, createTransfer(pack));
    return queue.startJob(packKey);
  }

  /** Starts, resumes or retries a download or an update. Resolves when the transfer stops. */
  function startDownload(siteId, lang) {
    const { version = 0, sizeBytes = 0 } = catalogue.findPack(siteId, lang) ?? {};
    return startTransfer({ siteId, lang, packVersion: version, sizeBytes });
  }

  /** Fetches the files that are missing from an installed pack. */
  function repairPack(siteId, lang) {
    const pack = records.getInstalledPack(getPackKey(siteId, lang));
    return pack ? startTransfer(pack) : startDownload(siteId, lang);
  }

  /** Removes the unfinished version. An installed version stays. */
  function cancelDownload(siteId, lang) {
    const packKey = getPackKey(siteId, lang);
    queue.abortJob(packKey);
    records.removeTransfer(packKey);
    return cleanup.deleteUnusedFiles(packKey);
  }

  /** Removes the installed version and any unfinished one. */
  function deletePack(siteId, lang) {
    const packKey = getPackKey(siteId, lang);
    if (records.getInstalledPack(packKey)) records.removeInstalledPack(packKey);
    return cancelDownload(siteId, lang);
  }

  async function deleteSite(siteId) {
    await Promise.all(LANGUAGE_CODES.map((lang) => deletePack(siteId, lang)));
  }

  return {
    startDownload,
    pauseDownload: (siteId, lang) => queue.pauseTransfer(getPackKey(siteId, lang), 'manual'),
    cancelDownload,
    deletePack,
    deleteSite,
    verifyPack: (siteId, lang) => library.verifyPack(getPackKey(siteId, lang)),
    repairPack,
  };
}
