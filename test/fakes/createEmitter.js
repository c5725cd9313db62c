/** Creates the `subscribe` function of a fake adapter, and the `emit` that a test calls. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
    getListenerCount: () => listeners.size,
  };
}
