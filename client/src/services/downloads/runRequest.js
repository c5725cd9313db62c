import { rejectOnAbort, throwIfAborted } from './abortSignals';
import { createHttpError, DownloadError } from './DownloadError';

const TIMEOUT_MS = 15_000;

/**
 * Runs `sendRequest({ signal, restartTimeout })` until it settles, times out or the optional
 * `signal` is aborted. A failed request rejects with a DownloadError.
 */
export async function runRequest({ url, signal }, sendRequest) {
  if (signal) throwIfAborted(signal);
  const controller = new AbortController();
  const abortRequest = () => controller.abort();
  let timeoutId;

  function restartTimeout() {
    clearTimeout(timeoutId);
    timeoutId = setTimeout(abortRequest, TIMEOUT_MS);
  }

  signal?.addEventListener('abort', abortRequest);
  restartTimeout();
  try {
    const request = sendRequest({ signal: controller.signal, restartTimeout });
    return await rejectOnAbort(request, controller.signal);
  } catch (error) {
    const hasTimedOut = controller.signal.aborted && !signal?.aborted;
    // Stops the body of a refused response, and any late progress event.
    abortRequest();
    if (error instanceof DownloadError || signal?.aborted) throw error;
    if (error.httpStatus) throw createHttpError(url, error.httpStatus);
    if (hasTimedOut) {
      throw new DownloadError('timeout', `url=${url}: exceeded timeoutMs=${TIMEOUT_MS}`);
    }
    throw new DownloadError('network', `url=${url}: ${error.message}`);
  } finally {
    clearTimeout(timeoutId);
    signal?.removeEventListener('abort', abortRequest);
  }
}
