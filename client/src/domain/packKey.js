/** Returns the key of a site's pack in one language. It is also a valid directory name. */
export function getPackKey(siteId, lang) {
  return `${siteId}-${lang}`;
}
