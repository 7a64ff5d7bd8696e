import { vi } from 'vitest';

export function runConcurrently(count, operation) {
  return Promise.all(Array.from({ length: count }, (unused, index) => operation(index)));
}

/** Runs `operation` after the next call of `object[methodName]` has its result, and before its caller receives it. */
export function interleaveAfterCall(object, methodName, operation) {
  const method = object[methodName];
  vi.spyOn(object, methodName).mockImplementationOnce(async (...args) => {
    const result = await method(...args);
    await operation();
    return result;
  });
}

/** Runs `operation` just before the next call of `object[methodName]`. */
export function interleaveBeforeCall(object, methodName, operation) {
  const method = object[methodName];
  vi.spyOn(object, methodName).mockImplementationOnce(async (...args) => {
    await operation();
    return method(...args);
  });
}
