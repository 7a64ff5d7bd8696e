// Steps shared by the tests and screenshots of projects and customers.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { getScenePath } from '../../dev/src/scenes/renderScenes.js';
import { getButton, getTextbox, pressSheetButton } from './accountSteps.js';

export const LONG_PRESS = { delay: 800 };

/** `textByLabel` maps the label of each field to its text. */
export async function fillFields(page, textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) await getTextbox(page, label).fill(text);
}

export function searchList(page, query) {
  return getTextbox(page, /^Search /).fill(query);
}

export function openProjectForm(page) {
  return getButton(page, 'New project').first().click();
}

export async function chooseProjectAction(page, name) {
  await getButton(page, 'Project actions').click();
  await pressSheetButton(page, name);
}

/** Starts selection mode in Project Detail and selects the tiles whose names start with `tileNames`. */
export async function selectPhotos(page, tileNames) {
  await getButton(page, 'Select').click();
  for (const name of tileNames) await page.getByRole('checkbox', { name }).click();
}

export async function createPhotoFile() {
  return { name: 'leak.jpg', mimeType: 'image/jpeg', buffer: await readFile(await getScenePath('sink-trap-before')) };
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

export async function chooseCustomerAction(page, name) {
  await getButton(page, 'Customer actions').click();
  await pressSheetButton(page, name);
}

/** An engineer creates P-0001 offline, the owner takes that reference meanwhile, and the engineer reconnects. */
export async function createReferenceConflict(device) {
  const { owner, customers } = await device.startSignedIn({ role: 'engineer', customers: [{ name: 'J. Sample' }] });
  await device.setSwitches({ isAirplaneMode: true });
  await device.createProject({ title: 'Loft lights', customerName: 'Oakfield House' });
  await getButton(device.page, 'Back').click();
  const fields = { title: 'Kitchen rewire', reference: 'P-0001', customerId: customers[0].id };
  await owner.pushMutations([{ type: 'project.create', recordId: randomUUID(), fields }]);
  await device.setSwitches({ isAirplaneMode: false });
}
