/** Creates an in-memory AsyncStorage. Tests read and corrupt its content through `values`. */
export function createFakeStorage() {
  const values = new Map();
  const writtenKeys = [];
  let isWritable = true;

  return {
    getItem: async (key) => values.get(key) ?? null,
    async setItem(key, value) {
      if (!isWritable) throw new Error(`database or disk is full: key=${key}`);
      values.set(key, value);
      writtenKeys.push(key);
    },

    values,
    /** One entry per successful `setItem` call. */
    writtenKeys,
    failWrites() {
      isWritable = false;
    },
    restoreWrites() {
      isWritable = true;
    },
  };
}
