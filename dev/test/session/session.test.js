import { DAY_MS } from '@workmark/domain';
import { createEmail } from '@workmark/server/test/support/testClient.js';
import { describe, expect, it, onTestFinished } from 'vitest';
import { getSessionState, readStoredText, waitUntilSignedOut } from '../support/deviceState.js';
import { setUpDevices } from '../support/setUpDevices.js';

const { getServer, createOwner } = setUpDevices();

async function createOfflineOwnerWithPhoto() {
  const email = createEmail();
  const device = await createOwner({ email });
  device.controls.setAirplaneMode(true);
  const projectId = await device.createProject();
  return { device, email, projectId, photoId: await device.capturePhoto(projectId) };
}

async function expireSession(device) {
  getServer().clock.advance(91 * DAY_MS);
  onTestFinished(() => getServer().clock.advance(-91 * DAY_MS));
  device.controls.setAirplaneMode(false);
  await waitUntilSignedOut(device);
}

describe('launch', () => {
  it('opens the workspace and its pending work offline', async () => {
    const { device, projectId, photoId } = await createOfflineOwnerWithPhoto();

    await device.restart();

    expect(await device.listPhotos(projectId)).toMatchObject([{ id: photoId }]);
  });

  it('opens the workspace on a full disk', async () => {
    const device = await createOwner();
    device.controls.setDiskFull(true);

    await device.restart();

    expect(getSessionState(device).status).toBe('ready');
  });

  it('ignores a token that survived a reinstallation', async () => {
    const device = await createOwner();
    await device.controls.kill();
    device.controls.databases.clear();

    await device.restart();

    expect(getSessionState(device)).toMatchObject({ status: 'signedOut', expiredEmail: null });
  });

  it('refuses a database with a later formatVersion', async () => {
    const device = await createOwner();
    device.controls.databases.forEach((values) => values.set('formatVersion', '2'));

    await device.restart();

    expect(getSessionState(device)).toMatchObject({ status: 'failed', startError: { code: 'app_outdated' } });
  });
});

describe('signOut', () => {
  it('deletes the local data when no work is pending', async () => {
    const device = await createOwner();
    await device.capturePhoto(await device.createProject({ title: 'Loft lights' }));
    await device.syncAll();
    const { paths } = device.getServices();

    await device.getSession().signOut();

    expect(readStoredText(device)).not.toContain('Loft lights');
    expect(await paths.listStoredFiles('photo')).toEqual([]);
  });

  it('keeps pending work, which syncs at the next sign-in', async () => {
    const { device, email, projectId, photoId } = await createOfflineOwnerWithPhoto();
    await device.getSession().signOut();
    device.controls.setAirplaneMode(false);

    await device.signIn(email);
    await device.syncAll();

    expect(await device.listPhotos(projectId)).toMatchObject([{ id: photoId, remoteFile: { purgedAt: null } }]);
  });
});

describe('an expired session', () => {
  it("returns to Sign In with the user's e-mail", async () => {
    const { device, email } = await createOfflineOwnerWithPhoto();

    await expireSession(device);

    expect(getSessionState(device).expiredEmail).toBe(email);
  });

  it('resumes the queue for the same user', async () => {
    const { device, email, projectId, photoId } = await createOfflineOwnerWithPhoto();
    await expireSession(device);

    await device.signIn(email);
    await device.syncAll();

    expect(await device.listPhotos(projectId)).toMatchObject([{ id: photoId, remoteFile: { purgedAt: null } }]);
  });

  it('hides the queue from another member who signs in on the same device', async () => {
    const device = await createOwner();
    const colleagueEmail = createEmail();
    await device.getServices().team.inviteMember({ email: colleagueEmail, role: 'engineer' });
    await device.getServices().api.request('DELETE', '/auth/session');
    device.controls.setAirplaneMode(true);
    await device.capturePhoto(await device.createProject());
    device.controls.setAirplaneMode(false);
    await waitUntilSignedOut(device);

    await device.signIn(colleagueEmail);

    expect(device.getState()).toMatchObject({ outbox: [], uploadTasks: new Map(), projects: new Map() });
  });
});

describe('deleteAccount', () => {
  it("deletes the local files of a sole member's workspace", async () => {
    const device = await createOwner();
    await device.capturePhoto(await device.createProject());
    const { paths } = device.getServices();

    await device.getSession().deleteAccount({ confirmedWorkspaceNames: ['Acme Electrical'] });

    expect(getSessionState(device)).toMatchObject({ status: 'signedOut', expiredEmail: null });
    expect(await paths.listStoredFiles('photo')).toEqual([]);
  });
});
