import { DownloadError } from './DownloadError';

const HTML_PATTERN = /^[^\w{["]*<(!--|!doctype html|html|head|body|meta|script|\?xml[^]*<html)/i;

export const HTML_SNIFF_LENGTH = 512;

/** Throws when `body` starts like an HTML page, which a captive portal serves for any URL. */
export function assertNotHtml(url, body) {
  if (HTML_PATTERN.test(body.slice(0, HTML_SNIFF_LENGTH))) {
    throw new DownloadError('captive_portal', `url=${url}: received an HTML page`);
  }
}
