// What a caller needs to compose a server from its own dependencies.
export { systemClock } from './clock.js';
export { loadConfig } from './config.js';
export { createApp } from './createApp.js';
export { createPostgresDatabase } from './database/createPostgresDatabase.js';
export { migrateDatabase } from './database/migrateDatabase.js';
export { createSmtpMailer } from './mail/createSmtpMailer.js';
export { finishRestore } from './services/restore.js';
export { createDiskBlobStore } from './storage/createDiskBlobStore.js';
