import { useRecords } from '../../../hooks/useRecords.js';
import { listProjectReports } from '../../../services/store/selectors.js';

export function useProjectCounts(projectId) {
  return useRecords((state) => ({
    photoCount: state.summaries.get(projectId)?.photoCount ?? 0,
    reportCount: listProjectReports(state, projectId).length,
  }));
}
