const NETWORK_AUTHENTICATION_REQUIRED = 511;

/** A failure whose `code` the screens translate. `message` is for developers. */
export class DownloadError extends Error {
  name = 'DownloadError';

  constructor(code, message, { httpStatus, requiredBytes } = {}) {
    super(message);
    this.code = code;
    this.httpStatus = httpStatus;
    this.requiredBytes = requiredBytes;
  }
}

/** Returns the error for a non-2xx response. */
export function createHttpError(url, httpStatus) {
  const code = httpStatus === NETWORK_AUTHENTICATION_REQUIRED ? 'captive_portal' : 'http_error';
  return new DownloadError(code, `url=${url}: received status=${httpStatus}`, { httpStatus });
}
