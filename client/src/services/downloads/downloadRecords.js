/** Sets `state[field][key]` in `store`, or removes the entry when `value` is undefined. */
function setEntry(store, field, key, value) {
  const entries = { ...store.getState()[field], [key]: value };
  if (value === undefined) delete entries[key];
  return store.setState({ [field]: entries });
}

/**
 * Creates the accessors that keep the downloads, progress and library stores consistent.
 * A change is visible at once; its promise resolves to whether it reached storage.
 */
export function createDownloadRecords(stores) {
  let latestWrite = Promise.resolve(true);

  function writeRecord(field, packKey, record) {
    latestWrite = setEntry(stores.downloads, field, packKey, record);
    return latestWrite;
  }

  const getInstalledPack = (packKey) => stores.downloads.getState().installedPacks[packKey];
  const getTransfer = (packKey) => stores.downloads.getState().transfers[packKey];
  const getBytesDone = (packKey) => stores.transferProgress.getState().bytesDoneByPack[packKey];

  /** Ignores the progress of a cancelled transfer that is still stopping. */
  function setBytesDone(packKey, bytesDone) {
    if (!getTransfer(packKey)) return;
    setEntry(stores.transferProgress, 'bytesDoneByPack', packKey, bytesDone);
  }

  function addTransfer(packKey, transfer) {
    setEntry(stores.transferProgress, 'bytesDoneByPack', packKey, transfer.bytesDone);
    writeRecord('transfers', packKey, transfer);
  }

  function updateTransfer(packKey, changes) {
    const bytesDone = getBytesDone(packKey);
    return writeRecord('transfers', packKey, { ...getTransfer(packKey), bytesDone, ...changes });
  }

  function removeTransfer(packKey) {
    if (!getTransfer(packKey)) return;
    writeRecord('transfers', packKey, undefined);
    setEntry(stores.transferProgress, 'bytesDoneByPack', packKey, undefined);
  }

  function setDamaged(packKey, { isDamaged }) {
    const { damagedPackKeys } = stores.library.getState();
    if (damagedPackKeys.includes(packKey) === isDamaged) return;
    const otherKeys = damagedPackKeys.filter((key) => key !== packKey);
    stores.library.setState({ damagedPackKeys: isDamaged ? [...otherKeys, packKey] : otherKeys });
  }

  // The tour is added before the record and removed after it, so every record has its tour.
  function setInstalledPack(packKey, pack, tour) {
    setEntry(stores.library, 'tours', packKey, tour);
    return writeRecord('installedPacks', packKey, pack);
  }

  function removeInstalledPack(packKey) {
    writeRecord('installedPacks', packKey, undefined);
    setEntry(stores.library, 'tours', packKey, undefined);
    setDamaged(packKey, { isDamaged: false });
  }

  return {
    addTransfer,
    getBytesDone,
    getInstalledPack,
    getTransfer,
    removeInstalledPack,
    removeTransfer,
    setBytesDone,
    setDamaged,
    setInstalledPack,
    updateTransfer,
    waitForWrites: () => latestWrite,
  };
}
