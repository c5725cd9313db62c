import { sumSizeBytes } from '@sacbe/pack-format';

import { createTransfer } from '../../domain/transferRules';

const compareNewestFirst = (first, second) =>
  second.packVersion - first.packVersion || second.completedAt - first.completedAt;

/** Keeps the files of a pack whose tour cannot be read, so that Retry fetches only the rest. */
function createFailedTransfer(pack) {
  const { directory } = pack;
  return { ...createTransfer(pack), directory, state: 'failed', error: { code: 'corrupt_file' } };
}

/** Reconciles the stored records with the disk, loads the library and deletes orphan files. */
export async function restorePacks({ stores, packStorage, library, cleanup }) {
  const stored = stores.downloads.getState();
  const installedPacks = {};
  const tours = {};
  const transfers = {};
  const bytesDoneByPack = {};

  /** Returns the finished packs that are on disk: the recorded one first, then the newest. */
  async function listFinishedPacks(packKey) {
    const directories = await packStorage.listDirectories(packKey);
    const markers = await Promise.all(directories.map(packStorage.readMarker));
    const markedPacks = markers.filter(Boolean).sort(compareNewestFirst);
    return [stored.installedPacks[packKey], ...markedPacks].filter((pack) =>
      directories.includes(pack?.directory),
    );
  }

  async function restoreInstalledPack(packKey, finishedPacks) {
    for (const pack of finishedPacks) {
      const manifest = await packStorage.readManifest(pack.directory);
      const tour = await library.loadTour(pack, manifest).catch(() => null);
      if (tour) {
        installedPacks[packKey] = pack;
        tours[packKey] = tour;
        return;
      }
    }
  }

  async function measureBytesDone(directory) {
    const manifest = directory && (await packStorage.readManifest(directory));
    if (!manifest) return 0;
    const missingFiles = await packStorage.findMissingFiles(directory, manifest);
    return sumSizeBytes(manifest.files) - sumSizeBytes(missingFiles);
  }

  async function restoreTransfer(packKey, transfer) {
    const bytesDone = await measureBytesDone(transfer.directory);
    const isInstalled = transfer.directory === installedPacks[packKey]?.directory;
    if (isInstalled && bytesDone === transfer.bytesTotal) return;

    const wasRunning = transfer.state === 'queued' || transfer.state === 'downloading';
    transfers[packKey] = wasRunning
      ? { ...transfer, bytesDone, state: 'paused', pauseReason: 'interrupted' }
      : { ...transfer, bytesDone };
    bytesDoneByPack[packKey] = bytesDone;
  }

  async function restorePack(packKey) {
    const finishedPacks = await listFinishedPacks(packKey);
    await restoreInstalledPack(packKey, finishedPacks);
    const isUnreadable = finishedPacks.length > 0 && !installedPacks[packKey];
    const transfer = isUnreadable
      ? createFailedTransfer(finishedPacks[0])
      : stored.transfers[packKey];
    if (transfer) await restoreTransfer(packKey, transfer);
  }

  const packKeysOnDisk = await packStorage.listPackKeys();
  const recordedPackKeys = Object.keys({ ...stored.installedPacks, ...stored.transfers });
  for (const packKey of stored.isAuthoritative ? recordedPackKeys : packKeysOnDisk) {
    await restorePack(packKey);
  }

  stores.library.setState({ tours });
  stores.transferProgress.setState({ bytesDoneByPack });
  await stores.downloads.setState({ installedPacks, transfers, isAuthoritative: true });
  await Promise.all(Object.keys(installedPacks).map(library.verifyPack));
  await Promise.all(packKeysOnDisk.map(cleanup.deleteUnusedFiles));
}
