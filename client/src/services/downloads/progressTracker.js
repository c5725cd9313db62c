const PROGRESS_STEP_COUNT = 100;

/**
 * Adds up the bytes of parallel file transfers. Calls `onChange(bytesDone)` once per percent,
 * however many native progress events arrive.
 */
export function createProgressTracker({ initialBytes, bytesTotal, onChange }) {
  const unverifiedBytesByPath = new Map();
  let verifiedBytes = initialBytes;
  let reportedStep = null;

  function reportProgress() {
    let bytesDone = verifiedBytes;
    for (const byteCount of unverifiedBytesByPath.values()) bytesDone += byteCount;
    const step = Math.floor((bytesDone / bytesTotal) * PROGRESS_STEP_COUNT);
    if (step === reportedStep) return;
    reportedStep = step;
    onChange(bytesDone);
  }

  reportProgress();
  return {
    setReceivedBytes(file, byteCount) {
      unverifiedBytesByPath.set(file.path, byteCount);
      reportProgress();
    },
    completeFile(file) {
      unverifiedBytesByPath.delete(file.path);
      verifiedBytes += file.sizeBytes;
      reportProgress();
    },
    /** A partial file restarts from zero, so a stopped transfer counts only verified files. */
    discardUnverifiedBytes() {
      if (unverifiedBytesByPath.size > 0) onChange(verifiedBytes);
    },
  };
}
