import { useEffect, useRef, useState } from 'react';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';

const IDLE_RUN = { status: 'idle' };

/** `run.status` is 'idle', 'running' (with `receivedBytes`), 'failed' (`error`) or 'ready' (`archive`). */
export function useExportRun(projectId) {
  const { evidenceExport } = useWorkspaceServices();
  const [run, setRun] = useState(IDLE_RUN);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  function cancelExport() {
    controllerRef.current?.abort();
    setRun(IDLE_RUN);
  }

  async function startExport() {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    const updateRun = (nextRun) => !signal.aborted && setRun(nextRun);
    const onProgress = ({ transferredBytes }) => updateRun({ status: 'running', receivedBytes: transferredBytes });

    onProgress({ transferredBytes: 0 });
    try {
      updateRun({ status: 'ready', archive: await evidenceExport.downloadExport(projectId, { signal, onProgress }) });
    } catch (error) {
      updateRun({ status: 'failed', error });
    }
  }

  return { run, startExport, cancelExport };
}
