import sharp from 'sharp';
import { readPdf } from '../dev/src/testing/readPdf.js';
import { getButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import {
  fillSignOff,
  generateReport,
  openBuilder,
  shareReport,
  stallPrinter,
  waitForPreview,
} from './support/reportSteps.js';

const ONE_PHOTO_COMPANY = { projects: [{ photos: [{ stage: 'before' }] }] };

test('acceptance 7: the first report groups photos in stage order, is version 1 and moves the project to Reported', async ({
  device,
  page,
}) => {
  const photos = ['after', 'before', 'during', 'before', 'after'].map((stage) => ({ stage }));
  await device.startSignedIn({ projects: [{ photos }] });
  await openBuilder(device);

  await page.getByRole('radio', { name: '4 per page' }).click();
  await generateReport(page);

  await expect(page.getByRole('heading', { name: 'Report · version 1' })).toBeVisible();
  const pdf = await shareReport(device);
  const stagesByPage = pdf.pages.slice(1, 3).map(({ text }) => text.match(/(?<=Photo \d )\w+/g));
  expect(stagesByPage).toEqual([['Before', 'Before', 'During', 'After'], ['After']]);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Reported 1').click();
  await expect(page.getByRole('button', { name: /^Kitchen rewire/ })).toBeVisible();
});

test('acceptance 8: the logo is on the first page and the footer on every page', async ({ device, page }, testInfo) => {
  const logoPath = testInfo.outputPath('logo.png');
  await sharp({ create: { width: 300, height: 100, channels: 3, background: 'navy' } }).toFile(logoPath);
  await device.startSignedIn(ONE_PHOTO_COMPANY);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Branding/ }).click();
  await device.pickImages(getButton(page, 'Add logo'), [logoPath]);
  await expect(getButton(page, 'Add logo')).toBeHidden();
  await page.getByRole('textbox', { name: 'Footer text' }).fill('All work guaranteed');
  await getButton(page, 'Save').click();
  await page.getByRole('tab', { name: 'Projects' }).click();
  await openBuilder(device);

  await generateReport(page);

  const pdf = await shareReport(device);
  expect(pdf.pages[0].images).toContainEqual(expect.objectContaining({ widthPx: 300, heightPx: 100 }));
  expect(pdf.pages.map(({ text }) => text.includes('All work guaranteed'))).toEqual([true, true, true]);
});

test('acceptance 9: three taps after the camera, the share sheet opens with the PDF attached', async ({
  device,
  page,
}) => {
  await device.startSignedIn({ projects: [{}] });
  await device.openProject('Kitchen rewire');
  await device.takePhotos(2);

  await getButton(page, 'Generate Report').click();
  await generateReport(page);
  const pdf = await shareReport(device);

  expect(pdf.fileName).toMatch(/^P-0001 Kitchen rewire \d{4}-\d\d-\d\d\.pdf$/);
  expect(pdf.pages[1].images).toHaveLength(2);
});

test('a report made offline is saved to the device, and uploads when the network returns', async ({ device, page }) => {
  const { owner } = await device.startSignedIn({ projects: [{}] });
  await device.setSwitches({ isAirplaneMode: true });
  await device.openProject('Kitchen rewire');
  await device.takePhotos(1);
  await getButton(page, 'Generate Report').click();
  await expect(page.getByText(/You can still make the report/)).toBeVisible();

  await generateReport(page);
  await getButton(page, 'Save to device').click();

  const pdf = await readPdf((await device.readSavedFile()).bytes);
  expect(pdf.pages[1].images).toHaveLength(1);
  await device.setSwitches({ isAirplaneMode: false });
  await expect.poll(() => owner.listRecords('report')).toMatchObject([{ pdfRemoteKey: expect.any(String) }]);
});

test('Cancel returns to the form with its text, and makes no report', async ({ device, page }) => {
  await device.startSignedIn(ONE_PHOTO_COMPANY);
  await stallPrinter(page);
  await openBuilder(device);
  await page.getByRole('textbox', { name: 'Summary' }).fill('All circuits tested.');
  await getButton(page, 'Generate').click();
  await expect(page.getByText('Laying out the pages…')).toBeVisible();

  await getButton(page, 'Cancel').click();

  await expect(page.getByRole('textbox', { name: 'Summary' })).toHaveValue('All circuits tested.');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await getButton(page, 'Reports').click();
  await expect(page.getByText('No reports yet')).toBeVisible();
});

test('the customer signs on the screen, and the report prints their name and the time', async ({ device, page }) => {
  await device.startSignedIn(ONE_PHOTO_COMPANY);
  await openBuilder(device);

  await fillSignOff(page, 'Jane Sample');
  await getButton(page, 'Add signature').click();
  await expect(page.getByText('Signed by Jane Sample')).toBeVisible();
  await generateReport(page);

  expect((await shareReport(device)).text).toMatch(/Jane Sample Signed \d+ \w{3} \d{4}, \d\d:\d\d/);
});

test('a photo still on another phone is announced, then printed as "image unavailable"', async ({ device, page }) => {
  await device.startSignedIn({ projects: [{ photos: [{}, { isUploaded: false }] }] });
  await openBuilder(device);
  await expect(page.getByText(/^1 photo isn’t on this device/)).toBeVisible();

  await getButton(page, 'Generate').click();
  await getButton(page, 'Generate anyway').click();

  await waitForPreview(page);
  expect((await shareReport(device)).pages[1].text).toContain('image unavailable');
});

test('a swipe turns the page of the preview', async ({ device, page }) => {
  await device.startSignedIn(ONE_PHOTO_COMPANY);
  await openBuilder(device);
  await generateReport(page);

  await device.swipePage('next');

  await expect(page.getByText('Page 2 of 3')).toBeVisible();
});
