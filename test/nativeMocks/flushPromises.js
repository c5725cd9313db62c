import { setImmediate } from 'node:timers';

/** Resolves once every pending promise callback has run. Works while Jest's timers are frozen. */
export function flushPromises() {
  return new Promise((resolve) => setImmediate(resolve));
}
