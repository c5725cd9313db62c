const FREE_SPACE_FACTOR = 1.2;
const CONNECTION_ERROR_CODES = ['offline', 'timeout', 'network', 'captive_portal'];

/** Returns the record of a transfer that has not started. */
export function createTransfer({ siteId, lang, packVersion, sizeBytes }) {
  return {
    siteId,
    lang,
    packVersion,
    state: 'queued',
    pauseReason: null,
    bytesDone: 0,
    bytesTotal: sizeBytes,
    directory: null,
    error: null,
  };
}

/** Returns the free space that a transfer needs in order to write `remainingBytes`. */
export function computeRequiredBytes(remainingBytes) {
  return Math.ceil(remainingBytes * FREE_SPACE_FACTOR);
}

/** Returns true for an error code that a different or restored connection can resolve. */
export function isConnectionError(errorCode) {
  return CONNECTION_ERROR_CODES.includes(errorCode);
}

/** Returns true when a reconnect or a return to the foreground restarts `transfer`. */
export function canResumeAutomatically(transfer) {
  return transfer.pauseReason === 'offline' || isConnectionError(transfer.error?.code);
}
