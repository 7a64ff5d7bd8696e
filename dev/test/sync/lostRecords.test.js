// A restore from a backup loses a record that no device sends again.
import { groupRejectedMutations } from '@workmark/app/src/services/store/selectors.js';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createMemberDevice, createOwnerDevice } from '../../src/testing/createTestDevice.js';
import { capturePhotos } from '../support/deviceActions.js';
import { getPendingWork, getSessionState } from '../support/deviceState.js';
import { closeWithTest } from '../support/setUpDevices.js';
import { startRestorableServer } from './support/startRestorableServer.js';

const EMAIL = 'tom@acme.example';

let server;

beforeEach(async () => {
  server = await startRestorableServer();
  onTestFinished(server.close);
});

async function restoreAndSignIn(device) {
  await device.syncAll();
  await server.restoreBackup();
  await device.getServices()?.sync.syncNow();
  await device.signIn(EMAIL);
}

describe('a lost workspace', () => {
  it('offers its originals for saving, including those that had uploaded', async () => {
    await server.createBackup();
    const device = await closeWithTest(createOwnerDevice(server, { email: EMAIL }));
    const { workspaceId } = device.getServices();
    await device.capturePhoto(await device.createProject());
    await restoreAndSignIn(device);

    await device.getSession().saveRetainedPhotos(workspaceId);

    expect(getSessionState(device).retainedWork).toMatchObject([{ photoCount: 1 }]);
    expect(device.controls.savedFiles).toHaveLength(1);
  });
});

describe("photos in a colleague's lost project", () => {
  async function createRejectedPhotos() {
    const owner = await closeWithTest(createOwnerDevice(server));
    const engineer = await closeWithTest(createMemberDevice(server, owner, { email: EMAIL }));
    await server.createBackup();
    const lostProjectId = await owner.createProject();
    await owner.syncAll();
    await engineer.syncAll();
    const [photo] = await capturePhotos(engineer, lostProjectId, 2);
    await engineer.commit('annotation.update', photo.id, { caption: 'Cracked tile' });
    await restoreAndSignIn(engineer);
    return { engineer, groups: groupRejectedMutations(engineer.getState().outbox) };
  }

  it('are rejected as one group', async () => {
    const { groups } = await createRejectedPhotos();

    expect(groups).toHaveLength(1);
  });

  it('upload with their edits once they are filed in another project', async () => {
    const { engineer, groups } = await createRejectedPhotos();
    const projectId = await engineer.createProject();

    await engineer.getServices().store.moveRejectedPhotos(groups[0].mutationIds, projectId);
    await engineer.syncAll();

    expect(await engineer.listPhotos(projectId)).toMatchObject([
      { annotation: { caption: 'Cracked tile' }, remoteFile: { purgedAt: null } },
      { remoteFile: { purgedAt: null } },
    ]);
    expect(getPendingWork(engineer).hasPendingWork).toBe(false);
  });
});
