import { useCallback, useEffect, useState } from 'react';

/**
 * Calls `load(signal)`, and again when `load` or `reloadKey` changes or on `reload()`. A null `load` pauses loading.
 * `value` is null until the first result, and stays during a later load and after a failed one.
 *
 * @param {((signal: AbortSignal) => Promise) | null} load A memoised function.
 * @returns {{ value: *, error: Error | null, reload: () => void }}
 */
export function useAsyncResult(load, reloadKey) {
  const [result, setResult] = useState({ value: null, error: null });
  const [attemptIndex, setAttemptIndex] = useState(0);
  const reload = useCallback(() => setAttemptIndex((index) => index + 1), []);

  useEffect(() => {
    if (!load) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    load(signal).then(
      (value) => !signal.aborted && setResult({ value, error: null }),
      (error) => !signal.aborted && setResult(({ value }) => ({ value, error })),
    );
    return () => controller.abort();
  }, [load, reloadKey, attemptIndex]);

  return { ...result, reload };
}
