// Turns a picture in the cache into a stored photo. A draft is stored first and every later step can be repeated,
// so a capture that a crash or a full disk interrupts is completed by `resumeCaptures`.
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { AppError } from '../errors.js';
import { createUploadTask } from '../uploads/uploadTasks.js';

export function createCaptureService({ platform, store, paths, photoFiles }) {
  const { clock, crypto, device, files } = platform;
  const state = createStore(() => ({ unsavedCount: 0 }));
  // Hashing holds a whole photo in memory, so captures are saved one at a time.
  const runExclusively = pLimit(1);
  // Also holds a draft that a full disk kept from being stored.
  const unsavedDrafts = new Map(store.state.getState().captureDrafts);

  async function moveOutOfCache(draft, uri) {
    // iOS moves the cache directory in an app update.
    const cacheUri = draft.cacheUri.replace(draft.cacheDirectoryUri, files.getCacheUri(''));
    if (await files.exists(cacheUri)) await files.move(cacheUri, uri);
    if (await files.exists(uri)) return;
    unsavedDrafts.delete(draft.id);
    await store.updateCaptureDrafts({ remove: [draft] });
    throw new AppError('file_missing', `picture ${cacheUri} of photo ${draft.id} does not exist`);
  }

  async function completeCapture(draft) {
    const { id, annotation } = draft;
    const uri = paths.getPhotoUri(id, 'original');
    unsavedDrafts.set(id, draft);
    try {
      // The picture moves even when a full disk refuses the draft, because a full disk is when the cache is purged.
      await store.updateCaptureDrafts({ put: [draft] }).finally(() => moveOutOfCache(draft, uri));
      const capture = { ...draft.capture, sha256: await crypto.hashFile(uri) };
      const byteCount = await files.getByteCount(uri);
      const uploadTasks = [createUploadTask({ id, kind: 'photo', sha256: capture.sha256, byteCount, capture })];
      await store.commit([{ type: 'photo.create', recordId: id, fields: { capture, annotation } }], { uploadTasks });
      unsavedDrafts.delete(id);
    } finally {
      state.setState({ unsavedCount: unsavedDrafts.size });
    }
    photoFiles.createRenditionsInBackground(id);
    return id;
  }

  /**
   * Resolves to the photo's id once it is stored durably. On failure the shot is kept for `resumeCaptures`.
   *
   * @param {{ uri: string, widthPx: number, heightPx: number }} shot.picture A file in the cache, which is moved.
   * @param {{ status: string, fix: object | null }} [shot.location] The latest fix at `capturedAtMs`.
   */
  function saveCapture({ projectId, picture, capturedAtMs, source = 'camera', location, annotation }) {
    const id = crypto.createUuid();
    const capture = {
      id,
      projectId,
      source,
      capturedAt: new Date(capturedAtMs).toISOString(),
      tzOffsetMin: clock.getUtcOffsetMin(),
      clockOffsetMs: store.getPullState().clockOffsetMs,
      ...buildLocationFields(location, capturedAtMs),
      deviceModel: device.model,
      widthPx: picture.widthPx,
      heightPx: picture.heightPx,
    };
    const draft = { id, cacheUri: picture.uri, cacheDirectoryUri: files.getCacheUri(''), capture, annotation };
    return runExclusively(completeCapture, draft);
  }

  /** Never rejects: resolves to the error of each capture that failed again. */
  function resumeCaptures() {
    return runExclusively(async () => {
      const errors = [];
      for (const draft of [...unsavedDrafts.values()]) {
        await completeCapture(draft).catch((error) => errors.push(error));
      }
      return errors;
    });
  }

  return { state, saveCapture, resumeCaptures };
}

function buildLocationFields(location, capturedAtMs) {
  if (location?.status === 'denied') return { locationStatus: 'denied' };
  if (location?.status !== 'ok' || !location.fix) return { locationStatus: 'unavailable' };
  const { lat, lng, accuracyM, timestampMs, isMocked } = location.fix;
  const locationAgeMs = Math.max(0, Math.round(capturedAtMs - timestampMs));
  return { locationStatus: 'ok', lat, lng, accuracyM, locationAgeMs, isLocationMocked: isMocked };
}
