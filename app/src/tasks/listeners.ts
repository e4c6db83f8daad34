export function createListeners<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    isEmpty: () => listeners.size === 0,
    emit: (value: Value) => listeners.forEach(listener => listener(value)),
    /** Gives the way to stop listening. */
    add(listener: (value: Value) => void): () => void {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
