/**
 * Orders manifest entries in groups of `groupSize`: the largest remaining file, then the smallest.
 * The large file keeps the link busy while parallel requests for small ones await their responses.
 */
export function interleaveBySize(files, groupSize) {
  const remainingFiles = [...files].sort((first, second) => second.sizeBytes - first.sizeBytes);
  return files.map((_file, index) =>
    index % groupSize === 0 ? remainingFiles.shift() : remainingFiles.pop(),
  );
}
