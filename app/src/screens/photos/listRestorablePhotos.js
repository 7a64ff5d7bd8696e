import { DAY_MS, getPurgeTimeMs, isPhotoPurged, LIMITS } from '@workmark/domain';

/** Returns `[{ photo, remainingDayCount }]` for the deleted photos that still have an image, latest deletion first. */
export function listRestorablePhotos(deletedPhotos, nowMs) {
  return deletedPhotos
    .filter((photo) => !isPhotoPurged(photo))
    .sort((photo, otherPhoto) => getPurgeTimeMs(otherPhoto) - getPurgeTimeMs(photo))
    .map((photo) => ({ photo, remainingDayCount: getRemainingDayCount(photo, nowMs) }));
}

// `deletedAt` is the server's time, so it can be slightly ahead of `nowMs`.
function getRemainingDayCount(photo, nowMs) {
  const dayCount = Math.ceil((getPurgeTimeMs(photo) - nowMs) / DAY_MS);
  return Math.min(Math.max(dayCount, 0), LIMITS.deletedPhotoRetentionDays);
}
