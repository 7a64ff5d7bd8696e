import { useEffect, useState } from 'react';
import { useRecords } from '../../hooks/useRecords.js';
import { useWorkspaceServices } from '../../hooks/useWorkspaceServices.js';
import { ignoreFailure } from '../../services/errors.js';

/** Whether the project's printable content has changed since `report` was made. */
export function useIsOutOfDate(report) {
  const { reports } = useWorkspaceServices();
  const [outOfDateReportId, setOutOfDateReportId] = useState(null);
  const sources = useRecords(({ projects, photosByProject, customers, sites }) => ({
    project: projects.get(report.projectId),
    photos: photosByProject.get(report.projectId),
    customers,
    sites,
  }));

  useEffect(() => {
    if (!sources.project) return undefined;
    let isCurrent = true;
    async function compareContent() {
      const isOutOfDate = await reports.isReportOutOfDate(report);
      if (isCurrent) setOutOfDateReportId(isOutOfDate ? report.id : null);
    }
    ignoreFailure(compareContent());
    return () => {
      isCurrent = false;
    };
  }, [reports, report, sources]);

  return outOfDateReportId === report.id;
}
