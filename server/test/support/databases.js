// Creates databases on the developer's PostgreSQL server, for `npm run dev`, tests and benchmarks.
import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import pg from 'pg';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/workmark_dev';
const ENV_FILE_URL = new URL('../../../.env', import.meta.url);

/** DATABASE_URL from the environment, else from the repository's .env file, else the default. */
export function getDevelopmentDatabaseUrl() {
  const fileVariables = existsSync(ENV_FILE_URL) ? parseEnv(readFileSync(ENV_FILE_URL, 'utf8')) : {};
  return process.env.DATABASE_URL || fileVariables.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Runs one statement on its own connection, and returns the rows. */
export async function runSql(databaseUrl, statement, values) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl) {
  const name = getDatabaseName(databaseUrl);
  const maintenanceUrl = getMaintenanceUrl(databaseUrl);
  const rows = await runSql(maintenanceUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [name]);
  if (rows.length === 0) await runSql(maintenanceUrl, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
}

/** Returns `{ url, drop() }` of a new database without tables. */
export function createEmptyDatabase() {
  return createFromTemplate('template1');
}

/** Returns `{ url, drop() }` of a copy of a database that has no open connection. */
export function copyDatabase(databaseUrl) {
  return createFromTemplate(getDatabaseName(databaseUrl));
}

async function createFromTemplate(templateName) {
  const name = `workmark_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(getDevelopmentDatabaseUrl(), name);
  const maintenanceUrl = getMaintenanceUrl(url);
  await runSql(maintenanceUrl, `CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(templateName)}`);
  return { url, drop: () => runSql(maintenanceUrl, `DROP DATABASE ${name} WITH (FORCE)`) };
}

/** Returns `{ url, drop() }` of a new, migrated database. */
export async function createTemporaryDatabase() {
  const database = await createEmptyDatabase();
  try {
    await migrateDatabase(database.url);
  } catch (error) {
    await database.drop();
    throw error;
  }
  return database;
}

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** The URL of the same server's `postgres` database, from which the others are created and dropped. */
export function getMaintenanceUrl(databaseUrl) {
  return replaceDatabaseName(databaseUrl, 'postgres');
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}
