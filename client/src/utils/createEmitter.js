/** Creates a set of listeners. `subscribe` returns the function that unsubscribes. */
export function createEmitter() {
  const listeners = new Set();

  function removeListener(listener) {
    listeners.delete(listener);
  }

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => removeListener(listener);
    },
    unsubscribe: removeListener,
    emit: (event) => listeners.forEach((listener) => listener(event)),
    getListenerCount: () => listeners.size,
  };
}
