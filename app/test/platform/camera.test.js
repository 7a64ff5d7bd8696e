import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { camera } from '../../src/platform/camera.js';

const NATIVE_PICTURE = { uri: 'file:///cache/Camera/shot.jpg', width: 3000, height: 4000, format: 'jpg' };

function renderCamera(props) {
  const ref = createRef();
  render(<camera.View ref={ref} flash="off" isTorchOn={false} zoom={0} onReady={jest.fn()} {...props} />);
  return ref;
}

function getCameraView() {
  return screen.UNSAFE_getByType(CameraView);
}

function renderReadyCamera() {
  const ref = renderCamera();
  fireEvent(getCameraView(), 'cameraReady');
  return ref;
}

let takePictureAsync;

beforeEach(() => {
  jest.useFakeTimers();
  takePictureAsync = jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(NATIVE_PICTURE);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('maps the permission response %j to %s', async (response, expectedStatus) => {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue(response);

  expect(await camera.requestPermission()).toBe(expectedStatus);
});

it('returns the uri and size of the picture', async () => {
  const ref = renderReadyCamera();

  expect(await ref.current.takePicture()).toEqual({ uri: NATIVE_PICTURE.uri, widthPx: 3000, heightPx: 4000 });
});

it('captures without the options that leave Android pixels unrotated', async () => {
  await renderReadyCamera().current.takePicture();

  expect(takePictureAsync).toHaveBeenCalledWith({ quality: 0.8 });
});

it('rejects a capture before the camera is ready', async () => {
  await expect(renderCamera().current.takePicture()).rejects.toThrow('before onReady');
});

it('rejects a capture that overlaps another', async () => {
  const ref = renderReadyCamera();

  const results = await Promise.allSettled([ref.current.takePicture(), ref.current.takePicture()]);

  expect(results.map((result) => result.status)).toEqual(['fulfilled', 'rejected']);
});

it.each([undefined, { width: 3000, height: 4000 }])('rejects the native result %j', async (nativeResult) => {
  takePictureAsync.mockResolvedValue(nativeResult);

  await expect(renderReadyCamera().current.takePicture()).rejects.toThrow('without a uri');
});

it('rejects a capture that never settles', async () => {
  takePictureAsync.mockReturnValue(new Promise(() => {}));

  const capture = renderReadyCamera().current.takePicture();
  jest.advanceTimersByTime(15_000);

  await expect(capture).rejects.toThrow('timed out');
});

it('captures again after a failure', async () => {
  const ref = renderReadyCamera();
  takePictureAsync.mockRejectedValueOnce(new Error('ERR_CAMERA_OUT_OF_MEMORY'));
  await expect(ref.current.takePicture()).rejects.toThrow('ERR_CAMERA_OUT_OF_MEMORY');

  expect(await ref.current.takePicture()).toMatchObject({ uri: NATIVE_PICTURE.uri });
});

it.each([
  ['android', '4000x3000'],
  ['ios', undefined],
])('sets pictureSize on %s to %s', (os, expectedSize) => {
  jest.replaceProperty(Platform, 'OS', os);

  renderCamera();

  expect(getCameraView().props.pictureSize).toBe(expectedSize);
});

it('reports a mount failure as an Error', () => {
  const onError = jest.fn();
  renderCamera({ onError });

  fireEvent(getCameraView(), 'mountError', { message: 'Camera is in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera is in use'));
});

it('turns off the native shutter animation', () => {
  renderCamera();

  expect(getCameraView().props.animateShutter).toBe(false);
});
