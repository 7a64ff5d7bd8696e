// Steps shared by the tests and screenshots of sign-in, settings and the team.
import { expect } from '@playwright/test';
import sharp from 'sharp';

const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 48 48">
  <rect width="48" height="48" rx="10" fill="#14508C"/><path d="M27 9 14 27h9l-2 12 13-18h-9z" fill="#fff"/></svg>`;

export const INVALID_IMAGE_FILE = { name: 'logo.png', mimeType: 'image/png', buffer: Buffer.from('Not an image') };

export async function createLogoFile() {
  return { name: 'logo.png', mimeType: 'image/png', buffer: await sharp(Buffer.from(LOGO_SVG)).png().toBuffer() };
}

/** `scope` is a page or a locator. A string `name` must match exactly. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export function getTextbox(scope, name) {
  return scope.getByRole('textbox', { name, exact: true });
}

export function pressSheetButton(page, name) {
  return getButton(page.getByRole('dialog'), name).click();
}

export async function requestCode(device, email) {
  await device.open();
  await getTextbox(device.page, 'E-mail').fill(email);
  await getButton(device.page, 'Send code').click();
  await expect(getTextbox(device.page, 'Six-digit code').first()).toBeVisible();
}

export function getWrongCode(code) {
  return code === '000000' ? '111111' : '000000';
}

export async function openSettings(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
}

export async function openSettingsRow(page, title) {
  await openSettings(page);
  await getButton(page, new RegExp(`^${title}`)).click();
}

/** Starts the sync that the app's timer would start within 15 s. */
export function startSync(page) {
  return page.evaluate(() => {
    window.preview.services.session.state.getState().workspaceServices?.sync.syncNow();
  });
}

/** Starts and ends on Projects, and leaves the device in airplane mode. */
export async function takePhotosOffline(device, photoCount) {
  await device.setSwitches({ isAirplaneMode: true });
  await device.openProject('Kitchen rewire');
  await device.takePhotos(photoCount);
  const isDetailInOwnScreen = !(await device.page.getByRole('tab', { name: 'Settings' }).isVisible());
  if (isDetailInOwnScreen) await getButton(device.page, 'Back').click();
}

/** An engineer takes photos offline, is removed meanwhile, and reconnects. */
export async function removeEngineerWithPendingPhotos(device, photoCount) {
  const { owner, members } = await device.startSignedIn({ role: 'engineer', projects: [{}] });
  await takePhotosOffline(device, photoCount);
  await owner.request('DELETE', `/members/${members[0].id}`);
  await device.setSwitches({ isAirplaneMode: false });
}

/** An admin edits the footer offline, is made an engineer meanwhile, and reconnects. Ends on Uploads. */
export async function createRejectedFooterEdit(device, footer) {
  const { page } = device;
  const company = await device.startSignedIn({ role: 'admin' });
  await device.setSwitches({ isAirplaneMode: true });
  await openSettingsRow(page, 'Branding');
  await getTextbox(page, 'Footer text').fill(footer);
  await getButton(page, 'Save').click();
  await getButton(page, /^Uploads/).click();
  await company.owner.request('PATCH', `/members/${company.members[0].id}`, { role: 'engineer' });
  await device.setSwitches({ isAirplaneMode: false });
  return company;
}

/** Rejects new photos as a server would that has lost their project in a restore. Ends on Uploads. */
export async function createRejectedPhotos(device, photoCount) {
  await device.startSignedIn({ projects: [{ title: 'Kitchen rewire' }, { title: 'Loft lights' }] });
  await takePhotosOffline(device, photoCount);
  await device.page.evaluate(() => {
    const { store } = window.preview.services.session.state.getState().workspaceServices;
    const results = store.state.getState().outbox.map(({ id }) => ({ id, status: 'rejected', code: 'not_found' }));
    return store.storePushResults(results);
  });
  await device.setSwitches({ isAirplaneMode: false });
  await openSettingsRow(device.page, 'Uploads');
}

export async function inviteToSecondCompany(backend, email) {
  const otherOwner = await backend.signIn({ email: 'dana@northgate.example' });
  await otherOwner.request('POST', '/workspaces', { name: 'Northgate Heating' });
  await otherOwner.request('POST', '/members', { email, role: 'engineer' });
}
