import { screen } from '@testing-library/react-native';
import { createOwnerDevice, navigate, renderApp } from './support/renderApp.js';
import { findButton, pressButton } from './support/userActions.js';

describe('Storage', () => {
  it('offers to free a photo that has uploaded since the last sync', async () => {
    const device = await createOwnerDevice();
    await renderApp(device);
    const { sync, uploads } = device.getServices();
    await device.capturePhoto(await device.createProject());
    await sync.syncNow();
    await uploads.waitUntilIdle();

    await navigate('Storage');

    expect(await findButton('Free up space')).toBeOnTheScreen();
  });

  it('frees uploaded files and keeps pending ones', async () => {
    const device = await createOwnerDevice();
    const projectId = await device.createProject();
    await device.capturePhoto(projectId);
    await device.syncAll();
    device.controls.setAirplaneMode(true);
    const pendingPhotoId = await device.capturePhoto(projectId);
    await renderApp(device, { route: 'Storage' });

    await pressButton('Free up space');
    await pressButton('Free up');

    await screen.findByText(/KB freed/);
    expect(await device.getServices().paths.listStoredFiles('photo')).toMatchObject([{ id: pendingPhotoId }]);
  });
});
