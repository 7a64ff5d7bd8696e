// One visit to the camera. Shutter taps are queued because the camera rejects overlapping captures; saving a picture
// does not delay the next one.
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { getErrorCode } from '../errors.js';

/**
 * @param {object} options
 * @param {string} [options.beforePhotoId] The photo that the first shot is paired with.
 */
export function createCameraSession({ projectId, beforePhotoId = null, captures, clock }) {
  const state = createStore(() => ({
    tapTimesMs: [],
    pendingCount: 0,
    nextBeforePhotoId: beforePhotoId,
    missedCount: 0,
    saveError: null,
  }));
  const runExclusively = pLimit(1);
  const pendingShots = new Set();

  /** Records the time, `stage` and `location` now, and calls `takePicture` once the camera is free. */
  async function enqueueShot({ takePicture, stage, location }) {
    const { tapTimesMs, nextBeforePhotoId, missedCount } = state.getState();
    const capturedAtMs = clock.now();
    state.setState({
      tapTimesMs: [...tapTimesMs, capturedAtMs],
      pendingCount: pendingShots.size + 1,
      nextBeforePhotoId: null,
      // A miss stays on screen until the end of its burst of taps.
      missedCount: pendingShots.size > 0 ? missedCount : 0,
    });

    const annotation = nextBeforePhotoId ? { stage, beforePhotoId: nextBeforePhotoId } : { stage };
    const shot = captureShot(takePicture, { projectId, capturedAtMs, location, annotation });
    pendingShots.add(shot);
    await shot;
    pendingShots.delete(shot);
    state.setState({ pendingCount: pendingShots.size });
  }

  // Resolves to whether the shot was saved. Failures are reported through `state`.
  async function captureShot(takePicture, request) {
    let picture;
    try {
      picture = await runExclusively(takePicture);
    } catch {
      recordMissedShot(request.annotation);
      return false;
    }
    try {
      await captures.saveCapture({ ...request, picture });
      return true;
    } catch (saveError) {
      recordSaveError(saveError, request.annotation);
      return false;
    }
  }

  // Unless its file has gone, the picture stays with the capture service for a retry.
  function recordSaveError(saveError, annotation) {
    if (getErrorCode(saveError) === 'file_missing') recordMissedShot(annotation);
    else state.setState({ saveError });
  }

  function recordMissedShot(annotation) {
    state.setState(({ missedCount }) => ({ missedCount: missedCount + 1 }));
    if (annotation?.beforePhotoId) pairNextShot();
  }

  /** Resolves when the shots queued so far have settled, to whether all of them were saved. */
  async function waitForPendingShots() {
    const results = await Promise.all(pendingShots);
    return results.every(Boolean);
  }

  /** Resolves to whether no unsaved shot remains. */
  async function retryUnsavedShots() {
    const saveErrors = await captures.resumeCaptures();
    for (const saveError of saveErrors) recordSaveError(saveError);
    return captures.state.getState().unsavedCount === 0;
  }

  function pairNextShot() {
    state.setState({ nextBeforePhotoId: beforePhotoId });
  }

  return { state, enqueueShot, waitForPendingShots, retryUnsavedShots, pairNextShot };
}
