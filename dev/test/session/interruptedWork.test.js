// Work that is in progress, or cannot be stored, at the moment that a session ends.
import { ignoreFailure } from '@workmark/app/src/services/errors.js';
import { createCaptionDrafts } from '@workmark/app/src/services/photos/createCaptionDrafts.js';
import { importPhotos } from '@workmark/app/src/services/photos/importPhotos.js';
import { LIMITS } from '@workmark/domain';
import { createEmail } from '@workmark/server/test/support/testClient.js';
import { describe, expect, it } from 'vitest';
import { takeUnsavedPicture } from '../support/deviceActions.js';
import { getMemberId, getSessionState, waitUntilSignedOut } from '../support/deviceState.js';
import { setUpDevices } from '../support/setUpDevices.js';
import { hashServerOriginals } from '../sync/support/serverState.js';

const { createOwner, createMember } = setUpDevices();

async function createEngineer() {
  const email = createEmail();
  const owner = await createOwner();
  const projectId = await owner.createProject();
  const engineer = await createMember(owner, { email });
  await engineer.syncAll();
  const removeEngineer = () => owner.getServices().team.removeMember(getMemberId(engineer));
  return { engineer, email, projectId, removeEngineer };
}

/** Calls `callback` when the screens of the workspace would unmount. */
function onUnmount(device, callback) {
  const unsubscribe = device.getSession().state.subscribe(({ workspaceServices }) => {
    if (workspaceServices) return;
    unsubscribe();
    callback();
  });
}

describe('a removal', () => {
  it('keeps the caption that was being typed', async () => {
    const { engineer, projectId, removeEngineer } = await createEngineer();
    const photoId = await engineer.capturePhoto(projectId);
    await engineer.syncAll();
    await engineer.controls.waitUntilIdle();
    const captions = createCaptionDrafts(engineer.getServices().store);
    captions.setText(photoId, 'Cracked tile');
    onUnmount(engineer, captions.saveDrafts);

    await removeEngineer();
    await engineer.getServices()?.sync.syncNow();
    await waitUntilSignedOut(engineer);

    expect(getSessionState(engineer).removalNotice.changeCount).toBe(1);
  });

  it('keeps every photo of an import in progress', async () => {
    const { engineer, projectId, removeEngineer } = await createEngineer();
    const images = await Promise.all(Array.from({ length: 20 }, () => engineer.controls.takePicture()));
    const { captures, sync } = engineer.getServices();
    await removeEngineer();

    await importPhotos({ platform: engineer.getPlatform(), captures }, { projectId, images, onProgress: sync.syncNow });
    await waitUntilSignedOut(engineer);

    expect(getSessionState(engineer).removalNotice.photoCount).toBe(20);
  });
});

describe('a caption draft over the length limit', () => {
  const overlongText = 'x'.repeat(LIMITS.captionLength + 1);

  async function saveOverlongDraft() {
    const scenario = await createEngineer();
    const photoId = await scenario.engineer.capturePhoto(scenario.projectId);
    await scenario.engineer.syncAll();
    const captions = createCaptionDrafts(scenario.engineer.getServices().store);
    captions.setText(photoId, overlongText);
    await captions.saveDrafts();
    return { ...scenario, photoId };
  }

  it('survives a sign-out', async () => {
    const { engineer, email, photoId } = await saveOverlongDraft();

    await engineer.getSession().signOut();
    await engineer.signIn(email);

    expect(engineer.getState().preferences.overlongCaptions).toEqual({ [photoId]: overlongText });
  });

  it('counts as a retained change after a removal', async () => {
    const { engineer, removeEngineer } = await saveOverlongDraft();

    await removeEngineer();
    await engineer.getServices()?.sync.syncNow();
    await waitUntilSignedOut(engineer);

    expect(getSessionState(engineer).removalNotice.changeCount).toBe(1);
  });
});

describe('a 401', () => {
  it('keeps a shot that the camera returns after the session has ended', async () => {
    const { engineer, email, projectId } = await createEngineer();
    const { api, captures, sync } = engineer.getServices();
    await api.request('DELETE', '/auth/session');
    await sync.syncNow();
    await waitUntilSignedOut(engineer);

    const picture = await engineer.controls.takePicture();
    await captures.saveCapture({ projectId, picture, capturedAtMs: Date.now(), annotation: { stage: 'before' } });
    await engineer.signIn(email);
    await engineer.syncAll();

    expect(await hashServerOriginals(engineer)).toHaveLength(1);
  });
});

describe('on a full disk', () => {
  async function captureOnFullDisk() {
    const scenario = await createEngineer();
    const { sha256, saveCapture } = await takeUnsavedPicture(scenario.engineer, scenario.projectId);
    scenario.engineer.controls.setDiskFull(true);
    await ignoreFailure(saveCapture());
    return { ...scenario, sha256 };
  }

  it('a 401 returns to Sign In', async () => {
    const { engineer, email } = await createEngineer();
    const { api, sync } = engineer.getServices();
    engineer.controls.setDiskFull(true);

    await api.request('DELETE', '/auth/session');
    await sync.syncNow();
    await waitUntilSignedOut(engineer);

    expect(getSessionState(engineer).expiredEmail).toBe(email);
  });

  it("the app launches after a change of the user's name", async () => {
    const { engineer } = await createEngineer();
    await engineer.getSession().updateProfile({ name: 'Tom Okafor' });
    engineer.controls.setDiskFull(true);

    await engineer.restart();

    expect(getSessionState(engineer).status).toBe('ready');
  });

  it('an unsaved capture survives a restart', async () => {
    const { engineer, sha256 } = await captureOnFullDisk();

    await engineer.restart();
    engineer.controls.setDiskFull(false);
    await engineer.getServices().captures.resumeCaptures();
    await engineer.syncAll();

    expect(await hashServerOriginals(engineer)).toEqual([sha256]);
  });

  it('an unsaved capture survives a sign-out', async () => {
    const { engineer, email, sha256 } = await captureOnFullDisk();

    await ignoreFailure(engineer.getSession().signOut());
    engineer.controls.setDiskFull(false);
    await engineer.signIn(email);
    await engineer.getServices().captures.resumeCaptures();
    await engineer.syncAll();

    expect(await hashServerOriginals(engineer)).toEqual([sha256]);
  });
});
