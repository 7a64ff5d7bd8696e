import { computeSha256 } from '@workmark/server/src/computeSha256.js';
import { signIn } from '@workmark/server/test/support/testClient.js';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createReport } from '../../src/reports/reportActions.js';
import { createMemberDevice, createOwnerDevice } from '../../src/testing/createTestDevice.js';
import { getMemberId } from '../support/deviceState.js';
import { closeWithTest } from '../support/setUpDevices.js';
import { startRestorableServer } from './support/startRestorableServer.js';

const OWNER_EMAIL = 'sam@acme.example';
const ENGINEER_EMAIL = 'priya@acme.example';

describe('after the server is restored from a backup', () => {
  let server;
  let owner;
  let projectId;

  beforeEach(async () => {
    server = await startRestorableServer();
    onTestFinished(server.close);
    owner = await closeWithTest(createOwnerDevice(server, { email: OWNER_EMAIL }));
    projectId = await owner.createProject();
    await owner.syncAll();
  });

  const createEngineer = () => closeWithTest(createMemberDevice(server, owner, { email: ENGINEER_EMAIL }));

  /** A sync finds that the restore revoked the session, unless the device's own timer has found it already. */
  async function signInAgain(device, email) {
    await device.getServices()?.sync.syncNow();
    await device.signIn(email);
    await device.syncAll();
  }

  async function syncThenRestore() {
    await owner.syncAll();
    await server.restoreBackup();
  }

  async function downloadHash(path) {
    const client = await signIn(server, OWNER_EMAIL);
    return computeSha256(await client.requestBody('GET', path));
  }

  it('re-sends a lost project and its edits', async () => {
    await server.createBackup();
    const lostProjectId = await owner.createProject({ title: 'Loft' });
    await owner.commit('project.update', lostProjectId, { title: 'Loft conversion' });
    await syncThenRestore();

    await signInAgain(owner, OWNER_EMAIL);

    const client = await signIn(server, OWNER_EMAIL);
    expect(await client.pullRecord('project', lostProjectId)).toMatchObject({
      title: 'Loft conversion',
      reference: 'P-0002',
    });
  });

  it('re-sends a lost original', async () => {
    await server.createBackup();
    const photoId = await owner.capturePhoto(projectId);
    const [{ capture }] = await owner.listPhotos(projectId);
    await syncThenRestore();

    await signInAgain(owner, OWNER_EMAIL);

    expect(await downloadHash(`/photos/${photoId}/file`)).toBe(capture.sha256);
  });

  it('re-sends a lost original that the device kept over a sign-out', async () => {
    await server.createBackup();
    const photoId = await owner.capturePhoto(projectId);
    const [{ capture }] = await owner.listPhotos(projectId);
    await owner.getServices().sync.syncNow();
    await owner.getServices().uploads.waitUntilIdle();
    owner.controls.setAirplaneMode(true);
    await owner.createCustomer();
    await owner.getSession().signOut();
    await server.restoreBackup();
    owner.controls.setAirplaneMode(false);

    await owner.signIn(OWNER_EMAIL);
    await owner.syncAll();

    expect(await downloadHash(`/photos/${photoId}/file`)).toBe(capture.sha256);
  });

  it('does not upload an original that the backup holds', async () => {
    await owner.capturePhoto(projectId);
    await owner.syncAll();
    await server.createBackup();
    await server.restoreBackup();
    const putFile = vi.spyOn(server.blobStore, 'putFile');

    await signInAgain(owner, OWNER_EMAIL);

    expect(putFile).not.toHaveBeenCalled();
    expect(owner.getState().uploadTasks.size).toBe(0);
  });

  it('re-sends a lost report with its PDF', async () => {
    await server.createBackup();
    await owner.capturePhoto(projectId);
    const { reportId, bytes } = await createReport(owner, projectId);
    await syncThenRestore();

    await signInAgain(owner, OWNER_EMAIL);

    expect(await downloadHash(`/reports/${reportId}/pdf`)).toBe(computeSha256(bytes));
  });

  it('re-sends a lost logo', async () => {
    await server.createBackup();
    const { logos } = owner.getServices();
    const logo = await logos.prepareLogo((await owner.controls.takePicture()).uri);
    const expectedHash = await owner.getPlatform().crypto.hashFile(logo.uri);
    await logos.saveBranding({}, logo);
    await syncThenRestore();

    await signInAgain(owner, OWNER_EMAIL);

    expect(await downloadHash(`/logos/${owner.getState().workspace.logoKey}`)).toBe(expectedHash);
  });

  it("agrees on both devices when a photo is re-sent before a colleague's lost project", async () => {
    const engineer = await createEngineer();
    await server.createBackup();
    const lostProjectId = await owner.createProject();
    await owner.syncAll();
    await engineer.syncAll();
    const photoId = await engineer.capturePhoto(lostProjectId);
    await engineer.syncAll();
    await owner.syncAll();
    await owner.listPhotos(lostProjectId);
    await owner.commit('annotation.update', photoId, { caption: 'Cracked tile' });
    await syncThenRestore();

    await signInAgain(engineer, ENGINEER_EMAIL);
    await signInAgain(owner, OWNER_EMAIL);
    await engineer.syncAll();
    await owner.syncAll();
    await engineer.syncAll();
    await owner.syncAll();

    const photos = await engineer.listPhotos(lostProjectId);
    expect(photos).toMatchObject([{ annotation: { caption: 'Cracked tile' }, remoteFile: { purgedAt: null } }]);
    expect(await owner.listPhotos(lostProjectId)).toEqual(photos);
    expect([...owner.getState().outbox, ...engineer.getState().outbox]).toEqual([]);
  });

  it('re-sends the photo of a member who joined after the backup, once they are invited again', async () => {
    await server.createBackup();
    const engineer = await createEngineer();
    const photoId = await engineer.capturePhoto(projectId);
    const [{ capture }] = await engineer.listPhotos(projectId);
    await engineer.syncAll();
    await server.restoreBackup();
    await engineer.getServices()?.sync.syncNow();
    await engineer.signIn(ENGINEER_EMAIL);
    await signInAgain(owner, OWNER_EMAIL);

    await owner.getServices().team.inviteMember({ email: ENGINEER_EMAIL, role: 'engineer' });
    await engineer.getSession().refreshAccount();
    await engineer.getSession().acceptInvite(getMemberId(engineer));
    await engineer.syncAll();

    expect(await downloadHash(`/photos/${photoId}/file`)).toBe(capture.sha256);
  });
});
