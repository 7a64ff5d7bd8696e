import { getAppServices } from '@workmark/app/src/services/getAppServices.js';
import { createEmail } from '@workmark/server/test/support/testClient.js';
import { describe, expect, it } from 'vitest';
import { getMemberId, getSessionState, readStoredText, waitUntilSignedOut } from '../support/deviceState.js';
import { setUpDevices } from '../support/setUpDevices.js';

const { createOwner, createMember } = setUpDevices();

/** The engineer has uploaded one photo, and takes a second one offline while being removed. */
async function createRemovedEngineer() {
  const email = createEmail();
  const owner = await createOwner();
  const projectId = await owner.createProject({ title: 'Loft lights' });
  const engineer = await createMember(owner, { email });
  await engineer.capturePhoto(projectId);
  await engineer.syncAll();
  engineer.controls.setAirplaneMode(true);
  await engineer.capturePhoto(projectId);

  await owner.getServices().team.removeMember(getMemberId(engineer));
  engineer.controls.setAirplaneMode(false);
  await waitUntilSignedOut(engineer);
  return { owner, engineer, email, projectId };
}

async function createSubcontractor() {
  const email = createEmail();
  const device = await createOwner({ email, workspaceName: 'Sole Trader' });
  const contractor = await createOwner();
  const invite = await contractor.getServices().team.inviteMember({ email, role: 'engineer' });
  await device.getSession().refreshAccount();
  return { device, contractor, invite };
}

describe('an invited user without a workspace', () => {
  it('joins at sign-in and is welcomed', async () => {
    const engineer = await createMember(await createOwner());

    expect(getSessionState(engineer).welcomeMembership).toMatchObject({ workspaceName: 'Acme Electrical' });
  });

  it('stays signed in after leaving the workspace', async () => {
    const engineer = await createMember(await createOwner());

    await engineer.getSession().leaveWorkspace();

    expect(getSessionState(engineer)).toMatchObject({ status: 'needsWorkspace', memberships: [] });
  });
});

describe('a role change', () => {
  it("reaches the member's device at its next sync", async () => {
    const owner = await createOwner();
    const engineer = await createMember(owner);

    await owner.getServices().team.changeRole(getMemberId(engineer), 'admin');
    await engineer.syncAll();

    expect(engineer.getState().actor.role).toBe('admin');
  });
});

describe('a removed member', () => {
  it('loses the cached workspace', async () => {
    const { engineer } = await createRemovedEngineer();

    expect(readStoredText(engineer)).not.toContain('Loft lights');
  });

  it('can save exactly the photos that had not uploaded', async () => {
    const { engineer } = await createRemovedEngineer();
    const { workspaceId, photoCount } = getSessionState(engineer).removalNotice;

    await engineer.getSession().saveRetainedPhotos(workspaceId);

    expect(photoCount).toBe(1);
    expect(engineer.controls.savedFiles).toMatchObject([{ fileName: 'Acme Electrical 1.jpg' }]);
  });

  it('syncs the pending work after a new invite', async () => {
    const { owner, engineer, email, projectId } = await createRemovedEngineer();
    await owner.getServices().team.inviteMember({ email, role: 'engineer' });

    await engineer.signIn(email);
    await engineer.syncAll();
    await owner.syncAll();

    expect((await owner.listPhotos(projectId)).filter((photo) => photo.remoteFile)).toHaveLength(2);
  });
});

describe('a member of two workspaces', () => {
  it('switches to a workspace by accepting its invite', async () => {
    const { device, invite } = await createSubcontractor();

    await device.getSession().acceptInvite(invite.id);

    expect(device.getState()).toMatchObject({ workspace: { name: 'Acme Electrical' }, actor: { role: 'engineer' } });
  });

  it("keeps one workspace's pending work when removed from the other", async () => {
    const { device, contractor, invite } = await createSubcontractor();
    const ownWorkspaceId = device.getServices().workspaceId;
    await device.getSession().acceptInvite(invite.id);
    await device.syncAll();
    await device.getSession().switchWorkspace(ownWorkspaceId);
    await device.getServices().uploads.stop();
    const photoId = await device.capturePhoto(await device.createProject());
    await contractor.getServices().team.removeMember(invite.id);
    await device.getSession().refreshAccount();

    await device.signIn(invite.email);
    await device.syncAll();

    expect(device.getPhoto(photoId).remoteFile).not.toBeNull();
  });

  it('uploads the photos of the inactive workspace from the background task', async () => {
    const { device, invite } = await createSubcontractor();
    const ownWorkspaceId = device.getServices().workspaceId;
    await device.getSession().acceptInvite(invite.id);
    device.controls.setAirplaneMode(true);
    const photoId = await device.capturePhoto(await device.createProject());
    await device.getSession().switchWorkspace(ownWorkspaceId);
    await device.controls.kill();
    device.controls.setAppActive(false);
    device.controls.setAirplaneMode(false);

    await device.restart();
    await getAppServices(device.getPlatform()).runBackgroundSync();

    await device.getSession().switchWorkspace(invite.workspaceId);
    await device.getServices().sync.syncNow();
    expect(device.getPhoto(photoId).remoteFile).not.toBeNull();
  });
});
