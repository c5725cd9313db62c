import { PackFormatError } from '@sacbe/pack-format';

import { DownloadError } from './DownloadError';
import { readIsOnline } from './readIsOnline';

/** Returns the error code for anything that a request or a transfer throws. */
export async function classifyError(error, network) {
  if (error instanceof PackFormatError) return 'invalid_format';
  // Requests throw only DownloadErrors, so any other error comes from the file system.
  if (!(error instanceof DownloadError)) return 'write_failed';
  const hasNoResponse = error.code === 'network' || error.code === 'timeout';
  return hasNoResponse && !(await readIsOnline(network)) ? 'offline' : error.code;
}
