/** Formats `durationSec` as m:ss. */
export function formatTimecode(durationSec) {
  const wholeSeconds = Math.max(0, Math.floor(durationSec));
  return `${Math.floor(wholeSeconds / 60)}:${String(wholeSeconds % 60).padStart(2, '0')}`;
}
