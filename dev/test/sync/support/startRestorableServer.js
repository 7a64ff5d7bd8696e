import { cp, rename, rm } from 'node:fs/promises';
import { createPostgresDatabase, finishRestore } from '@workmark/server';
import { copyDatabase, createTemporaryDatabase } from '@workmark/server/test/support/databases.js';
import { startTestServer } from '@workmark/server/test/support/startTestServer.js';

const POOL_SIZE = 3;

/** A test server whose `restoreBackup()` returns its database and files to the state of `createBackup()`. */
export async function startRestorableServer() {
  const liveDatabase = await createTemporaryDatabase();
  let backupDatabase;

  // The server keeps this object, so reconnecting it changes the database without changing the server's address.
  const database = {};
  const connectDatabase = ({ url }) => Object.assign(database, createPostgresDatabase({ url, poolSize: POOL_SIZE }));
  const server = await startTestServer({ database: connectDatabase(liveDatabase) });
  const backupDirectory = `${server.storageDirectory}-backup`;

  async function createBackup() {
    await database.close();
    backupDatabase = await copyDatabase(liveDatabase.url);
    connectDatabase(liveDatabase);
    await cp(server.storageDirectory, backupDirectory, { recursive: true });
  }

  async function restoreBackup() {
    await database.close();
    await rm(server.storageDirectory, { recursive: true });
    await rename(backupDirectory, server.storageDirectory);
    const restoredDatabase = createPostgresDatabase({ url: backupDatabase.url, poolSize: 1 });
    await finishRestore({ database: restoredDatabase, clock: server.clock }).finally(restoredDatabase.close);
    connectDatabase(backupDatabase);
  }

  async function close() {
    await server.close();
    await database.close();
    await Promise.all([
      liveDatabase.drop(),
      backupDatabase?.drop(),
      rm(backupDirectory, { recursive: true, force: true }),
    ]);
  }

  return { ...server, createBackup, restoreBackup, close };
}
