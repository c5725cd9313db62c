/** Returns the total `sizeBytes` of manifest entries or of installed pack records. */
export function sumSizeBytes(entries) {
  return entries.reduce((totalBytes, entry) => totalBytes + entry.sizeBytes, 0);
}
