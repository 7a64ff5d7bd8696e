import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { getMemberId } from '../support/deviceState.js';
import { setUpDevices } from '../support/setUpDevices.js';

const { createOwner, createMember } = setUpDevices();

async function createColleagueWithPhoto() {
  const owner = await createOwner();
  const projectId = await owner.createProject();
  await owner.capturePhoto(projectId);
  await owner.syncAll();
  const office = await createMember(owner, { role: 'office' });
  const [photo] = await office.listPhotos(projectId);
  return { office, photo };
}

async function saveNewLogo(device) {
  const { logos } = device.getServices();
  const picture = await device.controls.takePicture();
  await logos.saveBranding({}, await logos.prepareLogo(picture.uri));
  return device.getState().workspace.logoKey;
}

async function getShownLogoUri(device) {
  const { logos, sync } = device.getServices();
  await sync.syncNow();
  await logos.refreshLogo();
  return logos.state.getState().logoUri;
}

describe("a colleague's photo", () => {
  it('downloads as an original with the captured hash', async () => {
    const { office, photo } = await createColleagueWithPhoto();

    const uri = await office.getServices().photoFiles.getImageUri(photo, 'original');

    expect(await office.getPlatform().crypto.hashFile(uri)).toBe(photo.capture.sha256);
  });

  it('notifies a subscriber when its rendition has downloaded', async () => {
    const { office, photo } = await createColleagueWithPhoto();
    const { photoFiles } = office.getServices();
    const notifiedUris = [];
    photoFiles.subscribe(() => notifiedUris.push(photoFiles.getCachedImageUri(photo.id, 'small')));

    const uri = await photoFiles.getImageUri(photo, 'small');

    expect(notifiedUris).toEqual([uri]);
  });

  it('keeps its downloaded rendition for use offline', async () => {
    const { office, photo } = await createColleagueWithPhoto();
    await office.getServices().photoFiles.prefetchImages([photo], 'small');
    office.controls.setAirplaneMode(true);
    await office.restart();

    const uri = await office.getServices().photoFiles.getImageUri(photo, 'small');

    const bytes = await office.getPlatform().files.readBytes(uri);
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg' });
  });
});

describe('prefetchImages', () => {
  it('continues after a photo that the server cannot decode', async () => {
    const owner = await createOwner();
    const projectId = await owner.createProject();
    const picture = await owner.controls.takePicture();
    await owner.getPlatform().files.writeBytes(picture.uri, Buffer.from('not a JPEG'));
    await owner
      .getServices()
      .captures.saveCapture({ projectId, picture, capturedAtMs: 0, annotation: { stage: 'before' } });
    const photoId = await owner.capturePhoto(projectId);
    await owner.syncAll();
    const office = await createMember(owner, { role: 'office' });
    const { photoFiles } = office.getServices();

    await photoFiles.prefetchImages(await office.listPhotos(projectId), 'small');

    expect(photoFiles.getCachedImageUri(photoId, 'small')).not.toBeNull();
  });
});

describe('freeUpSpace', () => {
  it('removes only the originals that the server has confirmed', async () => {
    const device = await createOwner();
    const projectId = await device.createProject();
    await device.capturePhoto(projectId);
    await device.syncAll();
    device.controls.setAirplaneMode(true);
    const pendingPhotoId = await device.capturePhoto(projectId);

    await device.getServices().storage.freeUpSpace();

    expect(await device.getServices().paths.listStoredFiles('photo')).toMatchObject([{ id: pendingPhotoId }]);
  });
});

describe('the logo', () => {
  it("reaches a colleague's device", async () => {
    const owner = await createOwner();
    const logoKey = await saveNewLogo(owner);
    await owner.syncAll();

    const engineer = await createMember(owner);

    expect(await getShownLogoUri(engineer)).toContain(logoKey);
  });

  it('can be removed from the queue by an admin who was demoted before it uploaded', async () => {
    const owner = await createOwner();
    const admin = await createMember(owner, { role: 'admin' });
    const { sync, uploads } = admin.getServices();
    await uploads.stop();
    const logoKey = await saveNewLogo(admin);
    await sync.syncNow();
    await owner.getServices().team.changeRole(getMemberId(admin), 'engineer');
    uploads.start();
    await uploads.waitUntilIdle();

    await uploads.removeTask(admin.getState().uploadTasks.get(logoKey));

    expect(admin.getState().uploadTasks.size).toBe(0);
  });

  it('serves until its replacement has been uploaded', async () => {
    const owner = await createOwner();
    const previousKey = await saveNewLogo(owner);
    await owner.syncAll();
    const engineer = await createMember(owner);
    await getShownLogoUri(engineer);

    await owner.getServices().uploads.stop();
    const replacementKey = await saveNewLogo(owner);
    await owner.syncAll();

    expect(await getShownLogoUri(engineer)).toContain(previousKey);
    expect(engineer.getState().workspace.logoKey).toBe(replacementKey);
  });
});
