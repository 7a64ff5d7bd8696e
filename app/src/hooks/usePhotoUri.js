import { isPhotoPurged } from '@workmark/domain';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useWorkspaceServices } from './useWorkspaceServices.js';

/**
 * The local file of a photo in `size`, made or downloaded on demand. A failed download is repeated after each sync.
 *
 * @returns {{ uri: string | null, status: 'loading' | 'ready' | 'waiting' | 'unavailable' | 'purged', reload }}
 */
export function usePhotoUri(photo, size) {
  const { photoFiles, store } = useWorkspaceServices();
  const [result, setResult] = useState(null);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const reload = useCallback(() => setAttemptIndex((index) => index + 1), []);
  const requestKey = `${photo.id}:${size}`;
  const cachedUri = useSyncExternalStore(photoFiles.subscribe, () => photoFiles.getCachedImageUri(photo.id, size));
  const uri = isPhotoPurged(photo) ? null : cachedUri;

  useEffect(() => {
    if (uri) return undefined;
    let isCurrent = true;
    const storeResult = (status) => isCurrent && setResult({ requestKey, status });
    photoFiles.getImageUri(photo, size).then(
      (imageUri) => storeResult(imageUri ? 'loading' : 'waiting'),
      () => storeResult('unavailable'),
    );
    return () => {
      isCurrent = false;
    };
  }, [photoFiles, photo, size, uri, requestKey, attemptIndex]);

  const status = getStatus(photo, uri, result?.requestKey === requestKey ? result.status : 'loading');

  useEffect(() => {
    if (status !== 'unavailable') return undefined;
    return store.state.subscribe((state, previous) => state.lastSyncedAt !== previous.lastSyncedAt && reload());
  }, [store, status, reload]);

  return { uri, status, reload };
}

function getStatus(photo, uri, requestStatus) {
  if (isPhotoPurged(photo)) return 'purged';
  return uri ? 'ready' : requestStatus;
}
