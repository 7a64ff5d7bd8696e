import { screen } from '@testing-library/react-native';
import { markUploadFailed } from './support/markUploadFailed.js';
import { createMemberDevice, createOwnerDevice, renderApp } from './support/renderApp.js';
import { pressButton } from './support/userActions.js';

describe('Uploads', () => {
  it('saves a photo that has not uploaded under its project title', async () => {
    const device = await createOwnerDevice();
    device.controls.setAirplaneMode(true);
    await device.capturePhoto(await device.createProject({ title: 'Kitchen rewire' }));
    await renderApp(device, { route: 'Uploads' });

    await pressButton('More actions');
    await pressButton('Save photos to this device');

    await screen.findByText('Photos saved');
    expect(device.controls.savedFiles).toMatchObject([{ fileName: '1 Kitchen rewire.jpg' }]);
  });

  it('shows the error of a failed Sync now when the server is reachable', async () => {
    const device = await createOwnerDevice();
    await renderApp(device, { route: 'Uploads' });
    jest.spyOn(device.getServices().store, 'storePulledPage').mockRejectedValue(new Error('SQLITE_IOERR'));

    await pressButton('Sync now');

    expect(await screen.findByText('That didn’t work. Please try again.')).toBeOnTheScreen();
  });

  it('uploads a failed photo on Retry', async () => {
    const device = await createOwnerDevice();
    device.controls.setAirplaneMode(true);
    const photoId = await device.capturePhoto(await device.createProject({ title: 'Kitchen rewire' }));
    await markUploadFailed(device, photoId);
    device.controls.setAirplaneMode(false);
    await renderApp(device, { route: 'Uploads' });

    await pressButton('Retry Kitchen rewire');

    expect(await screen.findByRole('heading', { name: 'Everything is uploaded' })).toBeOnTheScreen();
  });

  it('discards a rejected change after confirmation', async () => {
    const device = await createOwnerDevice();
    const customerId = await device.createCustomer();
    await device.syncAll();
    const colleagueDevice = await createMemberDevice(device);
    device.controls.setAirplaneMode(true);
    await device.commit('customer.delete', customerId);
    await colleagueDevice.createProject({ customerId });
    await colleagueDevice.syncAll();
    device.controls.setAirplaneMode(false);
    await renderApp(device, { route: 'Uploads' });

    await pressButton('J. Sample, Customer deletion not accepted');
    await pressButton('Discard');
    await screen.findByRole('heading', { name: 'Discard this change?' });
    await pressButton('Discard');

    expect(await screen.findByRole('heading', { name: 'Everything is uploaded' })).toBeOnTheScreen();
  });
});
