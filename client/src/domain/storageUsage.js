/** Returns the total `sizeBytes` of installed pack records. */
export function sumPackBytes(installedPacks) {
  return installedPacks.reduce((totalBytes, pack) => totalBytes + pack.sizeBytes, 0);
}
