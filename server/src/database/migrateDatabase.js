import { fileURLToPath } from 'node:url';
import { debuglog } from 'node:util';
import { runner } from 'node-pg-migrate';

/** Applies the pending migrations and returns their names. Replicas that start together take turns on a lock. */
export async function migrateDatabase(databaseUrl) {
  const migrations = await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: debuglog('workmark'),
  });
  return migrations.map(({ name }) => name);
}
