// React Native's AbortSignal has neither `throwIfAborted` nor `reason`.

const createAbortError = () => new Error('The operation was aborted');

/** Throws when `signal` is aborted. */
export function throwIfAborted(signal) {
  if (signal.aborted) throw createAbortError();
}

/** Settles like `promise`, or rejects as soon as `signal` is aborted. */
export function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    promise.then(resolve, reject);
    throwIfAborted(signal);
    signal.addEventListener('abort', () => reject(createAbortError()));
  });
}
