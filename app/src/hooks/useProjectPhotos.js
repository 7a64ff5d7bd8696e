import { isPhotoDeleted, isPhotoPurged, sortPhotos } from '@workmark/domain';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useWorkspaceServices } from './useWorkspaceServices.js';

/** Loads a project's photo records, and fetches their small renditions so that the project then works offline. */
export function useProjectPhotos(projectId) {
  const { store, photoFiles } = useWorkspaceServices();
  const photosById = useStore(store.state, (state) => state.photosByProject.get(projectId));
  const [failedProjectId, setFailedProjectId] = useState(null);
  const isLoaded = photosById !== undefined;
  const hasFailed = failedProjectId === projectId;

  useEffect(() => {
    if (!isLoaded && !hasFailed) store.loadProjectPhotos(projectId).catch(() => setFailedProjectId(projectId));
  }, [store, projectId, isLoaded, hasFailed]);

  const { photos, deletedPhotos } = useMemo(() => {
    const allPhotos = sortPhotos(photosById?.values() ?? []);
    return {
      photos: allPhotos.filter((photo) => !isPhotoDeleted(photo)),
      deletedPhotos: allPhotos.filter((photo) => isPhotoDeleted(photo) && !isPhotoPurged(photo)),
    };
  }, [photosById]);

  useEffect(() => {
    photoFiles.prefetchImages(photos, 'small');
  }, [photoFiles, photos]);

  const reload = useCallback(() => setFailedProjectId(null), []);
  const unloadedStatus = hasFailed ? 'error' : 'loading';
  return { status: isLoaded ? 'ready' : unloadedStatus, photos, deletedPhotos, reload };
}
