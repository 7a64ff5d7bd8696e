import { useEffect, useState } from 'react';
import { useSyncState } from '../../../hooks/useSyncState.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';

/**
 * Measures the renditions that the report would use, which also makes or downloads them before Generate is pressed.
 * Returns `{ status: 'loading'|'ready'|'error', pageCount, byteCount, unavailableCount, error }`.
 */
export function useReportEstimate({ projectId, photos, options, isEnabled }) {
  const { reports } = useWorkspaceServices();
  const canDownload = useSyncState((state) => state.connection === 'online');
  // The previous result stays while the next is measured, so an upload that finishes makes nothing flicker.
  const [result, setResult] = useState(null);
  const { quality } = options;

  useEffect(() => {
    if (!isEnabled) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    reports.resolveImages({ photos, quality, canDownload, signal }).then(
      (images) => setResult({ images }),
      (error) => !signal.aborted && setResult({ error }),
    );
    return () => controller.abort();
  }, [reports, photos, quality, canDownload, isEnabled]);

  if (!result) return { status: 'loading' };
  const { images, error } = result;
  if (error) return { status: 'error', error };
  return {
    status: 'ready',
    pageCount: reports.countPages({ projectId, photos, options, images }),
    byteCount: images.estimatedPdfBytes,
    unavailableCount: photos.filter(({ id }) => images.unavailablePhotoIds.includes(id)).length,
  };
}
