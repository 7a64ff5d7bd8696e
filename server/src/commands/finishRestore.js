// Run once after restoring the database from a backup, before any replica starts.
import { systemClock } from '../clock.js';
import { createPostgresDatabase } from '../database/createPostgresDatabase.js';
import { migrateDatabase } from '../database/migrateDatabase.js';
import { finishRestore } from '../services/restore.js';
import { loadConfigOrExit } from './loadConfigOrExit.js';

const config = loadConfigOrExit();
await migrateDatabase(config.database.url);

const database = createPostgresDatabase(config.database);
const databaseEpoch = await finishRestore({ database, clock: systemClock }).finally(database.close);

console.log(`databaseEpoch is now ${databaseEpoch}, and every session and report link is revoked.`);
console.log('Ask each owner to recheck Team: removals and role changes made after the backup are undone.');
