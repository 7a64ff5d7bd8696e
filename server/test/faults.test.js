import { rename } from 'node:fs/promises';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createSmtpMailer } from '../src/index.js';
import { interleaveAfterCall, runConcurrently } from './support/concurrency.js';
import { getDatabaseName, getMaintenanceUrl, runSql } from './support/databases.js';
import {
  buildCustomerMutation,
  createPendingPhoto,
  createPendingReport,
  createUploadedPhoto,
  uploadPhoto,
} from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { startSmtpServer } from './support/startSmtpServer.js';
import { buildErrorResponse, createEmail, createOwner, signIn } from './support/testClient.js';
import { listStagedFiles, listStoredFiles } from './support/uploads.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

describe('when database connections drop', () => {
  const runAdminSql = (...args) => runSql(getMaintenanceUrl(server.databaseUrl), ...args);

  async function stopDatabase() {
    const name = getDatabaseName(server.databaseUrl);
    onTestFinished(startDatabase);
    await runAdminSql(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await runAdminSql('SELECT pg_terminate_backend(pid, 20000) FROM pg_stat_activity WHERE datname = $1', [name]);
  }

  function startDatabase() {
    return runAdminSql(`ALTER DATABASE ${getDatabaseName(server.databaseUrl)} ALLOW_CONNECTIONS true`);
  }

  function stopDatabaseBeforeNextCommit() {
    const { runTransaction } = server.database;
    vi.spyOn(server.database, 'runTransaction').mockImplementationOnce((callback) =>
      runTransaction((transaction) => callback(transaction).finally(stopDatabase)),
    );
  }

  it.each(['/health', '/sync'])('returns 503 for GET %s', async (path) => {
    await stopDatabase();

    expect(await owner.request('GET', path)).toMatchObject(buildErrorResponse(503, 'database_unavailable'));
  });

  it('does not confirm a push that did not commit', async () => {
    stopDatabaseBeforeNextCommit();

    const response = await owner.request('POST', '/sync', { mutations: [buildCustomerMutation()] });

    expect(response).toMatchObject(buildErrorResponse(503, 'database_unavailable'));
  });

  it('applies an interrupted push once when it is repeated', async () => {
    const mutations = [buildCustomerMutation(), buildCustomerMutation()];
    stopDatabaseBeforeNextCommit();
    await owner.request('POST', '/sync', { mutations });
    await startDatabase();

    const results = await owner.pushMutations(...mutations);

    expect(results).toMatchObject([{ status: 'applied' }, { status: 'applied' }]);
    expect(await owner.pullRecords('customer')).toHaveLength(2);
  });

  it('stores an interrupted upload once when it is repeated', async () => {
    const photo = await createPendingPhoto(owner);
    interleaveAfterCall(server.blobStore, 'putFile', stopDatabase);
    const firstResponse = await uploadPhoto(owner, photo);
    await startDatabase();

    const secondResponse = await uploadPhoto(owner, photo);

    expect([firstResponse.status, secondResponse.status]).toEqual([503, 200]);
    expect(await listStoredFiles(server, owner)).toEqual([`${photo.id}.jpg`]);
  });
});

describe.each([
  ['full', 'ENOSPC', buildErrorResponse(507, 'storage_full')],
  ['down', 'ECONNREFUSED', buildErrorResponse(503, 'storage_unavailable')],
])('when storage is %s', (state, code, expectedResponse) => {
  function failNextWrite() {
    vi.spyOn(server.blobStore, 'putFile').mockRejectedValueOnce(Object.assign(new Error(code), { code }));
  }

  it('refuses an upload and does not announce its file', async () => {
    const photo = await createPendingPhoto(owner);
    failNextWrite();

    const response = await uploadPhoto(owner, photo);

    expect(response).toMatchObject(expectedResponse);
    expect((await owner.pullRecord('photo', photo.id)).remoteFile).toBeNull();
  });

  it('refuses a PDF and does not announce it', async () => {
    const report = await createPendingReport(owner);
    failNextWrite();

    const response = await owner.request('PUT', report.pdfPath, report.bytes);

    expect(response).toMatchObject(expectedResponse);
    expect((await owner.pullRecord('report', report.id)).pdfRemoteKey).toBeNull();
  });

  it('leaves no staged file', async () => {
    failNextWrite();

    await uploadPhoto(owner, await createPendingPhoto(owner));

    expect(await listStagedFiles(server)).toEqual([]);
  });

  it('stores the photo when the upload is repeated after recovery', async () => {
    const photo = await createPendingPhoto(owner);
    failNextWrite();
    await uploadPhoto(owner, photo);

    await uploadPhoto(owner, photo);

    expect(await owner.requestBody('GET', `/photos/${photo.id}/file`)).toEqual(photo.bytes);
  });

  it('serves a rendition that it cannot store', async () => {
    const photo = await createUploadedPhoto(owner);
    failNextWrite();

    expect((await owner.request('GET', `/photos/${photo.id}/file?size=small`)).status).toBe(200);
  });
});

describe('when the storage volume is missing', () => {
  it('returns 503 to a client that is still sending', async () => {
    const photo = await createPendingPhoto(owner, Buffer.alloc(8_000_000));
    const { stagingDirectory } = server.blobStore;
    await rename(stagingDirectory, `${stagingDirectory}-unmounted`);
    onTestFinished(() => rename(`${stagingDirectory}-unmounted`, stagingDirectory));

    expect(await uploadPhoto(owner, photo)).toMatchObject(buildErrorResponse(503, 'storage_unavailable'));
  });
});

describe('when SMTP is down', () => {
  /** Returns a function that ends the outage. */
  async function stopSmtp() {
    const smtpServer = await startSmtpServer(vi.fn());
    await smtpServer.close();
    const { sendMail } = createSmtpMailer({ url: smtpServer.url, from: 'no-reply@workmark.example' });
    return vi.spyOn(server.mailer, 'sendMail').mockImplementation(sendMail).mockRestore;
  }

  const requestCode = (email) => owner.request('POST', '/auth/code', { email });

  it('returns mail_unavailable for a sign-in code', async () => {
    await stopSmtp();

    expect(await requestCode(createEmail())).toMatchObject(buildErrorResponse(503, 'mail_unavailable'));
  });

  it('keeps the last delivered code valid', async () => {
    const email = createEmail();
    await requestCode(email);
    await stopSmtp();
    await requestCode(email);

    const { status } = await owner.request('POST', '/auth/verify', { email, code: server.getSignInCode(email) });

    expect(status).toBe(200);
  });

  it('does not count failed sends against the hourly limit', async () => {
    const email = createEmail();
    const restoreSmtp = await stopSmtp();
    await runConcurrently(5, () => requestCode(email));

    restoreSmtp();

    expect((await signIn(server, email)).user.email).toBe(email);
  });

  it('refuses an invite and stores no member', async () => {
    await stopSmtp();

    const response = await owner.request('POST', '/members', { email: createEmail(), role: 'engineer' });

    expect(response).toMatchObject(buildErrorResponse(503, 'mail_unavailable'));
    expect(await owner.pullRecords('member')).toEqual([owner.member]);
  });
});
