import { PackFormatError } from '@sacbe/pack-format';

import { readIsOnline } from './readIsOnline';

const NETWORK_AUTHENTICATION_REQUIRED = 511;
const HTML_PATTERN = /^[^\w{["]*<(!--|!doctype html|html|head|body|meta|script|\?xml[^]*<html)/i;

export const HTML_SNIFF_LENGTH = 512;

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

/** Throws when `body` starts like an HTML page, which a captive portal serves for any URL. */
export function assertNotHtml(url, body) {
  if (HTML_PATTERN.test(body.slice(0, HTML_SNIFF_LENGTH))) {
    throw new DownloadError('captive_portal', `url=${url}: received an HTML page`);
  }
}

/** Returns the error code for anything that a request or a transfer throws. */
export async function classifyError(error, network) {
  if (error instanceof PackFormatError) return 'invalid_format';
  // Requests throw only DownloadErrors, so any other error comes from the file system.
  if (!(error instanceof DownloadError)) return 'write_failed';
  const isUnanswered = error.code === 'network' || error.code === 'timeout';
  return isUnanswered && !(await readIsOnline(network)) ? 'offline' : error.code;
}
