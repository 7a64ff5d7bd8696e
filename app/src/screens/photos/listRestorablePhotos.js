import { DAY_MS, getPurgeTimeMs, LIMITS } from '@workmark/domain';

/** Returns `[{ photo, remainingDayCount }]`, latest deletion first. */
export function listRestorablePhotos(deletedPhotos, nowMs) {
  return [...deletedPhotos]
    .sort((photo, otherPhoto) => getPurgeTimeMs(otherPhoto) - getPurgeTimeMs(photo))
    .map((photo) => ({ photo, remainingDayCount: getRemainingDayCount(photo, nowMs) }));
}

// `deletedAt` is the server's time, so it can be slightly ahead of `nowMs`.
function getRemainingDayCount(photo, nowMs) {
  const dayCount = Math.ceil((getPurgeTimeMs(photo) - nowMs) / DAY_MS);
  return Math.min(Math.max(dayCount, 0), LIMITS.deletedPhotoRetentionDays);
}
