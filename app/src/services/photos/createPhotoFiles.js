// Provides a photo's image in each size: from disk, by resizing a larger local copy, or from the server.
import { isPhotoPurged, RENDITION_EDGE_PX, RENDITION_JPEG_QUALITY } from '@workmark/domain';
import pLimit from 'p-limit';
import { ignoreFailure, isConnectionError } from '../errors.js';

const SOURCE_SIZES = { small: 'large', large: 'original' };
const MAX_CONCURRENT_DOWNLOADS = 4;

export function createPhotoFiles({ platform: { files, images }, api, paths }) {
  // Decoding an original takes about 48 MB, so one is resized at a time.
  const runResize = pLimit(1);
  const runDownload = pLimit(MAX_CONCURRENT_DOWNLOADS);
  const existingUris = new Set();
  const pendingWrites = new Map();
  const listeners = new Set();

  function registerUri(uri) {
    if (existingUris.has(uri)) return;
    existingUris.add(uri);
    for (const listener of listeners) listener();
  }

  /** Calls `listener` whenever `getCachedImageUri` gains an image. Returns the function that unsubscribes. */
  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Runs `writeFile` once for concurrent requests of the same `uri`, and resolves to `uri`. */
  async function createFileOnce(uri, writeFile) {
    if (existingUris.has(uri)) return uri;
    if (!pendingWrites.has(uri)) pendingWrites.set(uri, writeFile());
    try {
      await pendingWrites.get(uri);
      registerUri(uri);
      return uri;
    } finally {
      pendingWrites.delete(uri);
    }
  }

  async function writeRendition(sourceUri, uri, size) {
    const options = { maxEdgePx: RENDITION_EDGE_PX[size], format: 'jpeg', quality: RENDITION_JPEG_QUALITY };
    const rendition = await images.resize({ uri: sourceUri, ...options });
    await files.move(rendition.uri, uri);
    await files.excludeFromBackup(uri);
  }

  /** Resolves to null when this device has neither the image nor a larger copy of it. Uses no network. */
  async function getLocalImageUri(photoId, size) {
    const uri = paths.getPhotoUri(photoId, size);
    if (existingUris.has(uri) || (await files.exists(uri))) {
      registerUri(uri);
      return uri;
    }
    const sourceUri = size === 'original' ? null : await getLocalImageUri(photoId, SOURCE_SIZES[size]);
    return sourceUri && createFileOnce(uri, () => runResize(writeRendition, sourceUri, uri, size));
  }

  function downloadImage(photo, size, uri) {
    const path = `/photos/${photo.id}/file`;
    if (size === 'original') return api.downloadFile({ path, uri, sha256: photo.capture.sha256 });
    return api.downloadImage({ path: `${path}?size=${size}`, uri });
  }

  /** Resolves to null when the photo is purged or still on a colleague's device. Rejects when a download fails. */
  async function getImageUri(photo, size) {
    if (isPhotoPurged(photo)) return null;
    const localUri = await getLocalImageUri(photo.id, size);
    if (localUri || !photo.remoteFile) return localUri;
    const uri = paths.getPhotoUri(photo.id, size);
    return createFileOnce(uri, () => runDownload(downloadImage, photo, size, uri));
  }

  /** Synchronous, so that a recycled list cell shows a known image in its first frame. */
  function getCachedImageUri(photoId, size) {
    const uri = paths.getPhotoUri(photoId, size);
    return existingUris.has(uri) ? uri : null;
  }

  /** Fetches one image at a time, leaving download slots to visible images. Stops when offline; never rejects. */
  async function prefetchImages(photos, size) {
    for (const photo of photos) {
      try {
        await getImageUri(photo, size);
      } catch (error) {
        if (isConnectionError(error)) return;
      }
    }
  }

  function createRenditionsInBackground(photoId) {
    ignoreFailure(getLocalImageUri(photoId, 'small'));
  }

  async function removeImage(photoId, size) {
    const uri = paths.getPhotoUri(photoId, size);
    await files.remove(uri);
    existingUris.delete(uri);
  }

  async function removePurgedImages(photos) {
    for (const photo of photos.filter(isPhotoPurged)) {
      for (const size of ['original', 'large', 'small']) await removeImage(photo.id, size);
    }
  }

  async function waitUntilIdle() {
    while (pendingWrites.size > 0) await Promise.allSettled(pendingWrites.values());
  }

  return {
    getImageUri,
    getLocalImageUri,
    getCachedImageUri,
    subscribe,
    prefetchImages,
    createRenditionsInBackground,
    removeImage,
    removePurgedImages,
    waitUntilIdle,
    clearUriCache: () => existingUris.clear(),
  };
}
