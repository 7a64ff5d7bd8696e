// The store operations that a user's actions cause.
import { parseMutation } from '@workmark/domain';
import { applyNewMutations } from './localMutations.js';
import { getUploadId, listCreatedPhotoIds, setCaptureProject, toPendingEntry } from './outboxEntries.js';

export function createEditOperations({ platform, view, pendingWork, history, getCorrectedTimeMs }) {
  let latestSequence = Math.max(history.getLatestSequence(), view.listOutbox().at(-1)?.sequence ?? 0);

  function assignSequence(item) {
    latestSequence += 1;
    return { ...item, sequence: latestSequence };
  }

  /**
   * Appends `edits` to the outbox in one durable batch, then shows them. Stores nothing if a rule refuses one.
   *
   * @param {{ type: string, recordId: string, fields?: object }[]} edits
   * @param {object[]} [options.uploadTasks] Stored in the same batch. A task replaces the capture draft with its id.
   */
  async function commit(edits, { uploadTasks = [] } = {}) {
    const updatedAt = new Date(getCorrectedTimeMs()).toISOString();
    const newMutations = edits.map((edit) => parseMutation({ ...edit, id: platform.crypto.createUuid(), updatedAt }));
    const visibleRecords = await view.loadProjects(view.listPhotoProjectIds(newMutations));
    const { records, mutations } = await applyNewMutations(visibleRecords, newMutations, visibleRecords.actor);
    await pendingWork.update({
      outbox: { put: mutations.map((mutation) => toPendingEntry(assignSequence({ mutation }))) },
      uploadTasks: { put: uploadTasks.map(assignSequence) },
      captureDrafts: { remove: uploadTasks },
    });
    view.publish(records);
  }

  function listRejectedEntries(mutationIds) {
    return view.listOutbox().filter(({ id, status }) => status === 'rejected' && mutationIds.includes(id));
  }

  async function retryRejected(mutationIds) {
    await pendingWork.update({ outbox: { put: listRejectedEntries(mutationIds).map(toPendingEntry) } });
    await view.rebuild();
  }

  /**
   * Retries the photos among the rejected `mutationIds`, with their edits, as photos of `projectId`.
   * This changes `capture.projectId`, because the server accepts no capture of a project that it does not have.
   */
  async function moveRejectedPhotos(mutationIds, projectId) {
    const entries = listRejectedEntries(mutationIds);
    const photoIds = listCreatedPhotoIds(entries);
    const photoEntries = entries.filter(({ mutation }) => photoIds.includes(mutation.recordId));
    const tasks = photoIds.map((id) => pendingWork.collections.uploadTasks.get(id)).filter(Boolean);
    // At the end of the outbox, because the project's own `project.create` may still be queued.
    const movedEntries = photoEntries.map((entry) => assignSequence(setCaptureProject(entry, projectId)));
    await pendingWork.update({
      outbox: { put: movedEntries.map(toPendingEntry) },
      uploadTasks: { put: tasks.map((task) => ({ ...task, capture: { ...task.capture, projectId } })) },
    });
    await view.rebuild();
  }

  /** A rejected `photo.create` stays, because this device holds the only copy of its photo. */
  async function discardRejected(mutationIds) {
    const entries = listRejectedEntries(mutationIds).filter(({ mutation }) => mutation.type !== 'photo.create');
    const tasks = entries.map(({ mutation }) => pendingWork.collections.uploadTasks.get(getUploadId(mutation)));
    await pendingWork.update({ outbox: { remove: entries }, uploadTasks: { remove: tasks.filter(Boolean) } });
    view.publish();
  }

  async function loadProjectPhotos(projectId) {
    if (!view.state.getState().photosByProject.has(projectId)) view.publish(await view.loadProjects([projectId]));
  }

  /** The draft counts as pending work even when a full disk refuses to store it. */
  async function putCaptureDraft(draft) {
    pendingWork.putInMemory('captureDrafts', draft);
    view.publish();
    await pendingWork.update({ captureDrafts: { put: [draft] } });
  }

  /** The draft stops counting as pending work even when a full disk refuses to delete it. */
  async function removeCaptureDraft(draft) {
    try {
      await pendingWork.update({ captureDrafts: { remove: [draft] } });
    } finally {
      pendingWork.removeFromMemory('captureDrafts', draft);
      view.publish();
    }
  }

  return {
    commit,
    retryRejected,
    moveRejectedPhotos,
    discardRejected,
    loadProjectPhotos,
    putCaptureDraft,
    removeCaptureDraft,
  };
}
