import { setImmediate } from 'node:timers/promises';

/** Resolves once every pending promise callback has run. Works while Jest's timers are frozen. */
export const flushPromises = () => setImmediate();
