import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../clock.js';
import { lockWorkspace } from './lockWorkspace.js';

/**
 * Prepares a database that was restored from a backup, and returns its new epoch. The epoch makes devices pull
 * everything and re-send what is missing. Credentials are revoked because the backup holds ones revoked since.
 */
export function finishRestore({ database, clock }) {
  return database.runTransaction(async (transaction) => {
    const databaseEpoch = randomUUID();
    await transaction.epoch.setEpoch(databaseEpoch);
    await transaction.sessions.deleteAllSessions();
    await transaction.reportLinks.revokeAllLinks(getTimestamp(clock));
    await transaction.signInCodes.deleteIssuedBefore(getTimestamp(clock));
    await restartRetentionPeriods(transaction, getTimestamp(clock));
    return databaseEpoch;
  });
}

// A photo that is deleted in the backup may have been restored since. Its file must outlast the re-sent photo.restore.
async function restartRetentionPeriods(transaction, deletedAt) {
  for (const { workspaceId, id } of await transaction.photos.listPurgeCandidates(deletedAt)) {
    const { records, saveRecord } = await lockWorkspace(transaction, workspaceId);
    const photo = await records.getRecord('photo', id);
    await saveRecord('photo', { ...photo, annotation: { ...photo.annotation, deletedAt } });
  }
}
