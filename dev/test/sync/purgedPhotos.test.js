import { createCaptionDrafts } from '@workmark/app/src/services/photos/createCaptionDrafts.js';
import { DAY_MS, LIMITS } from '@workmark/domain';
import { describe, expect, it } from 'vitest';
import { setUpDevices } from '../support/setUpDevices.js';

const OVERLONG_TEXT = 'x'.repeat(LIMITS.captionLength + 1);

const { createOwner, getServer } = setUpDevices();

async function capturePhotoWithOverlongCaption(device, projectId) {
  const photoId = await device.capturePhoto(projectId);
  const captions = createCaptionDrafts(device.getServices().store);
  captions.setText(photoId, OVERLONG_TEXT);
  await captions.saveDrafts();
  await device.syncAll();
  return photoId;
}

async function deletePhoto(device, photoId) {
  await device.commit('photo.delete', photoId);
  await device.syncAll();
}

describe('an overlong caption', () => {
  it('stays while its deleted photo can be restored', async () => {
    const device = await createOwner();
    const photoId = await capturePhotoWithOverlongCaption(device, await device.createProject());

    await deletePhoto(device, photoId);

    expect(device.getState().preferences.overlongCaptions).toEqual({ [photoId]: OVERLONG_TEXT });
  });

  it('is removed only when its own photo is purged', async () => {
    const device = await createOwner();
    const projectId = await device.createProject();
    const keptPhotoId = await capturePhotoWithOverlongCaption(device, projectId);
    await deletePhoto(device, await capturePhotoWithOverlongCaption(device, projectId));

    getServer().clock.advance(31 * DAY_MS);
    await getServer().app.services.maintenance.runTasks();
    await device.syncAll();

    expect(device.getState().preferences.overlongCaptions).toEqual({ [keptPhotoId]: OVERLONG_TEXT });
  });
});
