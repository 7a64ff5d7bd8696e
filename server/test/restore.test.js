import { execFile, spawnSync } from 'node:child_process';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DAY_MS } from '@workmark/domain';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { finishRestore } from '../src/index.js';
import {
  copyDatabase,
  createEmptyDatabase,
  getDevelopmentDatabaseUrl,
  getMaintenanceUrl,
  runSql,
} from './support/databases.js';
import {
  buildCustomerMutation,
  buildPhotoForm,
  commitMutation,
  createPendingPhoto,
  createUploadedPhoto,
  createUploadedReport,
  uploadPhoto,
} from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { startServerProcess } from './support/startServerProcess.js';
import { createOwner, createTestClient, signIn } from './support/testClient.js';

const COMMAND_PATH = fileURLToPath(new URL('../src/commands/finishRestore.js', import.meta.url));

const runProgram = promisify(execFile);

/** The commands of docs/deployment.md. */
async function dumpAndRestore(databaseUrl, directory) {
  const dumpPath = path.join(directory, 'workmark.dump');
  await runProgram('pg_dump', ['--format=custom', `--file=${dumpPath}`, databaseUrl]);
  const database = await createEmptyDatabase();
  await runProgram('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${database.url}`, dumpPath]);
  return database;
}

// A developer whose PostgreSQL runs in a container may have no client programs of its version.
async function hasMatchingPgDump() {
  const maintenanceUrl = getMaintenanceUrl(getDevelopmentDatabaseUrl());
  const [{ server_version: serverVersion }] = await runSql(maintenanceUrl, 'SHOW server_version');
  const { status, stdout } = spawnSync('pg_dump', ['--version'], { encoding: 'utf8' });
  return status === 0 && stdout.includes(`(PostgreSQL) ${parseInt(serverVersion, 10)}.`);
}

const BACKUP_METHODS = [
  ['a database copy', copyDatabase],
  ...((await hasMatchingPgDump()) ? [['pg_dump', dumpAndRestore]] : []),
];

describe.each(BACKUP_METHODS)('after a restore from %s', (methodName, backUpDatabase) => {
  const cleanups = [];
  const lostMutation = buildCustomerMutation({ name: 'Created after the backup' });
  let backedUpPhoto, backedUpReport, lostPhoto, lastPage, previousOwner, owner, restoredServer;

  async function startServer(location) {
    const server = await startServerProcess(location);
    cleanups.push(server.stop);
    return server;
  }

  beforeAll(async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'workmark-restore-'));
    const liveDatabase = await createEmptyDatabase();
    cleanups.push(() => rm(directory, { recursive: true }), liveDatabase.drop);
    const live = { databaseUrl: liveDatabase.url, storageDirectory: path.join(directory, 'live') };

    const serverBeforeBackup = await startServer(live);
    previousOwner = await createOwner(serverBeforeBackup);
    backedUpPhoto = await createUploadedPhoto(previousOwner);
    backedUpReport = await createUploadedReport(previousOwner);
    lostPhoto = await createPendingPhoto(previousOwner);
    await serverBeforeBackup.stop();

    const backupDatabase = await backUpDatabase(live.databaseUrl, directory);
    cleanups.push(backupDatabase.drop);
    const backup = { databaseUrl: backupDatabase.url, storageDirectory: path.join(directory, 'backup') };
    await cp(live.storageDirectory, backup.storageDirectory, { recursive: true });

    const serverAfterBackup = await startServer(live);
    const client = createTestClient(serverAfterBackup, previousOwner);
    await client.pushMutations(lostMutation);
    await client.requestBody('POST', '/photos', buildPhotoForm(lostPhoto));
    lastPage = await client.pullPage();
    await serverAfterBackup.stop();

    const env = { ...serverAfterBackup.environment, DATABASE_URL: backup.databaseUrl };
    await runProgram(process.execPath, [COMMAND_PATH], { env });
    restoredServer = await startServer(backup);
    owner = await signIn(restoredServer, previousOwner.user.email);
  }, 120_000);

  afterAll(async () => {
    for (const cleanUp of cleanups.reverse()) await cleanUp();
  });

  it('serves the photo and the PDF of the backup', async () => {
    expect(await owner.requestBody('GET', `/photos/${backedUpPhoto.id}/file`)).toEqual(backedUpPhoto.bytes);
    expect(await owner.requestBody('GET', backedUpReport.pdfPath)).toEqual(backedUpReport.bytes);
  });

  it('refuses a session of the backup', async () => {
    expect((await createTestClient(restoredServer, previousOwner).request('GET', '/me')).status).toBe(401);
  });

  it('restarts an earlier cursor under a new databaseEpoch', async () => {
    const page = await owner.pullPage(lastPage.cursor);

    expect(page.databaseEpoch).not.toBe(lastPage.databaseEpoch);
    expect(page.changes).toEqual((await owner.pullPage()).changes);
  });

  it('applies a lost mutation when it is re-sent', async () => {
    expect(await owner.pullRecord('customer', lostMutation.recordId)).toBeUndefined();

    await owner.pushMutations(lostMutation);

    expect(await owner.pullRecord('customer', lostMutation.recordId)).toMatchObject(lostMutation.fields);
  });

  it('stores a lost photo when it is re-sent', async () => {
    expect((await owner.pullRecord('photo', lostPhoto.id)).remoteFile).toBeNull();

    await uploadPhoto(owner, lostPhoto);

    expect(await owner.requestBody('GET', `/photos/${lostPhoto.id}/file`)).toEqual(lostPhoto.bytes);
  });
});

describe('finishRestore', () => {
  const server = setUpTestServer();

  it('gives a deleted photo another 30 days', async () => {
    const owner = await createOwner(server);
    const photo = await createUploadedPhoto(owner);
    await commitMutation(owner, 'photo.delete', { recordId: photo.id });
    server.clock.advance(31 * DAY_MS);

    await finishRestore(server);
    server.clock.advance(29 * DAY_MS);
    await server.app.services.maintenance.runTasks();

    const client = await signIn(server, owner.user.email);
    expect(await client.requestBody('GET', `/photos/${photo.id}/file`)).toEqual(photo.bytes);
  });
});
