import { sharePhoto } from '@workmark/app/src/services/photos/sharePhoto.js';
import { describe, expect, it } from 'vitest';
import { setUpDevices } from '../support/setUpDevices.js';

describe('sharePhoto offline, with the original on another device', () => {
  const { createOwner, createMember } = setUpDevices();

  async function createColleagueWithPhoto() {
    const owner = await createOwner();
    const projectId = await owner.createProject();
    await owner.capturePhoto(projectId);
    await owner.syncAll();
    const colleague = await createMember(owner);
    const [photo] = await colleague.listPhotos(projectId);
    return {
      photo,
      controls: colleague.controls,
      platform: colleague.getPlatform(),
      services: colleague.getServices(),
    };
  }

  it('shares the downloaded rendition', async () => {
    const { photo, controls, platform, services } = await createColleagueWithPhoto();
    await services.photoFiles.getImageUri(photo, 'large');
    controls.setAirplaneMode(true);

    await sharePhoto(photo, { platform, services });

    expect(controls.sharedFiles).toHaveLength(1);
  });

  it('rejects with the network error when no rendition was downloaded', async () => {
    const { photo, controls, platform, services } = await createColleagueWithPhoto();
    controls.setAirplaneMode(true);

    await expect(sharePhoto(photo, { platform, services })).rejects.toMatchObject({ code: 'network' });
  });
});
