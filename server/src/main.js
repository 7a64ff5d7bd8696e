import { systemClock } from './clock.js';
import { loadConfigOrExit } from './commands/loadConfigOrExit.js';
import { createApp } from './createApp.js';
import { createPostgresDatabase } from './database/createPostgresDatabase.js';
import { migrateDatabase } from './database/migrateDatabase.js';
import { createSmtpMailer } from './mail/createSmtpMailer.js';
import { createBlobStore } from './storage/createBlobStore.js';

// Below the 30 s that most supervisors wait before SIGKILL. Devices repeat an upload that this interrupts.
const SHUTDOWN_TIMEOUT_MS = 25_000;
const IDLE_CONNECTION_POLL_MS = 100;

const config = loadConfigOrExit();
const migrationNames = await migrateDatabase(config.database.url);

const database = createPostgresDatabase(config.database);
const blobStore = await createBlobStore(config.storage);
const app = await createApp({ config, database, blobStore, mailer: createSmtpMailer(config.mail), clock: systemClock });

/** Stops accepting connections, and lets the requests in progress finish. */
async function stopServer(signal) {
  app.log.info({ signal }, 'shutting down');
  // A keep-alive connection whose request finishes after close() would otherwise stay open until its idle timeout.
  setInterval(() => app.server.closeIdleConnections(), IDLE_CONNECTION_POLL_MS).unref();
  setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  await app.close();
  await database.close();
}

const stopSignal = new Promise((resolve) => process.on('SIGTERM', resolve).on('SIGINT', resolve));
app.log.info({ migrationNames, storage: config.storage.type }, 'starting');
// Reports a wrong bucket or access key at once. The server still starts, because records sync without the store.
blobStore.openBlob('startup-check').catch((error) => app.log.error({ err: error }, 'the blob store is unavailable'));
await app.listen({ host: config.host, port: config.port });
await stopServer(await stopSignal);
