import { getButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { pinchOut } from './support/gestures.js';
import { startInCamera, TAKE_PICTURE_URL, takePhotoAsDiskFills } from './support/photoSteps.js';

test('acceptance 3: five photos taken in one camera session appear under Before', async ({ device, page }) => {
  await startInCamera(device);
  await page.getByRole('radio', { name: 'Before' }).click();
  const viewfinder = await page.getByTestId('viewfinder').elementHandle();

  await getButton(page, 'Take photo').click({ clickCount: 5 });
  await expect(page.getByText('5 saved')).toBeVisible();
  expect(await viewfinder.isVisible(), 'the first viewfinder is still mounted').toBe(true);
  await getButton(page, 'Done').click();

  await expect(page.getByRole('heading', { name: 'Before, 5 photos' })).toBeVisible();
});

test('acceptance 4: a photo taken with location denied is saved with locationStatus denied', async ({
  device,
  page,
}) => {
  const { owner } = await startInCamera(device, { locationPermission: 'denied' });

  await getButton(page, 'Take photo').click();

  await expect(page.getByText('1 saved')).toBeVisible();
  await expect(page.getByText('Location not recorded', { exact: true })).toBeVisible();
  await expect
    .poll(() => owner.listRecords('photo'))
    .toMatchObject([{ capture: { locationStatus: 'denied', lat: null } }]);
});

test('files every rapid tap under its own stage when Done is pressed with shots still queued', async ({
  device,
  page,
}) => {
  await startInCamera(device);
  let releaseCamera;
  const cameraReleased = new Promise((resolve) => (releaseCamera = resolve));
  await page.route(TAKE_PICTURE_URL, (route) => cameraReleased.then(() => route.continue()));

  await getButton(page, 'Take photo').click({ clickCount: 3 });
  await page.getByRole('radio', { name: 'Defect' }).click();
  await getButton(page, 'Take photo').click({ clickCount: 6 });
  await expect(page.getByText('Saving 9…')).toBeVisible();
  await getButton(page, 'Done').click();
  releaseCamera();

  await expect(page.getByRole('heading', { name: 'Before, 3 photos' })).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('heading', { name: 'Defect, 6 photos' })).toBeVisible();
});

test('starts the camera after a denied permission is granted in Settings', async ({ device, page }) => {
  await startInCamera(device, { cameraPermission: 'denied' });
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();

  await getButton(page, 'Open Settings').click();
  await page.getByRole('checkbox', { name: 'Camera' }).check();
  await getButton(page, 'Back to Workmark').click();

  await expect(getButton(page, 'Take photo')).toBeEnabled();
});

test('names a full disk as the cause when the camera cannot write a picture', async ({ device, page }) => {
  await startInCamera(device, { storage: 'full' });

  await getButton(page, 'Take photo').click();

  await expect(page.getByRole('alert').filter({ hasText: 'That photo wasn’t taken' })).toContainText('out of space');
});

test('saves a shot that a full disk refused once there is space', async ({ device, page }) => {
  await startInCamera(device);
  await takePhotoAsDiskFills(device);
  await expect(page.getByText('1 photo not saved yet')).toBeVisible();
  await expect(page.getByText('This device is out of space.')).toBeVisible();

  await device.setSwitches({ storage: 'normal' });
  await getButton(page, 'Try again').click();

  await expect(page.getByText('1 saved')).toBeVisible();
});

test('captions a shot with one tap on the previous caption', async ({ device, page }) => {
  const { owner } = await startInCamera(device);
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Caption last photo').click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('Old fuse board');
  await getButton(page, 'Save caption').click();

  await getButton(page, 'Take photo').click();
  await getButton(page, 'Caption last photo').click();
  await getButton(page, 'Old fuse board').click();

  const captionedPhoto = { annotation: { caption: 'Old fuse board' } };
  await expect.poll(() => owner.listRecords('photo')).toMatchObject([captionedPhoto, captionedPhoto]);
});

test('applies the torch and a pinch to the live picture', async ({ device, page }) => {
  await startInCamera(device);
  const livePicture = page.locator('img[src*="/viewfinder"]');

  await page.getByRole('switch', { name: 'Torch' }).click();
  await pinchOut(page.getByTestId('viewfinder'));

  await expect(livePicture).toHaveCSS('filter', /brightness/);
  await expect(livePicture).not.toHaveCSS('scale', '1');
});
