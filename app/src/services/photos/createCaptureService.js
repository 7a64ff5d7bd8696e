// Turns a picture in the cache into a stored photo. A draft is stored first and every later step can be repeated,
// so a capture that a crash or a full disk interrupts is completed by `resumeCaptures`.
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { AppError, ignoreFailure } from '../errors.js';
import { createUploadTask } from '../uploads/uploadTasks.js';
import { getUnsavedPictureUri, listUnsavedPictures } from './unsavedPictures.js';

export function createCaptureService({ platform, store, paths, photoFiles }) {
  const { clock, crypto, device, files } = platform;
  const state = createStore(() => ({ unsavedCount: 0 }));
  // Hashing holds a whole photo in memory, so captures are saved one at a time.
  const runExclusively = pLimit(1);
  const runImport = pLimit(1);
  const getDrafts = () => store.state.getState().captureDrafts;

  function createDraft(id, { projectId, picture, capturedAtMs, source = 'camera', location, annotation }) {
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
    return { id, cacheUri: picture.uri, cacheDirectoryUri: files.getCacheUri(''), capture, annotation };
  }

  async function moveIfPresent(fromUri, toUri) {
    if (fromUri !== toUri && (await files.exists(fromUri))) await files.move(fromUri, toUri);
  }

  /** Stores the draft, then moves its picture to `uri`. */
  async function storePicture(draft, uri) {
    // iOS moves the cache directory in an app update.
    const cacheUri = draft.cacheUri.replace(draft.cacheDirectoryUri, files.getCacheUri(''));
    const unsavedUri = getUnsavedPictureUri(paths, draft);
    try {
      await store.putCaptureDraft(draft);
    } catch (error) {
      // A full disk is also when the system purges the cache.
      await moveIfPresent(cacheUri, unsavedUri);
      throw error;
    }
    await moveIfPresent(cacheUri, uri);
    await moveIfPresent(unsavedUri, uri);
    if (await files.exists(uri)) return;
    await store.removeCaptureDraft(draft);
    throw new AppError('file_missing', `picture ${cacheUri} of photo ${draft.id} does not exist`);
  }

  async function completeCapture(draft) {
    const { id, annotation } = draft;
    const uri = paths.getPhotoUri(id, 'original');
    try {
      await storePicture(draft, uri);
      const capture = { ...draft.capture, sha256: await crypto.hashFile(uri) };
      const byteCount = await files.getByteCount(uri);
      const uploadTasks = [createUploadTask({ id, kind: 'photo', sha256: capture.sha256, byteCount, capture })];
      await store.commit([{ type: 'photo.create', recordId: id, fields: { capture, annotation } }], { uploadTasks });
    } finally {
      state.setState({ unsavedCount: getDrafts().size });
    }
    photoFiles.createRenditionsInBackground(id);
    return id;
  }

  /**
   * Resolves to the photo's id once it is stored durably. On failure the shot is kept for `resumeCaptures`.
   *
   * @param {{ uri: string, widthPx: number, heightPx: number }} shot.picture A file in the cache, which is moved.
   * @param {{ stage: string }} shot.annotation
   * @param {{ status: string, fix: object | null }} [shot.location] The latest fix at `shot.capturedAtMs`.
   */
  function saveCapture(shot) {
    return runExclusively(completeCapture, createDraft(crypto.createUuid(), shot));
  }

  /** Like `saveCapture`, for a picture that has another copy. On failure nothing is kept for `resumeCaptures`. */
  function saveCaptureOrDiscard(shot) {
    const draft = createDraft(crypto.createUuid(), shot);
    return runExclusively(async () => {
      try {
        return await completeCapture(draft);
      } catch (error) {
        if (getDrafts().has(draft.id)) await discardCapture(draft);
        throw error;
      }
    });
  }

  // A full disk may refuse to delete the stored draft. `resumeCaptures` drops a draft whose picture is missing.
  async function discardCapture(draft) {
    const pictureUris = [draft.cacheUri, getUnsavedPictureUri(paths, draft), paths.getPhotoUri(draft.id, 'original')];
    for (const uri of pictureUris) await files.remove(uri);
    await ignoreFailure(store.removeCaptureDraft(draft));
    state.setState({ unsavedCount: getDrafts().size });
  }

  async function listUnfinishedDrafts() {
    const drafts = new Map(getDrafts());
    for (const { id, shot } of await listUnsavedPictures(files, paths)) {
      if (!drafts.has(id)) drafts.set(id, createDraft(id, shot));
    }
    return drafts.values();
  }

  /** Never rejects: resolves to the error of each capture that failed again. */
  function resumeCaptures() {
    return runExclusively(async () => {
      const errors = [];
      for (const draft of await listUnfinishedDrafts()) {
        await completeCapture(draft).catch((error) => errors.push(error));
      }
      return errors;
    }).catch((error) => [error]);
  }

  /** Waits for the imports and captures in progress, and retries the unsaved ones. */
  function finishCaptures() {
    return runImport(resumeCaptures);
  }

  return { state, saveCapture, saveCaptureOrDiscard, runImport, resumeCaptures, finishCaptures };
}

function buildLocationFields(location, capturedAtMs) {
  if (location?.status === 'denied') return { locationStatus: 'denied' };
  if (location?.status !== 'ok' || !location.fix) return { locationStatus: 'unavailable' };
  const { lat, lng, accuracyM, timestampMs, isMocked } = location.fix;
  const locationAgeMs = Math.max(0, Math.round(capturedAtMs - timestampMs));
  return { locationStatus: 'ok', lat, lng, accuracyM, locationAgeMs, isLocationMocked: isMocked };
}
