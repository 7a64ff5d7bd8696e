import { getReferenceKey } from '@workmark/domain';
import { deleteRows } from './deleteRows.js';
import { listProjectPhotos, listProjectReports, listRecords, omitSnapshot } from './recordQueries.js';

/** The repositories of synced records and their files. Each row has a `workspaceId`, which also starts its key. */
export function createWorkspaceRepositories(tables) {
  const listRows = (isMatch) => [...tables.records.values()].filter(isMatch);
  const findRecord = (workspaceId, type, id) => tables.records.get(`${workspaceId}:${type}:${id}`)?.record ?? null;

  function listChangedRows(workspaceId, afterRevision) {
    return listRows((row) => row.workspaceId === workspaceId && row.revision > afterRevision);
  }

  function findProject(workspaceId, isMatch) {
    return (
      listRecords(tables, workspaceId, 'project').find((project) => !project.deletedAt && isMatch(project)) ?? null
    );
  }

  function findLatestRevision(workspaceId) {
    return findRecord(workspaceId, 'workspace', workspaceId) ? (tables.latestRevisions.get(workspaceId) ?? 0) : null;
  }

  const records = {
    findRecord,
    saveChange(workspaceId, change) {
      tables.records.set(`${workspaceId}:${change.type}:${change.record.id}`, { ...change, workspaceId });
    },
    listChanges: (workspaceId, { afterRevision, limit }) =>
      listChangedRows(workspaceId, afterRevision)
        .sort((first, second) => first.revision - second.revision)
        .slice(0, limit)
        .map(({ type, record, revision }) => ({ type, record: omitSnapshot(record), revision })),
    countChanges: (workspaceId, { afterRevision }) => listChangedRows(workspaceId, afterRevision).length,
  };

  const workspaces = {
    findLatestRevision,
    lockLatestRevision: findLatestRevision,
    setLatestRevision(workspaceId, revision) {
      tables.latestRevisions.set(workspaceId, revision);
    },
    deleteWorkspace(workspaceId) {
      tables.latestRevisions.delete(workspaceId);
      for (const table of Object.values(tables)) deleteRows(table, (row) => row.workspaceId === workspaceId);
    },
  };

  const members = {
    listMembers: (workspaceId) => listRecords(tables, workspaceId, 'member'),
    listMemberships: (email) =>
      listRows(({ type, record }) => type === 'member' && record.email === email)
        .map(({ record, workspaceId }) => ({
          ...record,
          workspaceName: findRecord(workspaceId, 'workspace', workspaceId).name,
        }))
        .sort((first, second) => Date.parse(first.invitedAt) - Date.parse(second.invitedAt)),
  };

  const projects = {
    findByReferenceKey: (workspaceId, referenceKey) =>
      findProject(workspaceId, ({ reference }) => getReferenceKey(reference) === referenceKey),
    hasCustomerProjects: (workspaceId, id) => findProject(workspaceId, ({ customerId }) => customerId === id) !== null,
    hasSiteProjects: (workspaceId, id) => findProject(workspaceId, ({ siteId }) => siteId === id) !== null,
  };

  const photos = {
    hasProjectPhotos: (workspaceId, projectId) => listProjectPhotos(tables, workspaceId, projectId).length > 0,
    attachRemoteFile(workspaceId, photoId, remoteFile) {
      const photo = findRecord(workspaceId, 'photo', photoId);
      if (!photo || photo.remoteFile) return;
      const revision = findLatestRevision(workspaceId) + 1;
      const record = { ...photo, remoteFile: { ...remoteFile, purgedAt: null } };
      workspaces.setLatestRevision(workspaceId, revision);
      records.saveChange(workspaceId, { type: 'photo', record, revision });
    },
    listPurgeCandidates: (deletedUntil) =>
      listRows(({ type, record }) => type === 'photo' && record.remoteFile && !record.remoteFile.purgedAt)
        .filter(({ record }) => record.annotation.deletedAt && record.annotation.deletedAt <= deletedUntil)
        .map(({ workspaceId, record }) => ({ workspaceId, id: record.id })),
  };

  const reports = {
    getLatestVersion: (workspaceId, projectId) =>
      listProjectReports(tables, workspaceId, projectId).at(-1)?.version ?? 0,
  };

  const logos = {
    findLogo: (workspaceId, id) => tables.logos.get(`${workspaceId}:${id}`)?.logo ?? null,
    insertLogo(workspaceId, logo) {
      tables.logos.set(`${workspaceId}:${logo.id}`, { workspaceId, logo });
    },
  };

  const appliedMutations = {
    listMutations: (workspaceId, mutationIds) =>
      mutationIds.flatMap((id) => tables.appliedMutations.get(`${workspaceId}:${id}`)?.mutation ?? []),
    insertMutations(workspaceId, mutations) {
      for (const mutation of mutations) {
        insertIfMissing(tables.appliedMutations, `${workspaceId}:${mutation.id}`, { workspaceId, mutation });
      }
    },
  };

  const blobDeletions = {
    enqueueDeletions(keys, requestedAt) {
      for (const key of keys) insertIfMissing(tables.blobDeletions, key, { key, requestedAt });
    },
    listDeletions: () => [...tables.blobDeletions.values()],
    dequeueDeletion(key) {
      tables.blobDeletions.delete(key);
    },
  };

  return { records, workspaces, members, projects, photos, reports, logos, appliedMutations, blobDeletions };
}

function insertIfMissing(table, key, row) {
  if (!table.has(key)) table.set(key, row);
}
