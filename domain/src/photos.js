import { DAY_MS, LIMITS } from './limits.js';

/** In the order of Project Detail and of reports. */
export const STAGES = Object.freeze(['before', 'defect', 'during', 'after', 'completed', 'unassigned']);

export const RENDITION_EDGE_PX = Object.freeze({ small: 720, large: 1200 });
export const RENDITION_JPEG_QUALITY = 0.7;

const MAX_EXACT_LOCATION_AGE_MS = 2 * 60 * 1000;
const MAX_EXACT_ACCURACY_M = 100;
const MAX_CLOCK_OFFSET_MS = 5 * 60 * 1000;

export function createPhotoRecord(capture) {
  return {
    id: capture.id,
    capture,
    annotation: {
      photoId: capture.id,
      projectId: capture.projectId,
      stage: 'unassigned',
      caption: null,
      includeInReport: true,
      markup: null,
      beforePhotoId: null,
      deletedAt: null,
      updatedBy: capture.capturedBy,
      // The epoch, because `capturedAt` comes from an uncorrected clock and may be in the future.
      updatedAt: new Date(0).toISOString(),
      fieldUpdatedAt: {},
    },
    remoteFile: null,
  };
}

export function hasLocation(capture) {
  return capture.locationStatus === 'ok';
}

/** A fix of unknown accuracy counts as approximate. */
export function isLocationApproximate({ accuracyM, locationAgeMs }) {
  return accuracyM === null || accuracyM > MAX_EXACT_ACCURACY_M || locationAgeMs > MAX_EXACT_LOCATION_AGE_MS;
}

export function isClockInaccurate({ clockOffsetMs }) {
  return Math.abs(clockOffsetMs ?? 0) > MAX_CLOCK_OFFSET_MS;
}

export function isPhotoDeleted(photo) {
  return photo.annotation.deletedAt !== null;
}

export function isPhotoPurged(photo) {
  return Boolean(photo.remoteFile?.purgedAt);
}

export function getPurgeTimeMs(photo) {
  return Date.parse(photo.annotation.deletedAt) + LIMITS.deletedPhotoRetentionDays * DAY_MS;
}

/** Returns `[{ stage, photos }]` for the non-empty stages, in stage order, each ordered by `capturedAt`. */
export function groupPhotosByStage(photos) {
  const photosByStage = new Map(STAGES.map((stage) => [stage, []]));
  for (const photo of photos) photosByStage.get(photo.annotation.stage).push(photo);
  return [...photosByStage]
    .filter(([, stagePhotos]) => stagePhotos.length > 0)
    .map(([stage, stagePhotos]) => ({ stage, photos: stagePhotos.sort(compareCaptureOrder) }));
}

export function sortPhotos(photos) {
  return groupPhotosByStage(photos).flatMap((group) => group.photos);
}

// `capturedAt` is normalised to one ISO 8601 form, so string order is time order.
function compareCaptureOrder(photo, otherPhoto) {
  if (photo.capture.capturedAt === otherPhoto.capture.capturedAt) return photo.id < otherPhoto.id ? -1 : 1;
  return photo.capture.capturedAt < otherPhoto.capture.capturedAt ? -1 : 1;
}

/** Returns `[{ before, after }]` for each pair that has both of its photos in the `photos` array. */
export function listPhotoPairs(photos) {
  const photosById = new Map(photos.map((photo) => [photo.id, photo]));
  return photos
    .map((after) => ({ before: photosById.get(after.annotation.beforePhotoId), after }))
    .filter(({ before, after }) => before && before !== after);
}
