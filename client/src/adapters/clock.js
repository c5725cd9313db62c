/** Creates the adapter for the wall clock. */
export function createClockAdapter() {
  return { getNowMs: () => Date.now() };
}
