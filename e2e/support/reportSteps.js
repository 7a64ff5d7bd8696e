// What a user does in Report Builder and Report Preview.
import { expect } from '@playwright/test';
import { getButton } from './controls.js';
import { PROJECT_TITLE } from './createCompany.js';

const SIGNATURE_POINT_COUNT = 40;

/** Starts on Projects, and opens Report Builder for PROJECT_TITLE. */
export async function openBuilder(device) {
  await device.openProject(PROJECT_TITLE);
  await getButton(device.page, 'Generate Report').click();
  await expect(device.page.getByRole('heading', { name: 'New report' })).toBeVisible();
}

export async function waitForPreview(page) {
  await expect(page.getByText(/^Page 1 of \d+$/)).toBeVisible({ timeout: 60_000 });
}

/** Starts on Report Builder and ends on Report Preview. */
export async function generateReport(page) {
  await getButton(page, 'Generate').click();
  await waitForPreview(page);
}

/** Starts on Report Preview, and returns the PDF that reaches the share sheet. */
export async function shareReport(device) {
  await getButton(device.page, 'Share').click();
  return device.readSharedPdf();
}

/** Opens the sign-off sheet, types `name` and draws a looping signature. */
export async function fillSignOff(page, name) {
  await page.getByRole('button', { name: /^Customer sign-off/ }).click();
  await page.getByRole('textbox', { name: 'Customer’s name' }).fill(name);

  const pad = page.getByRole('img', { name: 'Signature' });
  // Hovering waits for the sheet to stop moving.
  await pad.hover({ position: { x: 40, y: 100 } });
  const { x, y, width, height } = await pad.boundingBox();
  await page.mouse.down();
  for (let index = 0; index < SIGNATURE_POINT_COUNT; index += 1) {
    const progress = index / SIGNATURE_POINT_COUNT;
    await page.mouse.move(
      x + width * (0.15 + 0.7 * progress + 0.05 * Math.cos(index)),
      y + height * (0.45 - (0.3 - 0.22 * progress) * Math.sin(index)),
    );
  }
  await page.mouse.up();
}

/** Makes every print call hang, so that a run stays in progress. */
export function stallPrinter(page) {
  return page.evaluate(() => {
    window.preview.platform.printer.printToFile = () => new Promise(() => {});
  });
}
