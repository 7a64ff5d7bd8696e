import sharp from 'sharp';
import { openSettingsRow } from './support/accountSteps.js';
import { getButton } from './support/controls.js';
import { PROJECT_TITLE } from './support/createCompany.js';
import { expect, test } from './support/fixtures.js';
import { createLogoFile, readHeicFile } from './support/imageFiles.js';
import { importFiles } from './support/projectSteps.js';

const MIN_WHITE_CHANNEL_VALUE = 250;

/** Resolves to the original that the server received, as a sharp image. */
async function importAndDownload(device, file) {
  const { owner } = await device.startSignedIn({ projects: [{ title: PROJECT_TITLE }] });
  await device.openProject(PROJECT_TITLE);
  await importFiles(device, [file]);
  await expect(getButton(device.page, 'Unassigned photo 1, imported')).toBeVisible();
  const [photo] = await owner.listRecords('photo');
  return sharp(await owner.downloadFile(`/photos/${photo.id}/file`));
}

test('uploads an imported HEIC as a JPEG', async ({ device }) => {
  const original = await importAndDownload(device, await readHeicFile());

  expect(await original.metadata()).toMatchObject({ format: 'jpeg', width: 240, height: 320 });
});

test('uploads the transparent corner of an imported PNG as white', async ({ device }) => {
  const original = await importAndDownload(device, await createLogoFile());

  const [cornerRedValue] = await original.raw().toBuffer();
  expect(cornerRedValue).toBeGreaterThanOrEqual(MIN_WHITE_CHANNEL_VALUE);
});

test('saves a HEIC logo to the server', async ({ device, page }) => {
  const { owner } = await device.startSignedIn();
  await openSettingsRow(page, 'Branding');

  await device.pickImages(getButton(page, 'Add logo'), [await readHeicFile()]);
  await expect(getButton(page, 'Add logo')).toBeHidden();
  await getButton(page, 'Save').click();

  await expect.poll(() => owner.listRecords('workspace')).toMatchObject([{ logoKey: expect.any(String) }]);
});
