import { screen } from '@testing-library/react-native';
import { createOwnerDevice, createTestDevice, renderApp } from './support/renderApp.js';

it('opens on Sign In when no session is stored', async () => {
  const device = await createTestDevice();

  await renderApp(device);

  expect(await screen.findByRole('button', { name: 'Send code' })).toBeOnTheScreen();
});

it('opens on the stored projects without a connection', async () => {
  const device = await createOwnerDevice();
  await device.createProject({ title: 'Kitchen rewire' });
  device.controls.setAirplaneMode(true);

  await renderApp(device);

  expect(await screen.findByRole('button', { name: /^Kitchen rewire/ })).toBeOnTheScreen();
});
