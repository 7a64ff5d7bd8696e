import { randomUUID } from 'node:crypto';
import { getTimestamp } from '../clock.js';

/**
 * Prepares a database that was restored from a backup, and returns its new epoch. The epoch makes devices pull
 * everything and re-send what is missing. Credentials are revoked because the backup holds ones revoked since.
 */
export function finishRestore({ database, clock }) {
  return database.runTransaction(async (transaction) => {
    const databaseEpoch = randomUUID();
    await transaction.epoch.setEpoch(databaseEpoch);
    await transaction.sessions.deleteAllSessions();
    await transaction.signInCodes.deleteIssuedBefore(getTimestamp(clock));
    return databaseEpoch;
  });
}
