import { useCallback } from 'react';
import { useAsyncResult } from '../../../hooks/useAsyncResult.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';

/** Loads a report's links, and again after each sync so that "Opened" appears by itself. `links` is null until then. */
export function useReportLinks(reportId) {
  const { reportLinks } = useWorkspaceServices();
  const lastSyncedAt = useRecords((state) => state.lastSyncedAt);
  const loadLinks = useCallback(() => reportLinks.listLinks(reportId), [reportLinks, reportId]);
  const { value, error, reload } = useAsyncResult(loadLinks, lastSyncedAt);

  return { links: value, error, reload };
}
