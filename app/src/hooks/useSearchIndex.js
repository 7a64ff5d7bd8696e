import { useMemo } from 'react';
import { useRecords } from './useRecords.js';

/** Memoises `buildIndex`, a builder from utils/searchIndexes.js, on the records that it reads. */
export function useSearchIndex(buildIndex) {
  const records = useRecords(({ projects, customers, sites }) => ({ projects, customers, sites }));
  return useMemo(() => buildIndex(records), [buildIndex, records]);
}
