// A summary is what the project list shows of a project's photos, so that the list reads no photo record.
import { isPhotoDeleted, STAGES } from '@workmark/domain';

export function summarisePhotos(projectId, photos) {
  const stageCounts = Object.fromEntries(STAGES.map((stage) => [stage, 0]));
  const summary = { projectId, photoCount: 0, stageCounts, cover: null };
  for (const photo of photos) addPhoto(summary, photo);
  return summary;
}

/**
 * Computes the summaries that pulled photos change, without reading the other photos of their projects.
 *
 * @param {Map} summaries The current summaries by project id.
 * @param {{ previous: object | undefined, photo: object }[]} updates
 * @returns {{ changedSummaries: Map, staleProjectIds: Set }} A stale project lost its cover and needs `summarisePhotos`.
 */
export function updateSummaries(summaries, updates) {
  const changedSummaries = new Map();
  const staleProjectIds = new Set();

  function getChangedSummary({ annotation: { projectId } }) {
    if (!changedSummaries.has(projectId)) {
      const summary = summaries.get(projectId) ?? summarisePhotos(projectId, []);
      changedSummaries.set(projectId, { ...summary, stageCounts: { ...summary.stageCounts } });
    }
    return changedSummaries.get(projectId);
  }

  for (const { previous, photo } of updates) {
    if (previous && !isPhotoDeleted(previous)) {
      const summary = getChangedSummary(previous);
      summary.photoCount -= 1;
      summary.stageCounts[previous.annotation.stage] -= 1;
      const hasLeftProject = isPhotoDeleted(photo) || photo.annotation.projectId !== summary.projectId;
      if (hasLeftProject && summary.cover.id === photo.id) staleProjectIds.add(summary.projectId);
    }
    addPhoto(getChangedSummary(photo), photo);
  }
  return { changedSummaries, staleProjectIds };
}

// The cover is the latest capture.
function addPhoto(summary, photo) {
  if (isPhotoDeleted(photo)) return;
  const { id, capture, annotation, remoteFile } = photo;
  summary.photoCount += 1;
  summary.stageCounts[annotation.stage] += 1;
  const { cover } = summary;
  const isLatest = capture.capturedAt === cover?.capturedAt ? id >= cover.id : capture.capturedAt > cover?.capturedAt;
  if (!cover || isLatest) summary.cover = { id, capturedAt: capture.capturedAt, remoteFile };
}
