import sharp from 'sharp';
import { chooseMenuAction, getButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { openPhoto } from './support/photoSteps.js';

const TWO_PHOTOS = [
  { stage: 'before', caption: 'Old fuse board' },
  { stage: 'before', caption: 'Meter tails' },
];

async function startInPhoto(device, photos = TWO_PHOTOS) {
  const company = await device.startSignedIn({ projects: [{ photos }] });
  await openPhoto(device);
  return company;
}

test('acceptance 5: editing the stage and caption leaves the original capture unchanged', async ({ device, page }) => {
  const { owner } = await startInPhoto(device, [{ stage: 'before', capture: { capturedAt: '2027-01-08T10:42:17Z' } }]);
  const [{ capture }] = await owner.listRecords('photo');

  await page.getByRole('radio', { name: 'After' }).click();
  await page.getByRole('textbox', { name: 'Caption' }).fill('New RCBO fitted');
  await getButton(page, 'Back').click();
  await page.getByRole('button', { name: /^After photo 1, New RCBO fitted/ }).click();

  const capturePanel = page.getByRole('group', { name: 'Original capture' });
  await expect(capturePanel).toContainText('8 Jan 2027, 10:42:17 UTC+0');
  await expect(capturePanel).toContainText('53.99212, −1.54181 (±6 m)');
  await expect(capturePanel).toContainText(capture.sha256.match(/.{8}/g).join(' '));
  await expect
    .poll(() => owner.listRecords('photo'))
    .toMatchObject([{ capture, annotation: { stage: 'after', caption: 'New RCBO fitted' } }]);
});

test('saves a typed caption to its own photo on a swipe', async ({ device, page }) => {
  await startInPhoto(device);
  await page.getByRole('textbox', { name: 'Caption' }).fill('Scorched fuse carrier');

  await device.swipePage('next');

  await expect(page.getByRole('textbox', { name: 'Caption' })).toHaveValue('Meter tails');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^Before photo 1, Scorched fuse carrier/ })).toBeVisible();
});

test('zooms in on a double tap and only then loads the original', async ({ device, page }) => {
  await startInPhoto(device);
  const image = page.getByRole('img', { name: 'Old fuse board' });
  const fittedBox = await image.boundingBox();
  await expect(page.getByTestId('original-image')).toBeHidden();

  await page.getByTestId('pager').dblclick();

  await expect(page.getByTestId('original-image')).toBeVisible();
  expect((await image.boundingBox()).width).toBeGreaterThan(fittedBox.width * 2);
});

test('restores a deleted photo from Recently deleted', async ({ device, page }) => {
  await startInPhoto(device);
  await chooseMenuAction(page, 'Photo actions', 'Delete photo');
  await getButton(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: '1 of 1' })).toBeVisible();
  await getButton(page, 'Back').click();
  await chooseMenuAction(page, 'Project actions', 'Recently deleted');
  await expect(page.getByText('30 days left')).toBeVisible();

  await getButton(page, 'Restore Old fuse board').click();
  await getButton(page, 'Back to project').click();

  await expect(page.getByRole('heading', { name: 'Before, 2 photos' })).toBeVisible();
});

test('shares a copy of a photo without its EXIF location', async ({ device, page }, testInfo) => {
  const imagePath = testInfo.outputPath('with-gps.jpg');
  await sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'grey' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 59/1 32/1' } })
    .toFile(imagePath);
  await startInPhoto(device, [{ stage: 'before', imagePath, capture: { capturedAt: '2027-01-08T10:42:17Z' } }]);

  await chooseMenuAction(page, 'Photo actions', 'Share photo');

  const { fileName, bytes } = await device.readSharedFile();
  const { width, exif } = await sharp(bytes).metadata();
  expect({ fileName, width, exif }).toEqual({
    fileName: 'P-0001 Before 2027-01-08 10.42.17.jpg',
    width: 1600,
    exif: undefined,
  });
});
