import pLimit from 'p-limit';

import { canResumeAutomatically, isConnectionError } from '../../domain/transferRules';
import { describeFailure } from './describeFailure';

/** Creates the queue that runs one recorded transfer at a time and records how each one ends. */
export function createTransferQueue({ adapters, stores, records, downloader, cleanup }) {
  const limit = pLimit(1);
  // One job per transfer that is queued or downloading.
  const jobsByPackKey = new Map();

  /** Resolves to null once the pack is installed, and otherwise to the failure. */
  async function attemptDownload(packKey, job) {
    const { signal } = job.controller;
    job.hasConnectionChanged = false;
    try {
      await downloader.downloadPack(packKey, signal);
      return null;
    } catch (error) {
      if (signal.aborted) return { code: 'aborted' };
      const remainingBytes =
        records.getTransfer(packKey).bytesTotal - records.getBytesDone(packKey);
      const failure = await describeFailure({ error, remainingBytes, adapters });
      // The error of a connection that a screen lock or a network change cut can arrive after the
      // event that would have resumed the transfer.
      const isStale = job.hasConnectionChanged && isConnectionError(failure.code);
      return isStale && !signal.aborted ? attemptDownload(packKey, job) : failure;
    }
  }

  async function runJob(packKey, job) {
    const { signal } = job.controller;
    if (signal.aborted) return;
    records.updateTransfer(packKey, { state: 'downloading' });
    const failure = await attemptDownload(packKey, job);
    // Whoever aborts a job updates its record. Only an abort that came too late to prevent the
    // installation leaves a record to remove, unless a newer job has taken that record over.
    const hasNewerJob = signal.aborted && jobsByPackKey.has(packKey);
    if (hasNewerJob || (signal.aborted && failure)) return;

    jobsByPackKey.delete(packKey);
    if (!failure) {
      records.removeTransfer(packKey);
    } else if (failure.code === 'offline') {
      records.updateTransfer(packKey, { state: 'paused', pauseReason: 'offline' });
    } else {
      records.updateTransfer(packKey, { state: 'failed', error: failure });
    }
  }

  /** Queues the recorded transfer, unless it already has a job. Resolves when it has stopped. */
  function startJob(packKey) {
    if (jobsByPackKey.has(packKey)) return jobsByPackKey.get(packKey).completion;
    const job = { controller: new AbortController(), hasConnectionChanged: false };
    jobsByPackKey.set(packKey, job);
    job.completion = Promise.race([
      limit(() => cleanup.runExclusively(packKey, () => runJob(packKey, job))),
      new Promise((resolve) => job.controller.signal.addEventListener('abort', resolve)),
    ]).then(() => cleanup.deleteUnusedFiles(packKey));
    records.updateTransfer(packKey, { state: 'queued', pauseReason: null, error: null });
    return job.completion;
  }

  function abortJob(packKey) {
    jobsByPackKey.get(packKey)?.controller.abort();
    jobsByPackKey.delete(packKey);
  }

  function pauseTransfer(packKey, pauseReason) {
    if (!records.getTransfer(packKey)) return;
    abortJob(packKey);
    records.updateTransfer(packKey, { state: 'paused', pauseReason, error: null });
  }

  function listResumablePackKeys() {
    const { transfers } = stores.downloads.getState();
    return Object.keys(transfers).filter((packKey) => canResumeAutomatically(transfers[packKey]));
  }

  /** Includes failed transfers, because a request can fail before the system reports offline. */
  function pauseForOffline() {
    const packKeys = [...jobsByPackKey.keys(), ...listResumablePackKeys()];
    for (const packKey of packKeys) pauseTransfer(packKey, 'offline');
  }

  /** Restarts every transfer that the connection stopped. */
  function resumeAutomatically() {
    for (const job of jobsByPackKey.values()) job.hasConnectionChanged = true;
    for (const packKey of listResumablePackKeys()) startJob(packKey);
  }

  return { startJob, abortJob, pauseTransfer, pauseForOffline, resumeAutomatically };
}
