// Pure rules about upload tasks. `uploadState` is 'pending', 'failed', or 'uploaded' until a pull confirms the file.
// That a task is uploading is never stored, so an upload that a crash interrupts is pending at the next launch.
import { getLocalPath } from '../files/workspacePaths.js';

const MAX_UPLOAD_ATTEMPTS = 10;

const MINUTE_MS = 60_000;
const RETRY_DELAYS_MS = [MINUTE_MS / 2, 2 * MINUTE_MS, 10 * MINUTE_MS];
const MAX_RETRY_DELAY_MS = 60 * MINUTE_MS;

// Sending the same file again cannot succeed.
const PERMANENT_ERROR_CODES = ['file_missing', 'forbidden', 'hash_conflict', 'too_large'];

export const INITIAL_ATTEMPT_FIELDS = {
  uploadState: 'pending',
  uploadAttempts: 0,
  nextAttemptAt: null,
  errorCode: null,
};

/** @param {object} [task.capture] The CaptureRecord that a photo is uploaded with. */
export function createUploadTask({ id, kind, sha256, byteCount, capture }) {
  const localPath = getLocalPath(kind, id);
  return { id, kind, sequence: 0, localPath, sha256, byteCount, capture, ...INITIAL_ATTEMPT_FIELDS };
}

/** Whether removing the task loses no evidence. A logo is `forbidden` after its user's role has changed. */
export function canRemoveTask({ kind, errorCode }) {
  return errorCode === 'file_missing' || (kind === 'logo' && errorCode === 'forbidden');
}

function getRetryDelayMs(attemptCount) {
  return RETRY_DELAYS_MS[attemptCount - 1] ?? MAX_RETRY_DELAY_MS;
}

/** The task's fields after an attempt that failed with `errorCode`. `nextAttemptAt` is in epoch milliseconds. */
export function getFailedAttemptFields(task, errorCode, nowMs) {
  const uploadAttempts = task.uploadAttempts + 1;
  if (uploadAttempts >= MAX_UPLOAD_ATTEMPTS || PERMANENT_ERROR_CODES.includes(errorCode)) {
    return { uploadState: 'failed', uploadAttempts, nextAttemptAt: null, errorCode };
  }
  return { uploadState: 'pending', uploadAttempts, nextAttemptAt: nowMs + getRetryDelayMs(uploadAttempts), errorCode };
}

/** 0 when the task is due. A delay above the maximum means that the clock was set back, so the task is due too. */
export function getRemainingDelayMs(task, nowMs) {
  const delayMs = (task.nextAttemptAt ?? nowMs) - nowMs;
  return delayMs > 0 && delayMs <= MAX_RETRY_DELAY_MS ? delayMs : 0;
}
