// What a user does with report links and exports, and what a visitor does on the public pages.
import { expect } from '@playwright/test';
import { chooseMenuAction, getButton } from './controls.js';
import { PROJECT_TITLE } from './createCompany.js';
import { generateReport, openBuilder } from './reportSteps.js';

/** Signs in with one project, and ends on the preview of its first report. */
export async function startWithReport(device, records) {
  await device.startSignedIn({ projects: [{ photos: [{ stage: 'before' }, { stage: 'after' }] }], ...records });
  await openBuilder(device);
  await generateReport(device.page);
}

export async function openLinks(page) {
  await chooseMenuAction(page, 'Report actions', 'Share link');
  await expect(page.getByRole('heading', { name: 'Send a link to this report' })).toBeVisible();
}

/** Starts on Share link, and returns the link in the share sheet with the test server's address. */
export async function shareNewLink(page, backend) {
  await getButton(page, 'Create and share link').click();
  const shareSheet = page.getByRole('dialog', { name: 'Share', exact: true });
  const publicUrl = await shareSheet.getByRole('link').getAttribute('href');
  await shareSheet.getByRole('button', { name: 'Cancel' }).click();
  return backend.server.url + new URL(publicUrl).pathname;
}

export async function openExport(device) {
  await device.openProject(PROJECT_TITLE);
  await chooseMenuAction(device.page, 'Project actions', 'Export evidence');
  await expect(getButton(device.page, 'Export')).toBeVisible();
}

export async function verifyFile(page, backend, bytes) {
  await page.goto(`${backend.server.url}/verify`);
  await page
    .getByLabel('Choose a PDF or photo')
    .setInputFiles({ name: 'report.pdf', mimeType: 'application/pdf', buffer: bytes });
  await expect(page.getByText('Check another file')).toBeVisible();
}
