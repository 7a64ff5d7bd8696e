// An immutable set of records, and a copy-on-write draft of it that is the device's RecordReader for `applyMutation`.
import { getReferenceKey, isPhotoDeleted } from '@workmark/domain';
import { summarisePhotos } from './summaries.js';

const COLLECTION_NAMES = {
  member: 'members',
  customer: 'customers',
  site: 'sites',
  project: 'projects',
  report: 'reports',
};

export function createEmptyRecords(workspace) {
  return {
    workspace,
    members: new Map(),
    customers: new Map(),
    sites: new Map(),
    projects: new Map(),
    reports: new Map(),
    // Has an entry only for a project whose photos are loaded.
    photosByProject: new Map(),
    summaries: new Map(),
  };
}

/** Searches the loaded projects. */
export function findPhoto(records, photoId) {
  for (const photos of records.photosByProject.values()) {
    if (photos.has(photoId)) return photos.get(photoId);
  }
  return null;
}

export function findProject(records, predicate) {
  return [...records.projects.values()].find((project) => !project.deletedAt && predicate(project)) ?? null;
}

/** Maps that the draft does not change keep their identity, so selectors on them cause no render. */
export function createRecordDraft(baseRecords) {
  const records = { ...baseRecords };
  const changedProjectIds = new Set();

  function getWritableMap(name) {
    if (records[name] === baseRecords[name]) records[name] = new Map(records[name]);
    return records[name];
  }

  function getWritablePhotos(projectId) {
    if (!changedProjectIds.has(projectId)) {
      changedProjectIds.add(projectId);
      getWritableMap('photosByProject').set(projectId, new Map(records.photosByProject.get(projectId)));
    }
    return records.photosByProject.get(projectId);
  }

  function putPhoto(photo) {
    const { projectId } = photo.annotation;
    const previous = findPhoto(records, photo.id);
    if (previous) getWritablePhotos(previous.annotation.projectId).delete(photo.id);
    if (records.photosByProject.has(projectId)) getWritablePhotos(projectId).set(photo.id, photo);
  }

  function putChanges(changes) {
    for (const { type, record } of changes) {
      if (type === 'workspace') records.workspace = record;
      else if (type === 'photo') putPhoto(record);
      else getWritableMap(COLLECTION_NAMES[type]).set(record.id, record);
    }
  }

  function putSummaries(summaries) {
    for (const summary of summaries) getWritableMap('summaries').set(summary.projectId, summary);
  }

  function toRecords() {
    putSummaries([...changedProjectIds].map((id) => summarisePhotos(id, records.photosByProject.get(id).values())));
    return records;
  }

  return { reader: createRecordReader(records), putChanges, putSummaries, toRecords };
}

function createRecordReader(records) {
  return {
    getRecord(type, id) {
      if (type === 'workspace') return records.workspace.id === id ? records.workspace : null;
      if (type === 'photo') return findPhoto(records, id);
      return records[COLLECTION_NAMES[type]].get(id) ?? null;
    },
    findProjectByReferenceKey: (key) => findProject(records, (project) => getReferenceKey(project.reference) === key),
    hasCustomerProjects: (customerId) => findProject(records, (project) => project.customerId === customerId) !== null,
    hasSiteProjects: (siteId) => findProject(records, (project) => project.siteId === siteId) !== null,
    hasProjectPhotos(projectId) {
      const photos = records.photosByProject.get(projectId);
      if (photos) return [...photos.values()].some((photo) => !isPhotoDeleted(photo));
      return records.summaries.get(projectId)?.photoCount > 0;
    },
    getLatestReportVersion(projectId) {
      const reports = [...records.reports.values()].filter((report) => report.projectId === projectId);
      return Math.max(0, ...reports.map((report) => report.version));
    },
  };
}
