import { STAGES } from '@workmark/domain';

export const CAMERA_STAGES = STAGES.filter((stage) => stage !== 'unassigned');

/** The photos that `userId` took with the camera, newest first. */
export function listOwnShots(photos, userId) {
  return photos
    .filter(({ capture }) => capture.capturedBy === userId && capture.source === 'camera')
    .sort((photo, otherPhoto) => Date.parse(otherPhoto.capture.capturedAt) - Date.parse(photo.capture.capturedAt));
}

/** The camera opens on the stage that the user last worked in. `ownShots` is a result of `listOwnShots`. */
export function getInitialStage(ownShots) {
  const latestShot = ownShots.find(({ annotation }) => CAMERA_STAGES.includes(annotation.stage));
  return latestShot?.annotation.stage ?? CAMERA_STAGES[0];
}

/** Matches by capture time, because a shot that is saved on a retry returns no photo id to the camera. */
export function filterShotsByTapTime(ownShots, tapTimesMs) {
  const tapTimes = new Set(tapTimesMs);
  return ownShots.filter(({ capture }) => tapTimes.has(Date.parse(capture.capturedAt)));
}
