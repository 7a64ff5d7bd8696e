/** Puts the photo's upload task in the state that it has after its last attempt. */
export function markUploadFailed(device, photoId) {
  const failure = { uploadState: 'failed', uploadAttempts: 10, errorCode: 'storage_unavailable' };
  return device.getServices().store.updateUploadTasks([photoId], failure);
}
