import { useMemo } from 'react';
import { buildProjectIndex, sortByRecentWork } from '../utils/searchIndexes.js';
import { useRecords } from './useRecords.js';
import { useSearchIndex } from './useSearchIndex.js';

/** The project index, most recent work first. A new photo reorders it without rebuilding its search keys. */
export function useProjectIndex() {
  const projectIndex = useSearchIndex(buildProjectIndex);
  const summaries = useRecords((state) => state.summaries);
  return useMemo(() => sortByRecentWork(projectIndex, summaries), [projectIndex, summaries]);
}
