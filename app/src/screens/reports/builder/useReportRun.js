import { useEffect, useRef, useState } from 'react';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';
import { getErrorCode } from '../../../services/errors.js';

// The form explains a photo count that a sync has pushed over the limit.
const RETURN_TO_FORM_CODES = ['cancelled', 'too_many_photos'];

/**
 * Drives one attempt to make a report. `run` is null while the form shows, else one of
 * `{ status: 'running', progress }`, `{ status: 'warning', draft }` and `{ status: 'failed', error }`.
 */
export function useReportRun(projectId, onGenerated) {
  const { reports } = useWorkspaceServices();
  const [run, setRun] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(firstStep, task) {
    if (controllerRef.current) return;
    const controller = new AbortController();
    controllerRef.current = controller;
    const onProgress = (progress) => !controller.signal.aborted && setRun({ status: 'running', progress });
    onProgress({ step: firstStep });
    try {
      await task({ signal: controller.signal, onProgress });
    } catch (error) {
      // Stops the downloads that were running beside the one that failed.
      controller.abort();
      setRun(RETURN_TO_FORM_CODES.includes(getErrorCode(error)) ? null : { status: 'failed', error });
    } finally {
      controllerRef.current = null;
    }
  }

  async function generateReport(draft, controls) {
    onGenerated(await reports.generateReport(draft, controls));
  }

  function startRun(options, { isSyncWarningShown }) {
    return runTask('syncing', async (controls) => {
      const draft = await reports.prepareReport({ projectId, options, ...controls });
      const needsWarning = draft.images.unavailablePhotoIds.length > 0 || (!draft.isSynced && !isSyncWarningShown);
      if (needsWarning) setRun({ status: 'warning', draft });
      else await generateReport(draft, controls);
    });
  }

  function continueRun() {
    return runTask('printing', (controls) => generateReport(run.draft, controls));
  }

  function cancelRun() {
    if (controllerRef.current) controllerRef.current.abort();
    else setRun(null);
  }

  return { run, startRun, continueRun, cancelRun };
}
