// Writes synced records. Revisions come from the locked workspace row, so they become visible in
// order and a pull cannot skip one. Timestamps and sequences both skip rows that commit out of order.
import { ApiError, createNotFoundError } from '../errors.js';
import { isActiveMember } from './memberStatus.js';

/**
 * Locks the workspace until `transaction` ends.
 *
 * @returns A writer: `records` (the domain's RecordReader), `saveRecord(type, record)` and `runBatch(callback)`.
 */
export async function lockWorkspace(transaction, workspaceId) {
  let revision = await transaction.workspaces.lockLatestRevision(workspaceId);
  if (revision === null) throw createNotFoundError('workspace', workspaceId);

  // The lock excludes other writers, so an entry stays valid for the whole transaction.
  const recordCache = new Map();

  async function getRecord(type, id) {
    const cacheKey = `${type}:${id}`;
    if (!recordCache.has(cacheKey)) {
      recordCache.set(cacheKey, await transaction.records.findRecord(workspaceId, type, id));
    }
    return recordCache.get(cacheKey);
  }

  /** Gives each of `[{ type, record }]` the next revision, and returns the last one. */
  async function saveChanges(changes) {
    for (const { type, record } of changes) {
      revision += 1;
      await transaction.records.saveChange(workspaceId, { type, record, revision });
      recordCache.set(`${type}:${record.id}`, record);
    }
    return revision;
  }

  /** Runs `callback(saveChanges)`, then updates the workspace row once for all of its changes. */
  async function runBatch(callback) {
    await callback(saveChanges);
    await transaction.workspaces.setLatestRevision(workspaceId, revision);
  }

  const records = {
    getRecord,
    findProjectByReferenceKey: (referenceKey) => transaction.projects.findByReferenceKey(workspaceId, referenceKey),
    hasCustomerProjects: (customerId) => transaction.projects.hasCustomerProjects(workspaceId, customerId),
    hasSiteProjects: (siteId) => transaction.projects.hasSiteProjects(workspaceId, siteId),
    hasProjectPhotos: (projectId) => transaction.photos.hasProjectPhotos(workspaceId, projectId),
    getLatestReportVersion: (projectId) => transaction.reports.getLatestVersion(workspaceId, projectId),
  };

  return { records, runBatch, saveRecord: (type, record) => runBatch(() => saveChanges([{ type, record }])) };
}

/**
 * Runs `callback({ ...writer, transaction, actor })` in a transaction that locks the member's workspace.
 * `actor` is the member as read under the lock, because a removal or role change may have committed since the
 * request was authenticated.
 */
export function writeAsMember(database, member, callback) {
  return database.runTransaction(async (transaction) => {
    const writer = await lockWorkspace(transaction, member.workspaceId);
    const actor = await writer.records.getRecord('member', member.id);
    if (!isActiveMember(actor)) throw createMemberRemovedError(actor);
    return callback({ ...writer, transaction, actor });
  });
}

export function createMemberRemovedError({ id, workspaceId }) {
  return new ApiError('member_removed', `member ${id} was removed from workspace ${workspaceId}`);
}
