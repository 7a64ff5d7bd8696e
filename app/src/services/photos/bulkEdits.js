// Each builder returns `{ mutations, undoMutations }`: one batch that edits the photos and one that reverts it.

/** Sets one annotation field. Photos that already have `value` get no mutation. */
export function buildAnnotationEdit(photos, field, value) {
  const changedPhotos = photos.filter((photo) => photo.annotation[field] !== value);
  return {
    mutations: changedPhotos.map((photo) => buildMutation('annotation.update', photo, { [field]: value })),
    undoMutations: changedPhotos.map((photo) =>
      buildMutation('annotation.update', photo, { [field]: photo.annotation[field] }),
    ),
  };
}

export function buildMove(photos, projectId) {
  return {
    mutations: photos.map((photo) => buildMutation('photo.move', photo, { projectId })),
    undoMutations: photos.map((photo) => buildMutation('photo.move', photo, { projectId: photo.annotation.projectId })),
  };
}

export function buildDeletion(photos) {
  return {
    mutations: photos.map((photo) => buildMutation('photo.delete', photo, {})),
    undoMutations: photos.map((photo) => buildMutation('photo.restore', photo, {})),
  };
}

function buildMutation(type, photo, fields) {
  return { type, recordId: photo.id, fields };
}
