/** A value whose listeners are called only when it changes. */
export function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;

  return {
    getValue: () => value,
    setValue(nextValue) {
      if (nextValue === value) return;
      value = nextValue;
      for (const listener of [...listeners]) listener(value);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
