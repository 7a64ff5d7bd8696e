// Which project each stored photo is in. It is built from the keys alone, so launch reads no photo record.
import { filterKeys } from './openDatabase.js';

export const PHOTO_KEY_PREFIX = 'photo:';

export function getPhotoKey(projectId, photoId) {
  return `${PHOTO_KEY_PREFIX}${projectId}:${photoId}`;
}

export async function loadPhotoIndex(database, keys) {
  const projectIdByPhotoId = new Map();
  const photoIdsByProjectId = new Map();

  function setProjectId(photoId, projectId) {
    photoIdsByProjectId.get(projectIdByPhotoId.get(photoId))?.delete(photoId);
    projectIdByPhotoId.set(photoId, projectId);
    if (!photoIdsByProjectId.has(projectId)) photoIdsByProjectId.set(projectId, new Set());
    photoIdsByProjectId.get(projectId).add(photoId);
  }

  for (const key of filterKeys(keys, PHOTO_KEY_PREFIX)) {
    const [, projectId, photoId] = key.split(':');
    // A crash after a move leaves a tombstone under the photo's previous key.
    const isTombstone = projectIdByPhotoId.has(photoId) && (await database.read(key)) === null;
    if (!isTombstone) setProjectId(photoId, projectId);
  }

  return {
    setProjectId,
    getProjectId: (photoId) => projectIdByPhotoId.get(photoId),
    listPhotoIds: (projectId) => [...(photoIdsByProjectId.get(projectId) ?? [])],
  };
}
