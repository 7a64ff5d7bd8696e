import { listPhotoPairs } from '@workmark/domain';

// How far through a job each stage is. An unassigned photo can take either side of a pair.
const STAGE_PHASES = { before: 0, defect: 0, during: 1, unassigned: 1, after: 2, completed: 2 };

/** Usually one pair at most; two offline devices can each pair the same photo. */
export function listPairsOfPhoto(photos, photoId) {
  return listPhotoPairs(photos).filter(({ before, after }) => before.id === photoId || after.id === photoId);
}

export function canTakeAfterPhoto(photo) {
  return STAGE_PHASES[photo.annotation.stage] === 0;
}

/** The other photos that belong to no pair. */
export function listPairCandidates(photos, photoId) {
  const pairedIds = new Set(listPhotoPairs(photos).flatMap(({ before, after }) => [before.id, after.id]));
  return photos.filter((photo) => photo.id !== photoId && !pairedIds.has(photo.id));
}

/** Returns `{ before, after }`, ordered by stage and then by capture time. */
export function orderPair(photo, otherPhoto) {
  const phaseDifference = STAGE_PHASES[photo.annotation.stage] - STAGE_PHASES[otherPhoto.annotation.stage];
  const timeDifferenceMs = Date.parse(photo.capture.capturedAt) - Date.parse(otherPhoto.capture.capturedAt);
  const isLater = (phaseDifference || timeDifferenceMs) > 0;
  return isLater ? { before: otherPhoto, after: photo } : { before: photo, after: otherPhoto };
}

/** Returns `{ mutations, undoMutations }`, as do the builders in bulkEdits.js. */
export function buildPairing(pair) {
  return { mutations: [buildPairMutation(pair)], undoMutations: [buildUnpairMutation(pair)] };
}

export function buildUnpairing(pairs) {
  return { mutations: pairs.map(buildUnpairMutation), undoMutations: pairs.map(buildPairMutation) };
}

function buildPairMutation({ before, after }) {
  return { type: 'annotation.update', recordId: after.id, fields: { beforePhotoId: before.id } };
}

export function buildUnpairMutation({ after }) {
  return { type: 'annotation.update', recordId: after.id, fields: { beforePhotoId: null } };
}
