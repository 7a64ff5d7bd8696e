// The records that the server has confirmed, and the cursor that they were pulled up to.
// All of it can be pulled again. The workspace store serialises every call.
import { filterKeys, MAX_BATCH_KEY_COUNT } from './openDatabase.js';
import { getPhotoKey, loadPhotoIndex, PHOTO_KEY_PREFIX } from './photoIndex.js';
import { createEmptyRecords, createRecordDraft } from './recordDraft.js';
import { summarisePhotos, updateSummaries } from './summaries.js';

const PULL_STATE_KEY = 'pullState';
const RECORD_KEY_PREFIX = 'record:';
const SUMMARY_KEY_PREFIX = 'summary:';

const INITIAL_PULL_STATE = {
  cursor: null,
  databaseEpoch: null,
  clockOffsetMs: null,
  hasCompletedFirstSync: false,
  lastSyncedAt: null,
};

/** @param placeholderWorkspace Serves as the workspace record until the real one is pulled. */
export async function openConfirmedCache(database, keys, placeholderWorkspace) {
  let pullState;
  let photoIndex;
  let records;

  async function loadRecords(storedKeys) {
    pullState = (await database.read(PULL_STATE_KEY)) ?? INITIAL_PULL_STATE;
    photoIndex = await loadPhotoIndex(database, storedKeys);
    const draft = createRecordDraft(createEmptyRecords(placeholderWorkspace));
    draft.putChanges(await database.readMany(filterKeys(storedKeys, RECORD_KEY_PREFIX)));
    draft.putSummaries(await database.readMany(filterKeys(storedKeys, SUMMARY_KEY_PREFIX)));
    records = draft.toRecords();
  }

  // Removal takes several storage calls. `isClearing` makes the next launch finish an interrupted one.
  async function clear(databaseEpoch = pullState.databaseEpoch) {
    const clearedState = { ...INITIAL_PULL_STATE, databaseEpoch, clockOffsetMs: pullState.clockOffsetMs };
    await database.write([[PULL_STATE_KEY, { ...clearedState, isClearing: true }]]);
    const storedKeys = await database.listKeys();
    const prefixes = [RECORD_KEY_PREFIX, SUMMARY_KEY_PREFIX, PHOTO_KEY_PREFIX];
    await database.remove(prefixes.flatMap((prefix) => filterKeys(storedKeys, prefix)));
    await database.write([[PULL_STATE_KEY, clearedState]]);
    await loadRecords([]);
  }

  /** Resolves to a Map by id of the photos in `photoIds` that are stored. */
  async function readPhotos(photoIds) {
    const storedIds = photoIds.filter((photoId) => photoIndex.getProjectId(photoId));
    const photos = await database.readMany(storedIds.map((id) => getPhotoKey(photoIndex.getProjectId(id), id)));
    return new Map(photos.map((photo) => [photo.id, photo]));
  }

  async function loadProjects(projectIds) {
    const unloadedIds = new Set(projectIds.filter((projectId) => !records.photosByProject.has(projectId)));
    if (unloadedIds.size === 0) return;
    const photosByProject = new Map(records.photosByProject);
    for (const projectId of unloadedIds) {
      photosByProject.set(projectId, await readPhotos(photoIndex.listPhotoIds(projectId)));
    }
    records = { ...records, photosByProject };
  }

  async function computeSummaries(photoUpdates) {
    const { changedSummaries, staleProjectIds } = updateSummaries(records.summaries, photoUpdates);
    for (const projectId of staleProjectIds) {
      const photos = await readPhotos(photoIndex.listPhotoIds(projectId));
      for (const { photo } of photoUpdates) photos.set(photo.id, photo);
      const projectPhotos = [...photos.values()].filter((photo) => photo.annotation.projectId === projectId);
      changedSummaries.set(projectId, summarisePhotos(projectId, projectPhotos));
    }
    return [...changedSummaries.values()];
  }

  /** Stores pulled `changes`, their summaries and `pullStateFields` in one atomic batch. */
  async function storeChanges(changes, pullStateFields) {
    const photos = changes.filter(({ type }) => type === 'photo').map(({ record }) => record);
    const previousPhotos = await readPhotos(photos.map((photo) => photo.id));
    const photoUpdates = photos.map((photo) => ({ previous: previousPhotos.get(photo.id), photo }));
    const summaries = await computeSummaries(photoUpdates);
    const nextPullState = { ...pullState, ...pullStateFields };
    const entries = [...buildEntries(changes, photoUpdates, summaries), [PULL_STATE_KEY, nextPullState]];

    if (entries.length > MAX_BATCH_KEY_COUNT) {
      // Storing a change twice is harmless, so the cursor goes with the second half.
      const middleIndex = Math.floor(changes.length / 2);
      await storeChanges(changes.slice(0, middleIndex), {});
      await storeChanges(changes.slice(middleIndex), pullStateFields);
      return;
    }

    await database.write(entries);
    pullState = nextPullState;
    for (const photo of photos) photoIndex.setProjectId(photo.id, photo.annotation.projectId);
    const draft = createRecordDraft(records);
    draft.putChanges(changes);
    draft.putSummaries(summaries);
    records = draft.toRecords();
  }

  await loadRecords(keys);
  if (pullState.isClearing) await clear();

  return {
    getRecords: () => records,
    getPullState: () => pullState,
    getPhotoProjectId: (photoId) => photoIndex.getProjectId(photoId),
    readPhotos,
    loadProjects,
    storeChanges,
    clear,
  };
}

function buildEntries(changes, photoUpdates, summaries) {
  const entries = summaries.map((summary) => [SUMMARY_KEY_PREFIX + summary.projectId, summary]);
  for (const change of changes) {
    if (change.type !== 'photo') entries.push([`${RECORD_KEY_PREFIX}${change.type}:${change.record.id}`, change]);
  }
  for (const { previous, photo } of photoUpdates) {
    const { projectId } = photo.annotation;
    entries.push([getPhotoKey(projectId, photo.id), photo]);
    const isMoved = previous && previous.annotation.projectId !== projectId;
    if (isMoved) entries.push([getPhotoKey(previous.annotation.projectId, photo.id), null]);
  }
  return entries;
}
