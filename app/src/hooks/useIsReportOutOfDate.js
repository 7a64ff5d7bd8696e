import { useCallback } from 'react';
import { useAsyncResult } from './useAsyncResult.js';
import { useRecords } from './useRecords.js';
import { useWorkspaceServices } from './useWorkspaceServices.js';

/** Whether the project's printable content has changed since `report` was made. */
export function useIsReportOutOfDate(report) {
  const { reports } = useWorkspaceServices();
  const sources = useRecords(({ projects, photosByProject, customers, sites }) => ({
    project: projects.get(report.projectId),
    photos: photosByProject.get(report.projectId),
    customers,
    sites,
  }));

  const compareContent = useCallback(
    async () => ({ reportId: report.id, isOutOfDate: await reports.isReportOutOfDate(report) }),
    [reports, report],
  );
  const { value: comparison } = useAsyncResult(sources.project ? compareContent : null, sources);

  return comparison?.reportId === report.id && comparison.isOutOfDate;
}
