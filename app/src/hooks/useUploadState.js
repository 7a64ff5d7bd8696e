import { useStore } from 'zustand';
import { useWorkspaceServices } from './useWorkspaceServices.js';

/** @returns {'uploaded' | 'pending' | 'uploading' | 'failed' | 'waiting'} 'waiting': the file is on another device. */
export function useUploadState(photo) {
  const { store, uploads } = useWorkspaceServices();
  const taskState = useStore(store.state, (state) => state.uploadTasks.get(photo.id)?.uploadState);
  const isUploading = useStore(uploads.state, (state) => state.progressById.has(photo.id));

  if (photo.remoteFile) return 'uploaded';
  return isUploading ? 'uploading' : (taskState ?? 'waiting');
}
