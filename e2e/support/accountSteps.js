// Steps shared by the tests and screenshots of sign-in, settings and the team.
import { expect } from '@playwright/test';
import { getButton, getTextbox } from './controls.js';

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

export async function inviteToSecondCompany(backend, email) {
  const otherOwner = await backend.signIn({ email: 'dana@northgate.example' });
  await otherOwner.request('POST', '/workspaces', { name: 'Northgate Heating' });
  await otherOwner.request('POST', '/members', { email, role: 'engineer' });
}
