import { useEffect, useId } from 'react';
import { useStore } from 'zustand';
import { enqueueModal, modalQueue } from '../services/modalQueue.js';

/** Queues a sheet while `isRequested`, and returns `{ isFirst }`. Only the first sheet may be visible. */
export function useSheetQueue(isRequested) {
  const sheetId = useId();

  useEffect(() => (isRequested ? enqueueModal(sheetId) : undefined), [isRequested, sheetId]);

  return { isFirst: useStore(modalQueue, ({ modalIds }) => modalIds[0] === sheetId) };
}
