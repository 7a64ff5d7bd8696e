import { useCallback } from 'react';
import { useAsyncResult } from '../../../hooks/useAsyncResult.js';
import { useSyncState } from '../../../hooks/useSyncState.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';

/**
 * Measures the renditions that the report would use, which also makes or downloads them before Generate is pressed.
 * Returns `{ status: 'loading'|'ready'|'error', pageCount, byteCount, unavailableCount, error }`.
 */
export function useReportEstimate({ projectId, photos, options, isEnabled }) {
  const { reports } = useWorkspaceServices();
  const canDownload = useSyncState((state) => state.connection === 'online');
  const { quality } = options;
  const resolveImages = useCallback(
    (signal) => reports.resolveImages({ photos, quality, canDownload, signal }),
    [reports, photos, quality, canDownload],
  );
  const { value: images, error } = useAsyncResult(isEnabled ? resolveImages : null);

  if (error) return { status: 'error', error };
  if (!images) return { status: 'loading' };
  return {
    status: 'ready',
    pageCount: reports.countPages({ projectId, photos, options, images }),
    byteCount: images.estimatedPdfBytes,
    unavailableCount: photos.filter(({ id }) => images.unavailablePhotoIds.includes(id)).length,
  };
}
