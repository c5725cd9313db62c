/**
 * Returns 'none', 'queued', 'downloading', 'paused', 'failed', 'downloaded' or 'outdated'.
 * Any argument can be absent. An installed pack is playable in every state.
 */
export function getDownloadState({ cataloguePack, installedPack, transfer }) {
  if (transfer) return transfer.state;
  if (!installedPack) return 'none';
  if (cataloguePack && cataloguePack.version > installedPack.packVersion) return 'outdated';
  return 'downloaded';
}
