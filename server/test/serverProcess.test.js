// Runs src/main.js as a second replica beside an in-process server, on the same database and directory.
import { spawnSync } from 'node:child_process';
import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { HOUR_MS } from '../src/clock.js';
import { runConcurrently } from './support/concurrency.js';
import {
  buildCustomerMutation,
  createPendingPhoto,
  createProject,
  createUploadedPhoto,
  preparePhoto,
  uploadPhoto,
} from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { MAIN_PATH, startServerProcess } from './support/startServerProcess.js';
import { createEmail, createOwner, createTestClient, signIn } from './support/testClient.js';
import { listStagedFiles, listStoredFiles, startPartialUpload } from './support/uploads.js';

describe('without its environment variables', () => {
  it('exits with 1 and names each missing one', () => {
    const { status, stderr } = spawnSync(process.execPath, [MAIN_PATH], { env: {}, encoding: 'utf8' });

    expect(status).toBe(1);
    expect(stderr.match(/\w+(?=: is required)/g)).toEqual([
      'DATABASE_URL',
      'SMTP_URL',
      'MAIL_FROM',
      'AUTH_SECRET',
      'PUBLIC_URL',
      'STORAGE_DIRECTORY',
    ]);
  });
});

describe('with two replicas', () => {
  const server = setUpTestServer();
  let replica;
  let owner;
  let clients;

  beforeAll(async () => {
    replica = await startServerProcess(server);
  });
  afterAll(() => replica.stop());

  beforeEach(async () => {
    owner = await createOwner(server);
    clients = [owner, createTestClient(replica, owner)];
  });

  it('delivers a sign-in code by SMTP as text and HTML', async () => {
    const email = createEmail();

    await createTestClient(replica).request('POST', '/auth/code', { email });

    const bodyWithCode = expect.stringContaining(replica.getSignInCode(email));
    expect(replica.messages.at(-1)).toMatchObject({
      from: 'no-reply@workmark.example',
      text: bodyWithCode,
      html: bodyWithCode,
    });
  });

  it('accepts on one a code that the other sent', async () => {
    const email = createEmail();
    await createTestClient(replica).request('POST', '/auth/code', { email });

    const { status } = await owner.request('POST', '/auth/verify', { email, code: replica.getSignInCode(email) });

    expect(status).toBe(200);
  });

  it('applies once the mutations that both receive', async () => {
    const mutations = Array.from({ length: 20 }, () => buildCustomerMutation());

    const results = await Promise.all(clients.map((client) => client.pushMutations(...mutations)));

    expect(results[1]).toEqual(results[0]);
    expect(await owner.pullRecords('customer')).toHaveLength(20);
  });

  it('assigns distinct references', async () => {
    await runConcurrently(10, (index) => createProject(clients[index % 2]));

    const projects = await owner.pullRecords('project');

    expect(new Set(projects.map(({ reference }) => reference)).size).toBe(10);
  });

  it('stores once a photo that both receive', async () => {
    const photo = await preparePhoto(owner);

    const responses = await Promise.all(clients.map((client) => uploadPhoto(client, photo)));

    expect(responses.map(({ status }) => status)).toEqual([200, 200]);
    expect(await listStoredFiles(server, owner)).toEqual([`${photo.id}.jpg`]);
  });

  it("leaves the other's upload in progress alone during maintenance", async () => {
    const upload = await startPartialUpload(server, clients[1], await preparePhoto(owner));

    await server.app.services.maintenance.runTasks();

    expect((await upload.finish()).status).toBe(200);
  });
});

describe('after SIGKILL during an upload', () => {
  const server = setUpTestServer();
  let owner;
  let confirmedPhoto;
  let interruptedPhotos;

  beforeAll(async () => {
    owner = await createOwner(server);
    interruptedPhotos = await runConcurrently(2, () => createPendingPhoto(owner));
    const replica = await startServerProcess(server);
    try {
      const client = createTestClient(replica, owner);
      for (const photo of interruptedPhotos) await startPartialUpload(server, client, photo);
      confirmedPhoto = await createUploadedPhoto(client);
    } finally {
      await replica.stop('SIGKILL');
    }
  });

  it('has the photo that was confirmed just before', async () => {
    expect(await owner.requestBody('GET', `/photos/${confirmedPhoto.id}/file`)).toEqual(confirmedPhoto.bytes);
  });

  it('serves no partial file', async () => {
    expect((await owner.request('GET', `/photos/${interruptedPhotos[0].id}/file`)).status).toBe(404);
  });

  it('stores the whole file when the upload is repeated', async () => {
    const photo = interruptedPhotos[1];

    await uploadPhoto(owner, photo);

    expect(await owner.requestBody('GET', `/photos/${photo.id}/file`)).toEqual(photo.bytes);
  });

  it('deletes the abandoned files after an hour', async () => {
    expect(await listStagedFiles(server)).toHaveLength(2);
    server.clock.advance(HOUR_MS);

    await server.app.services.maintenance.runTasks();

    expect(await listStagedFiles(server)).toEqual([]);
  });
});

describe('one process', () => {
  const server = setUpTestServer();

  async function startReplica(variables) {
    const replica = await startServerProcess(server, variables);
    onTestFinished(() => replica.stop('SIGKILL'));
    return replica;
  }

  it('finishes an upload in progress on SIGTERM, then exits with 0', async () => {
    const replica = await startReplica();
    const owner = await createOwner(replica);
    const upload = await startPartialUpload(server, owner, await createPendingPhoto(owner));

    const exitCode = replica.stop('SIGTERM');
    await expect.poll(() => replica.logLines.join()).toContain('shutting down');

    expect((await upload.finish()).status).toBe(200);
    expect(await exitCode).toBe(0);
  });

  it('logs JSON without the code, the token, the e-mail or any part of a URL', async () => {
    const replica = await startReplica({ LOG_LEVEL: 'debug' });
    const { request, token, user } = await signIn(replica);
    await request('GET', '/me?key=secret-value');
    await request('GET', '/unknown/secret-value');
    await request('GET', '/r/secret-value/pdf');
    await request('GET', '/logos/secret-value%');

    await replica.stop();

    expect(replica.logLines.map((line) => JSON.parse(line).req?.route)).toContain('/auth/verify');
    const secretPattern = new RegExp(`\\b${replica.getSignInCode(user.email)}\\b|${token}|${user.email}|secret-value`);
    expect(replica.logLines.join('\n')).not.toMatch(secretPattern);
  });
});
