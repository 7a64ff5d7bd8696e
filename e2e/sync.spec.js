import { computeSha256 } from '@workmark/server/src/computeSha256.js';
import { PROJECT_TITLE, USERS_BY_ROLE } from './support/createCompany.js';
import { expect, test } from './support/fixtures.js';
import { listUploadedPhotos } from './support/syncSteps.js';

const getPendingTiles = (page) => page.getByRole('button', { name: /^Before photo \d, waiting to upload$/ });
const getUploadedTiles = (page) => page.getByRole('button', { name: /^Before photo \d$/ });

async function openEmptyProject(device, records) {
  const company = await device.startSignedIn({ ...records, projects: [{ title: PROJECT_TITLE }] });
  await device.openProject(PROJECT_TITLE);
  return company;
}

test('acceptance 6: photos taken in airplane mode are pending, then upload on reconnection', async ({
  device,
  page,
}) => {
  const { owner } = await openEmptyProject(device);
  await device.setSwitches({ isAirplaneMode: true });

  await device.takePhotos(3, { stage: 'Before' });

  await expect(getPendingTiles(page)).toHaveCount(3);
  expect(await owner.listRecords('photo')).toEqual([]);

  await device.setSwitches({ isAirplaneMode: false });

  await expect(getUploadedTiles(page)).toHaveCount(3);
  expect(await listUploadedPhotos(owner)).toHaveLength(3);
});

test('acceptance 10: an engineer on a second device sees the owner’s photos, but not Team or Branding', async ({
  device,
  openDevice,
}) => {
  const engineer = USERS_BY_ROLE.engineer;
  await openEmptyProject(device, { members: [engineer] });
  await device.takePhotos(2, { stage: 'Before' });
  await expect(getUploadedTiles(device.page)).toHaveCount(2);
  const engineerDevice = await openDevice();
  const engineerPage = engineerDevice.page;

  await engineerDevice.open();
  await engineerDevice.signIn(engineer.email);
  await engineerDevice.openProject(PROJECT_TITLE);

  const tileImages = getUploadedTiles(engineerPage).locator('img');
  await expect
    .poll(() => tileImages.evaluateAll((images) => images.filter((image) => image.naturalWidth > 0).length))
    .toBe(2);

  await engineerPage.getByRole('button', { name: 'Back', exact: true }).click();
  await engineerPage.getByRole('tab', { name: 'Settings' }).click();

  await expect(engineerPage.getByRole('button', { name: /^Storage/ })).toBeVisible();
  await expect(engineerPage.getByRole('button', { name: /^(Team|Branding)/ })).toHaveCount(0);
});

test('uploads the original of a photo that was taken offline before a reload', async ({ device, page }) => {
  const { owner } = await device.startSignedIn();
  await device.setSwitches({ isAirplaneMode: true });
  await device.createProject({ title: PROJECT_TITLE, customerName: 'J. Sample' });
  await device.takePhotos(1, { stage: 'Before' });

  await page.reload();
  await device.openProject(PROJECT_TITLE);
  await expect(getPendingTiles(page)).toHaveCount(1);
  await device.setSwitches({ isAirplaneMode: false });

  await expect(getUploadedTiles(page)).toHaveCount(1);
  const [photo] = await listUploadedPhotos(owner);
  expect(computeSha256(await owner.downloadFile(`/photos/${photo.id}/file`))).toBe(photo.capture.sha256);
});

test.describe('in the browser’s emulated offline mode', () => {
  test.use({ serviceWorkers: 'allow' });

  test('saves a photo and uploads it when the browser is online again', async ({ context, device, page }) => {
    await openEmptyProject(device);
    await context.setOffline(true);
    await device.takePhotos(1, { stage: 'Before' });
    await expect(getPendingTiles(page)).toHaveCount(1);

    await context.setOffline(false);

    await expect(getUploadedTiles(page)).toHaveCount(1);
  });
});
