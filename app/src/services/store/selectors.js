// Pure queries on the workspace store's state.
import { formatReference, getDisplayName, getReferenceKey, isPhotoDeleted, sortPhotos } from '@workmark/domain';
import { findProject } from './recordDraft.js';

export { groupRejectedMutations, listCreatedPhotoIds } from './outboxEntries.js';
export { findPhoto } from './recordDraft.js';

/** The undeleted photos of a loaded project, in report order. */
export function listProjectPhotos(state, projectId) {
  const photos = [...(state.photosByProject.get(projectId)?.values() ?? [])];
  return sortPhotos(photos.filter((photo) => !isPhotoDeleted(photo)));
}

/** Newest first. */
export function listProjectReports(state, projectId) {
  const reports = [...state.reports.values()].filter((report) => report.projectId === projectId);
  return reports.sort((report, otherReport) => otherReport.version - report.version);
}

/** Null until the member has been pulled. */
export function getMemberName(state, userId) {
  const member = [...state.members.values()].find((candidate) => candidate.userId === userId);
  return member ? getDisplayName(member) : null;
}

export function getNextReference(state) {
  let sequenceNumber = state.workspace.nextRef;
  // During a first sync, projects can arrive before the workspace's `nextRef`.
  while (isReferenceTaken(state, formatReference(sequenceNumber))) sequenceNumber += 1;
  return formatReference(sequenceNumber);
}

export function isReferenceTaken(state, reference, exceptProjectId) {
  const referenceKey = getReferenceKey(reference);
  const isDuplicate = (project) =>
    project.id !== exceptProjectId && getReferenceKey(project.reference) === referenceKey;
  return findProject(state, isDuplicate) !== null;
}

/** The tasks whose file the server has not confirmed. */
export function listUnconfirmedUploads(state) {
  return [...state.uploadTasks.values()].filter((task) => task.uploadState !== 'uploaded');
}

/** A Map of project id to the number of its photos that this device has still to upload. */
export function countUploadsByProject(state) {
  const photoIds = listUnconfirmedUploads(state).map((task) => task.id);
  const counts = new Map();
  for (const [projectId, photos] of state.photosByProject) {
    const count = photoIds.filter((photoId) => photos.has(photoId)).length;
    if (count > 0) counts.set(projectId, count);
  }
  return counts;
}

/** The captions that are over the length limit. They cannot sync, so they exist only on this device. */
export function countOverlongCaptions(state) {
  return Object.keys(state.preferences.overlongCaptions ?? {}).length;
}

/** The one definition of pending work: what would be lost with this device. */
export function summarisePendingWork(state) {
  const tasks = listUnconfirmedUploads(state);
  const fileCount = tasks.length + state.captureDrafts.size;
  const photoCount = fileCount - tasks.filter((task) => task.kind !== 'photo').length;
  const failedCount = tasks.filter((task) => task.uploadState === 'failed').length;
  const rejectedCount = state.outbox.filter(({ status }) => status === 'rejected').length;
  const pendingEntries = state.outbox.filter(({ status }) => status === 'pending');
  // A new photo counts as a photo, not also as a change.
  const changeCount = pendingEntries.filter(({ mutation }) => mutation.type !== 'photo.create').length;
  const hasPendingWork = fileCount + pendingEntries.length + rejectedCount > 0;
  return { photoCount, fileCount, changeCount, failedCount, rejectedCount, hasPendingWork };
}
