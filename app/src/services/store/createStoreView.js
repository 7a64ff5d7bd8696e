// The state that screens read: the confirmed records with the outbox applied on top.
import { createStore } from 'zustand/vanilla';
import { replayMutations } from './localMutations.js';
import { sortBySequence } from './pendingWork.js';

export async function createStoreView({ cache, pendingWork, actor, preferences }) {
  const state = createStore(() => ({ ...cache.getRecords(), actor, preferences, outbox: [] }));
  let publishedOutbox = null;

  /** The outbox entries in the order that they were made. */
  function listOutbox() {
    const { outbox } = pendingWork.collections;
    return outbox === publishedOutbox ? state.getState().outbox : sortBySequence(outbox.values());
  }

  /** Publishes `fields` together with the current pending work and pull state. */
  function publish(fields) {
    const { uploadTasks, captureDrafts } = pendingWork.collections;
    const { hasCompletedFirstSync, lastSyncedAt } = cache.getPullState();
    const outbox = listOutbox();
    publishedOutbox = pendingWork.collections.outbox;
    state.setState({ ...fields, outbox, uploadTasks, captureDrafts, hasCompletedFirstSync, lastSyncedAt });
  }

  function listPhotoProjectIds(mutations) {
    return mutations
      .filter(({ type }) => type.startsWith('photo.') || type === 'annotation.update')
      .flatMap(({ recordId, fields }) => [cache.getPhotoProjectId(recordId), (fields.capture ?? fields).projectId])
      .filter(Boolean);
  }

  /** Resolves to the visible records with the photos of `projectIds` loaded. */
  async function loadProjects(projectIds) {
    const records = state.getState();
    if (projectIds.every((projectId) => records.photosByProject.has(projectId))) return records;
    await cache.loadProjects(projectIds);
    // No queued mutation touches an unloaded project, so its confirmed photos are its visible photos.
    return {
      ...records,
      photosByProject: new Map([...cache.getRecords().photosByProject, ...records.photosByProject]),
    };
  }

  function getCurrentActor() {
    const currentActor = state.getState().actor;
    const member = [...cache.getRecords().members.values()].find(({ userId }) => userId === currentActor.userId);
    return member && member.role !== currentActor.role ? { ...currentActor, role: member.role } : currentActor;
  }

  /** Recomputes the visible records after the confirmed records or the queued mutations have changed. */
  async function rebuild() {
    const queuedEntries = listOutbox().filter(({ status }) => status !== 'rejected');
    const mutations = queuedEntries.map(({ mutation }) => mutation);
    const uploadProjectIds = [...pendingWork.collections.uploadTasks.keys()].map(cache.getPhotoProjectId);
    await cache.loadProjects([...listPhotoProjectIds(mutations), ...uploadProjectIds.filter(Boolean)]);
    const currentActor = getCurrentActor();
    publish({ ...(await replayMutations(cache.getRecords(), mutations, currentActor)), actor: currentActor });
  }

  await rebuild();
  return { state, listOutbox, listPhotoProjectIds, loadProjects, publish, rebuild };
}
