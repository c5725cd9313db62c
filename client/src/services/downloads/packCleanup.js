import pLimit from 'p-limit';

import { getPackKey } from '../../domain/packKey';

/** Creates the only service that deletes pack files: those that nothing refers to any more. */
export function createPackCleanup({ stores, records, packStorage }) {
  const locksByPackKey = new Map();

  /** Runs `task` while no other task changes the files of `packKey`. */
  function runExclusively(packKey, task) {
    if (!locksByPackKey.has(packKey)) locksByPackKey.set(packKey, pLimit(1));
    return locksByPackKey.get(packKey)(task);
  }

  function listRetainedDirectories(packKey) {
    const installedPack = records.getInstalledPack(packKey);
    const openTours = [stores.tour.getState().activeTour, stores.playback.getState().tour];
    // An open tour keeps a version that an update has replaced, but not a deleted pack.
    const owners = installedPack ? [installedPack, ...openTours] : [];
    return [...owners, records.getTransfer(packKey)].map((owner) => owner?.directory);
  }

  /** Never rejects: what cannot be deleted now is deleted at the next launch. */
  function deleteUnusedFiles(packKey) {
    return runExclusively(packKey, async () => {
      const retainedDirectories = listRetainedDirectories(packKey);
      // If the process died before the write, a stored record would name deleted files.
      await records.waitForWrites();
      await packStorage.deleteDirectories(packKey, retainedDirectories);
    }).catch((error) => console.warn(`Cannot delete unused files: packKey=${packKey}`, error));
  }

  function handleTourChange(tour, previousTour) {
    if (!previousTour || previousTour.directory === tour?.directory) return;
    const packKey = getPackKey(previousTour.siteId, previousTour.lang);
    if (listRetainedDirectories(packKey).includes(previousTour.directory)) return;
    deleteUnusedFiles(packKey);
  }

  /** Deletes a replaced version as soon as the tour and the player have both released it. */
  function watchOpenTours() {
    stores.tour.subscribe((state, previous) =>
      handleTourChange(state.activeTour, previous.activeTour),
    );
    stores.playback.subscribe((state, previous) => handleTourChange(state.tour, previous.tour));
  }

  return { runExclusively, deleteUnusedFiles, watchOpenTours };
}
