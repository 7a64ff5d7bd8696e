import { useEffect, useState } from 'react';
import { useIsOffline } from '../../../hooks/useIsOffline.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';

const LOADING_STATE = { status: 'loading', progress: null };

/**
 * Finds or downloads a report's PDF, and tries again when the server receives it or the connection returns.
 * Returns `{ status: 'loading'|'ready'|'waiting'|'error', uri, progress, error, reload }`.
 */
export function useReportPdf({ id, pdfRemoteKey }) {
  const { reports } = useWorkspaceServices();
  const isOffline = useIsOffline();
  const [pdf, setPdf] = useState(LOADING_STATE);
  const [attemptIndex, setAttemptIndex] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const updatePdf = (nextPdf) => !signal.aborted && setPdf(nextPdf);
    const onProgress = ({ transferredBytes, totalBytes }) =>
      updatePdf({ status: 'loading', progress: totalBytes ? transferredBytes / totalBytes : 0 });

    reports.getPdfUri(id, { signal, onProgress }).then(
      (uri) => updatePdf({ status: uri ? 'ready' : 'waiting', uri }),
      (error) => updatePdf({ status: 'error', error }),
    );
    return () => controller.abort();
  }, [reports, id, pdfRemoteKey, isOffline, attemptIndex]);

  function reload() {
    setPdf(LOADING_STATE);
    setAttemptIndex(attemptIndex + 1);
  }

  return { ...pdf, reload };
}
