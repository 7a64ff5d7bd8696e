import { useEffect, useState } from 'react';
import { useRecords } from '../../../hooks/useRecords.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';

/** Loads a report's links, and again after each sync so that "Opened" appears by itself. `links` is null until then. */
export function useReportLinks(reportId) {
  const { reportLinks } = useWorkspaceServices();
  const lastSyncedAt = useRecords((state) => state.lastSyncedAt);
  const [result, setResult] = useState({ links: null, error: null });
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    reportLinks.listLinks(reportId).then(
      (links) => isCurrent && setResult({ links, error: null }),
      (error) => isCurrent && setResult(({ links }) => ({ links, error })),
    );
    return () => {
      isCurrent = false;
    };
  }, [reportLinks, reportId, lastSyncedAt, reloadCount]);

  return { ...result, reload: () => setReloadCount((count) => count + 1) };
}
