import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';

/** Returns file content. `sizeBytes` can exceed the body, so a large file takes little memory. */
export function createContent(body, sizeBytes = Buffer.byteLength(body)) {
  return { body: Buffer.from(body), sizeBytes };
}

/** Returns the md5 of the content's body. */
export function computeContentMd5(content) {
  return createHash('md5').update(content.body).digest('hex');
}

/** Returns the leading `fraction` of `content`. */
export function truncateContent({ body, sizeBytes }, fraction) {
  return createContent(body.subarray(0, body.length * fraction), Math.floor(sizeBytes * fraction));
}
