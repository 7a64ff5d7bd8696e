/** Wraps `listener` so that it is called only with a value that differs from the previous one. */
export function skipRepeats(listener, initialValue) {
  let previousValue = initialValue;
  return (value) => {
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  };
}
