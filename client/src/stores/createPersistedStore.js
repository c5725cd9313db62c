import * as v from 'valibot';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

/**
 * Creates a store that writes its whole state to `storage` on every change.
 *
 * `schema` validates the stored state and supplies the initial one through its defaults. A stored
 * value that cannot be read leaves the initial state in place. `setState` returns a promise that
 * resolves to whether the write succeeded.
 */
export function createPersistedStore({ name, version, schema, storage }) {
  return createStore(
    persist(() => v.parse(schema, {}), {
      name: `sacbe.${name}`,
      version,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      merge: (storedState) => v.parse(schema, storedState ?? {}),
      onRehydrateStorage: () => (_state, error) => {
        if (error) console.warn(`Unreadable stored value: store=${name}`, error);
      },
    }),
  );
}
