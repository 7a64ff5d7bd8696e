import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createOwnerDevice, renderApp } from './support/renderApp.js';
import { pressButton } from './support/userActions.js';

let device;
let projectId;

beforeEach(async () => {
  device = await createOwnerDevice();
  projectId = await device.createProject();
  device.controls.setCameraPermission('granted');
  device.controls.setLocationPermission('granted');
});

function renderCamera() {
  return renderApp(device, { route: 'Camera', params: { projectId } });
}

async function takePhoto() {
  await renderCamera();
  await pressButton('Take photo');
}

it('asks for the camera permission only after the explanation', async () => {
  device.controls.setCameraPermission('undetermined');
  const requestPermission = jest.spyOn(device.getPlatform().camera, 'requestPermission');
  await renderCamera();
  await screen.findByRole('heading', { name: 'Prove what you did, and where' });
  expect(requestPermission).not.toHaveBeenCalled();

  await pressButton('Continue');

  expect(requestPermission).toHaveBeenCalledTimes(1);
});

it('opens on the stage of the latest shot in the project', async () => {
  await device.capturePhoto(projectId, { stage: 'during' });

  await renderCamera();

  expect(await screen.findByRole('radio', { name: 'During' })).toBeChecked();
});

it('saves a shot without waiting for a location fix', async () => {
  jest.spyOn(device.getPlatform().location, 'watchPosition').mockReturnValue(new Promise(() => {}));

  await takePhoto();

  await screen.findByText('1 saved');
  expect(await device.listPhotos(projectId)).toMatchObject([{ capture: { locationStatus: 'unavailable' } }]);
});

it('triggers a haptic on a shutter press', async () => {
  const triggerImpact = jest.spyOn(device.getPlatform().haptics, 'triggerImpact');

  await takePhoto();

  expect(triggerImpact).toHaveBeenCalledTimes(1);
});

it('passes the chosen flash mode to the camera', async () => {
  await renderCamera();

  await pressButton('Flash off');
  await pressButton('Flash auto');

  expect(screen.getByTestId('camera-view')).toHaveProp('flash', 'on');
});

it('zooms the camera in by one step on Zoom in', async () => {
  await renderCamera();

  await pressButton('Zoom in');

  expect(screen.getByTestId('camera-view')).toHaveProp('zoom', 0.125);
});

it('zooms the camera out by one step on Zoom out', async () => {
  await renderCamera();
  await pressButton('Zoom in');

  await pressButton('Zoom out');

  expect(screen.getByTestId('camera-view')).toHaveProp('zoom', 0);
});

it('enables the shutter after a failed camera is restarted', async () => {
  await renderCamera();
  fireEvent(await screen.findByTestId('camera-view'), 'error', new Error('camera is in use'));
  expect(screen.getByRole('button', { name: 'Take photo' })).toBeDisabled();

  await pressButton('Try again');

  await waitFor(() => expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled());
});

it('asks before closing with a shot that is not saved', async () => {
  jest.spyOn(device.getPlatform().files, 'move').mockRejectedValue(new Error('ENOSPC: no space left on device'));
  await takePhoto();
  await screen.findByText('1 photo not saved yet');

  await pressButton('Done');

  expect(await screen.findByRole('button', { name: 'Stay here' })).toBeOnTheScreen();
});
