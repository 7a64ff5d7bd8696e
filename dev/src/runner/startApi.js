import path from 'node:path';
import {
  createApp,
  createDiskBlobStore,
  createPostgresDatabase,
  createSmtpMailer,
  migrateDatabase,
  systemClock,
} from '@workmark/server';
import { createMemoryBlobStore } from '../memory/createMemoryBlobStore.js';
import { createMemoryDatabase } from '../memory/createMemoryDatabase.js';
import { DATA_DIRECTORY } from '../paths.js';

const DEVELOPMENT_CONFIG = {
  authSecret: 'development-only-secret-of-32-characters',
  trustProxy: false,
  // Every request arrives from the fault proxy's address.
  rateLimitPerMinute: 100_000,
};

async function createStorage(databaseUrl) {
  if (!databaseUrl) return { database: createMemoryDatabase(), blobStore: createMemoryBlobStore() };
  await migrateDatabase(databaseUrl);
  return {
    database: createPostgresDatabase({ url: databaseUrl, poolSize: 10 }),
    blobStore: await createDiskBlobStore({ directory: path.join(DATA_DIRECTORY, 'storage') }),
  };
}

/**
 * Starts the API on PostgreSQL and the disk, or in memory when `databaseUrl` is null.
 * It listens on the loopback interface, at `port` or else a free one.
 */
export async function startApi({ databaseUrl, smtpUrl, publicUrl, port = 0 }) {
  const config = { ...DEVELOPMENT_CONFIG, publicUrl, logLevel: process.env.LOG_LEVEL || 'warn' };
  const { database, blobStore } = await createStorage(databaseUrl);
  const mailer = createSmtpMailer({ url: smtpUrl, from: 'Workmark <hello@workmark.example>' });
  const app = await createApp({ config, database, blobStore, mailer, clock: systemClock });

  return {
    url: await app.listen({ host: '127.0.0.1', port }),
    async close() {
      await app.close();
      await database.close();
    },
  };
}
