import { createHash } from 'node:crypto';

/** Returns the hexadecimal MD5 of a string or buffer. */
export function computeMd5(data) {
  return createHash('md5').update(data).digest('hex');
}
