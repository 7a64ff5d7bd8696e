// What a user does in the camera, the photo viewer and the markup editor.
import { expect } from '@playwright/test';

export const PROJECT_TITLE = 'Kitchen rewire';
export const TAKE_PICTURE_URL = /camera\.takePicture/;

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export async function openCamera(device) {
  await device.openProject(PROJECT_TITLE);
  await getButton(device.page, 'Capture').click();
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

export async function choosePhotoAction(page, name) {
  await getButton(page, 'Photo actions').click();
  await getButton(page, name).click();
}

/** Drags through `points`, each `[x, y]` as fractions of the size of `locator`. */
export async function dragAcross(locator, points) {
  const { mouse } = locator.page();
  await locator.hover();
  const box = await locator.boundingBox();
  const [start, ...positions] = points.map(([x, y]) => [box.x + x * box.width, box.y + y * box.height]);
  await mouse.move(...start);
  await mouse.down();
  for (const position of positions) await mouse.move(...position, { steps: 4 });
  await mouse.up();
}

/** Moves two fingers apart from the centre of `locator`. */
export async function pinchOut(locator) {
  const page = locator.page();
  const { x, y, width, height } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (offset) =>
    [-offset, offset].map((dx, id) => ({ id, x: x + width / 2 + dx, y: y + height / 2 }));

  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: getTouchPoints(20) });
  for (let offset = 30; offset <= 100; offset += 10) {
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: getTouchPoints(offset) });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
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
