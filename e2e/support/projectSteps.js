// Steps shared by the tests and screenshots of projects and customers.
import { expect } from '@playwright/test';
import { getButton, getTextbox } from './controls.js';

export function searchList(page, query) {
  return getTextbox(page, /^Search /).fill(query);
}

export function openProjectForm(page) {
  return getButton(page, 'New project').first().click();
}

/** Starts selection mode in Project Detail and selects the tiles whose names start with `tileNames`. */
export async function selectPhotos(page, tileNames) {
  await getButton(page, 'Select').click();
  for (const name of tileNames) await page.getByRole('checkbox', { name }).click();
}

export async function importFiles(device, files) {
  await getButton(device.page, 'Project actions').click();
  await device.pickImages(getButton(device.page.getByRole('dialog'), 'Import photos'), files);
}

export async function openCustomers(page) {
  await page.getByRole('tab', { name: 'Customers' }).click();
  await expect(page.getByRole('heading', { name: 'Customers', exact: true })).toBeVisible();
}

export async function openCustomer(page, name) {
  await openCustomers(page);
  await page.getByRole('button', { name: `${name}, ` }).click();
  await expect(page.getByRole('heading', { name })).toBeVisible();
}
