import { useEffect, useId } from 'react';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

const queue = createStore(() => ({ sheetIds: [] }));

/**
 * Queues a sheet while `isRequested`, and returns `{ isFirst }`. iOS refuses to present a modal while another is open,
 * and React Native never retries, so only the first sheet may be visible.
 */
export function useSheetQueue(isRequested) {
  const sheetId = useId();

  useEffect(() => {
    if (!isRequested) return undefined;
    queue.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () => queue.setState(({ sheetIds }) => ({ sheetIds: sheetIds.filter((id) => id !== sheetId) }));
  }, [isRequested, sheetId]);

  return { isFirst: useStore(queue, ({ sheetIds }) => sheetIds[0] === sheetId) };
}
