// What a user does in the camera, the photo viewer and the markup editor.
import { expect } from '@playwright/test';
import { getButton } from './controls.js';
import { PROJECT_TITLE } from './createCompany.js';
import { dragAcross } from './gestures.js';

export const TAKE_PICTURE_URL = /camera\.takePicture/;

export async function startInCamera(device, switches = {}) {
  const company = await device.startSignedIn({ projects: [{ reference: 'P-0042' }] });
  await device.setSwitches(switches);
  await device.openProject(PROJECT_TITLE);
  await getButton(device.page, 'Capture').click();
  return company;
}

/** Presses the shutter and fills the disk between the camera's write and the app's save. */
export async function takePhotoAsDiskFills(device) {
  const fillDisk = (route) => device.setSwitches({ storage: 'full' }).then(() => route.continue());
  await device.page.route(TAKE_PICTURE_URL, fillDisk, { times: 1 });
  await getButton(device.page, 'Take photo').click();
}

/** `tileName` matches the photo's tile in Project Detail. */
export async function openPhoto(device, tileName = /^Before photo 1/) {
  await device.openProject(PROJECT_TITLE);
  await device.page.getByRole('button', { name: tileName }).click();
  await expect(device.page.getByRole('group', { name: 'Original capture' })).toBeVisible();
}

export async function drawShape(page, toolName, ...points) {
  await page.getByRole('radio', { name: toolName }).click();
  await dragAcross(page.getByRole('img', { name: 'Drawing area' }), points);
}

export async function addMarkupText(page, text) {
  await page.getByRole('radio', { name: 'Text' }).click();
  await page.getByRole('img', { name: 'Drawing area' }).click();
  await page.getByRole('textbox', { name: 'Text' }).fill(text);
  await getButton(page, 'Add to photo').click();
}
