import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { LIMITS } from '@workmark/domain';
import { createMemberDevice, createOwnerDevice, navigate, renderApp } from './support/renderApp.js';
import { fillFields, pressButton } from './support/userActions.js';

let device;
let params;

beforeEach(async () => {
  device = await createOwnerDevice();
  const projectId = await device.createProject();
  params = { projectId, photoId: await device.capturePhoto(projectId) };
});

function renderPhoto(viewingDevice = device) {
  return renderApp(viewingDevice, { route: 'PhotoDetail', params });
}

async function typeCaption(text) {
  await fillFields({ Caption: text });
}

const getAnnotation = () => device.getPhoto(params.photoId).annotation;

it('saves a typed caption on Back', async () => {
  await renderPhoto();
  await typeCaption('Cracked tile');

  await pressButton('Back');

  await screen.findByRole('heading', { name: 'Projects' });
  expect(getAnnotation().caption).toBe('Cracked tile');
});

it('saves a typed caption when the app is backgrounded', async () => {
  await renderPhoto();
  await typeCaption('Cracked tile');

  device.controls.setAppActive(false);

  await waitFor(() => expect(getAnnotation().caption).toBe('Cracked tile'));
});

it('shows a caption over the limit again when the photo is reopened', async () => {
  const overlongText = 'x'.repeat(LIMITS.captionLength + 1);
  await renderPhoto();
  await typeCaption(overlongText);
  await pressButton('Back');
  await screen.findByRole('heading', { name: 'Projects' });

  await navigate('PhotoDetail', params);

  expect(await screen.findByLabelText('Caption')).toHaveDisplayValue(overlongText);
});

it('asks before leaving when a full disk refuses the caption', async () => {
  await renderPhoto();
  await typeCaption('Cracked tile');
  device.controls.setDiskFull(true);

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Your caption isn’t saved' })).toBeOnTheScreen();
});

it('excludes the photo from reports', async () => {
  await renderPhoto();

  fireEvent.press(await screen.findByRole('switch', { name: 'Include in report' }));

  await waitFor(() => expect(getAnnotation().includeInReport).toBe(false));
});

it('keeps the position of the open photo when its stage changes', async () => {
  await device.capturePhoto(params.projectId, { stage: 'during' });
  await renderPhoto();

  fireEvent.press(await screen.findByRole('radio', { name: 'Completed' }));

  await screen.findByRole('radio', { name: 'Completed', checked: true });
  expect(screen.getByRole('heading', { name: '1 of 2' })).toBeOnTheScreen();
});

it('uploads a failed photo on Retry upload', async () => {
  device.controls.setAirplaneMode(true);
  const photoId = await device.capturePhoto(params.projectId);
  await device.getServices().store.updateUploadTasks([photoId], { uploadState: 'failed' });
  device.controls.setAirplaneMode(false);
  await renderApp(device, { route: 'PhotoDetail', params: { ...params, photoId } });

  await pressButton('Retry upload');

  expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
});

it('moves the compare divider with a screen reader action', async () => {
  await device.capturePhoto(params.projectId, { stage: 'after', beforePhotoId: params.photoId });
  await renderPhoto();
  await pressButton(/^Compare before and after/);
  const slider = await screen.findByRole('adjustable', { name: 'Before and after divider' });

  fireEvent(slider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(slider).toHaveAccessibilityValue({ now: 60 });
});

it('shows both photos of a pair in the side-by-side view', async () => {
  await device.capturePhoto(params.projectId, { stage: 'after', beforePhotoId: params.photoId });
  await renderPhoto();
  await pressButton(/^Compare before and after/);

  fireEvent.press(await screen.findByRole('radio', { name: 'Side by side' }));

  expect(await screen.findByRole('img', { name: 'Before' })).toBeOnTheScreen();
  expect(await screen.findByRole('img', { name: 'After' })).toBeOnTheScreen();
});

it('shows the small rendition offline when the large one was never downloaded', async () => {
  await device.syncAll();
  const colleague = await createMemberDevice(device);
  await colleague.getServices().photoFiles.prefetchImages(await colleague.listPhotos(params.projectId), 'small');
  colleague.controls.setAirplaneMode(true);

  await renderPhoto(colleague);

  expect(await screen.findByRole('img', { name: 'Before photo' })).toBeOnTheScreen();
});

it('returns to a deleted photo on Undo', async () => {
  await device.capturePhoto(params.projectId, { stage: 'during' });
  await renderPhoto();
  await pressButton('Photo actions');
  await pressButton('Delete photo');
  await pressButton('Delete');
  await screen.findByRole('heading', { name: '1 of 1' });

  await pressButton('Undo');

  expect(await screen.findByRole('heading', { name: '1 of 2' })).toBeOnTheScreen();
});

it('offers an engineer no Delete for a photo taken by another member', async () => {
  await device.syncAll();
  await renderPhoto(await createMemberDevice(device, { role: 'engineer' }));

  await pressButton('Photo actions');

  await screen.findByRole('button', { name: 'Share photo' });
  expect(screen.queryByRole('button', { name: 'Delete photo' })).not.toBeOnTheScreen();
});

it('explains that the open photo was deleted elsewhere', async () => {
  await renderPhoto();
  await screen.findByRole('heading', { name: '1 of 1' });

  await device.commit('photo.delete', params.photoId, {});

  expect(await screen.findByRole('heading', { name: 'This photo isn’t here any more' })).toBeOnTheScreen();
});
