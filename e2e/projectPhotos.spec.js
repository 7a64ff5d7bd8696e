import { randomUUID } from 'node:crypto';
import { buildCapture } from '@workmark/domain/test/factories.js';
import { getButton, LONG_PRESS, pressSheetButton } from './support/controls.js';
import { USERS_BY_ROLE } from './support/createCompany.js';
import { expect, test } from './support/fixtures.js';
import { createPhotoFile, INVALID_IMAGE_FILE } from './support/imageFiles.js';
import { importFiles, selectPhotos } from './support/projectSteps.js';
import { startSync } from './support/syncSteps.js';

const PROJECT = { title: 'Kitchen rewire', photos: [{ stage: 'before' }, { stage: 'before' }, { stage: 'defect' }] };

const getHeading = (page, name) => page.getByRole('heading', { name, exact: true });

test('restages a selection that a long press started', async ({ device, page }) => {
  await device.startSignedIn({ projects: [PROJECT] });
  await device.openProject(PROJECT.title);
  await getButton(page, 'Before photo 2').click(LONG_PRESS);
  await page.getByRole('checkbox', { name: 'Defect photo 1' }).click();

  await getButton(page, 'Stage').click();
  await pressSheetButton(page, 'After');

  await expect(getHeading(page, 'After, 2 photos')).toBeVisible();
  await expect(getHeading(page, 'Before, 1 photo')).toBeVisible();
});

test('shows a move in both projects on a second device', async ({ device, page, openDevice }) => {
  const members = [USERS_BY_ROLE.office];
  await device.startSignedIn({ members, projects: [PROJECT, { title: 'Loft lights' }] });
  const officeDevice = await openDevice();
  await officeDevice.openSignedIn(USERS_BY_ROLE.office.email);
  await officeDevice.openProject(PROJECT.title);
  await device.openProject(PROJECT.title);
  await selectPhotos(page, ['Before photo 1', 'Before photo 2']);

  await getButton(page, 'Move').click();
  await pressSheetButton(page, /^Loft lights/);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Uploads: Up to date')).toBeVisible();
  await startSync(officeDevice.page);

  await expect(getButton(officeDevice.page, 'Photos 1')).toBeVisible();
  await getButton(officeDevice.page, 'Back').click();
  await officeDevice.openProject('Loft lights');
  await expect(getHeading(officeDevice.page, 'Before, 2 photos')).toBeVisible();
});

test('uploads an imported JPEG byte for byte', async ({ device, page }) => {
  const photoFile = await createPhotoFile();
  const { owner } = await device.startSignedIn({ projects: [{ title: PROJECT.title }] });
  await device.openProject(PROJECT.title);

  await importFiles(device, [photoFile]);

  await expect(getButton(page, 'Unassigned photo 1, imported')).toBeVisible();
  const [photo] = await owner.listRecords('photo');
  const uploadedBytes = await owner.downloadFile(`/photos/${photo.id}/file`);
  expect(uploadedBytes.equals(photoFile.buffer)).toBe(true);
});

test('names a file that is no image and imports the other', async ({ device, page }) => {
  await device.startSignedIn({ projects: [{ title: PROJECT.title }] });
  await device.openProject(PROJECT.title);

  await importFiles(device, [{ ...INVALID_IMAGE_FILE, name: 'letter.png' }, await createPhotoFile()]);

  await expect(page.getByRole('dialog')).toContainText(/1 photo imported.*letter\.png.*It isn’t a picture we can read/);
  await pressSheetButton(page, 'Done');
  await expect(getHeading(page, 'Unassigned, 1 photo')).toBeVisible();
});

test('mounts fewer than 60 tiles in the middle of 1,000 photos', async ({ backend, device, page }) => {
  const { owner, projects } = await backend.createCompany({ projects: [{ title: PROJECT.title }] });
  const fields = { capture: buildCapture({ id: undefined, projectId: projects[0].id }) };
  await owner.pushMutations(
    Array.from({ length: 1000 }, () => ({ type: 'photo.create', recordId: randomUUID(), fields })),
  );
  await device.openSignedIn(owner.email);
  await device.openProject(PROJECT.title);

  await getButton(page, /^Unassigned photo 1,/).hover();
  await page.mouse.wheel(0, 20_000);

  const tiles = getButton(page, /^Unassigned photo /);
  await expect(getButton(page, /^Unassigned photo \d{3},/).first()).toBeVisible();
  expect(await tiles.count()).toBeLessThan(60);
});
