import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApp, createDiskBlobStore, createPostgresDatabase } from '../../src/index.js';
import { createTemporaryDatabase } from './databases.js';
import { findSignInCode } from './signInCodes.js';

const POOL_SIZE = 4;

export const TEST_CONFIG = {
  publicUrl: 'https://workmark.example',
  authSecret: 'test-secret-of-at-least-32-characters',
  trustProxy: false,
  // Every test client has the same address.
  rateLimitPerMinute: 100_000,
  logLevel: process.env.LOG_LEVEL ?? 'silent',
};

/**
 * Starts the real app on a free loopback port, by default on a temporary database and directory.
 *
 * @param {{ config?, database?, blobStore?, mailer?, clock? }} overrides `config` is merged into the test values.
 *   `close()` leaves the given dependencies open.
 */
export async function startTestServer(overrides = {}) {
  const temporaryDatabase = overrides.database ? null : await createTemporaryDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'workmark-blobs-'));
  const {
    database = createPostgresDatabase({ url: temporaryDatabase.url, poolSize: POOL_SIZE }),
    blobStore = await createDiskBlobStore({ directory: storageDirectory }),
    mailer = createFakeMailer(),
    clock = createTestClock(),
  } = overrides;

  const app = await createApp({ config: { ...TEST_CONFIG, ...overrides.config }, database, blobStore, mailer, clock });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  async function close() {
    app.server.closeAllConnections();
    await app.close();
    if (temporaryDatabase) await database.close().finally(temporaryDatabase.drop);
    await rm(storageDirectory, { recursive: true, force: true, maxRetries: 3 });
  }

  return {
    url,
    app,
    database,
    databaseUrl: temporaryDatabase?.url,
    blobStore,
    storageDirectory,
    clock,
    mailer,
    getSignInCode: (email) => findSignInCode(mailer.messages, email),
    close,
  };
}

function createFakeMailer() {
  const messages = [];
  return {
    messages,
    async sendMail(message) {
      messages.push(message);
    },
  };
}

/** Real time, plus the total of the `advance(durationMs)` calls. */
function createTestClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    advance(durationMs) {
      offsetMs += durationMs;
    },
  };
}
