/** Creates a set of listeners. `subscribe` returns the function that unsubscribes. */
export function createEmitter() {
  const listeners = new Set();

  function unsubscribe(listener) {
    listeners.delete(listener);
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => unsubscribe(listener);
  }

  return {
    subscribe,
    unsubscribe,
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
}
