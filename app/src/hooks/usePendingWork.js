import { summarisePendingWork } from '../services/store/selectors.js';
import { useRecords } from './useRecords.js';

export function usePendingWork() {
  return useRecords(summarisePendingWork);
}
