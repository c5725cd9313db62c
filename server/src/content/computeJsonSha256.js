import { createHash } from 'node:crypto';

/** Returns the hexadecimal SHA-256 of `value` encoded as JSON. */
export function computeJsonSha256(value) {
  return createHash('sha256').update(JSON.stringify(value)).digest('hex');
}
