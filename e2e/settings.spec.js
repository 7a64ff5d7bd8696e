import { openSettingsRow } from './support/accountSteps.js';
import { getButton, getTextbox, pressSheetButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { createLogoFile, INVALID_IMAGE_FILE } from './support/imageFiles.js';
import { createRejectedFooterEdit, listUploadedPhotos, takePhotosOffline } from './support/syncSteps.js';

const FOOTER = 'All work guaranteed for 12 months';

async function getWorkspace(client) {
  const [workspace] = await client.listRecords('workspace');
  return workspace;
}

test('saves a logo and a typed colour code to the server', async ({ device, page }) => {
  const { owner } = await device.startSignedIn();
  await openSettingsRow(page, 'Branding');

  await device.pickImages(getButton(page, 'Add logo'), [await createLogoFile()]);
  await getButton(page, 'Custom colour').click();
  await getTextbox(page, 'Colour code').fill('0a8');
  await pressSheetButton(page, 'Use this colour');
  await getButton(page, 'Save').click();

  await expect.poll(() => getWorkspace(owner)).toMatchObject({ accentColour: '#00AA88', logoKey: expect.any(String) });
});

test('fills in the colour code from the colour picker', async ({ device, page }) => {
  await device.startSignedIn();
  await openSettingsRow(page, 'Branding');
  await getButton(page, 'Custom colour').click();

  await page.getByLabel('Shade').click();

  await expect(getTextbox(page, 'Colour code')).toHaveValue(/^#(?!F2C31B)[0-9A-F]{6}$/);
});

test('closes a sheet when its backdrop is pressed', async ({ device, page }) => {
  await device.startSignedIn();
  await openSettingsRow(page, 'Appearance');

  await page.getByRole('dialog').click({ position: { x: 100, y: 100 } });

  await expect(getButton(page, 'Dark')).toBeHidden();
});

test('refuses a logo that is no image and keeps the typed text', async ({ device, page }) => {
  await device.startSignedIn();
  await openSettingsRow(page, 'Branding');
  await getTextbox(page, 'Footer text').fill(FOOTER);

  await device.pickImages(getButton(page, 'Add logo'), [INVALID_IMAGE_FILE]);

  await expect(page.getByText('That file isn’t a picture we can read.')).toBeVisible();
  await expect(getTextbox(page, 'Footer text')).toHaveValue(FOOTER);
});

test('uploads photos that were pending at sign-out after the next sign-in', async ({ device, page }) => {
  const { owner } = await device.startSignedIn({ projects: [{}] });
  await takePhotosOffline(device, 2);

  await openSettingsRow(page, 'Sign out');
  await expect(page.getByText('Not uploaded yet: 2 photos.')).toBeVisible();
  await pressSheetButton(page, 'Sign out');
  await expect(getButton(page, 'Send code')).toBeVisible();
  await device.setSwitches({ isAirplaneMode: false });
  await device.signIn(owner.email);

  await expect.poll(() => listUploadedPhotos(owner)).toHaveLength(2);
});

test('shows the content of a rejected change and applies it on retry', async ({ device, page }) => {
  const { owner, members } = await createRejectedFooterEdit(device, FOOTER);
  await getButton(page, /Company details not accepted/).click();
  await expect(page.getByRole('dialog').getByText(FOOTER)).toBeVisible();
  await owner.request('PATCH', `/members/${members[0].id}`, { role: 'admin' });

  await pressSheetButton(page, 'Retry');

  await expect.poll(() => getWorkspace(owner)).toMatchObject({ footer: FOOTER });
});

test('deletes the account of a sole member only after the company name is typed', async ({ device, page }) => {
  const { owner } = await device.startSignedIn({ projects: [{}] });
  await openSettingsRow(page, 'Delete account');
  await getTextbox(page, 'Company name').fill('Acme');
  await getButton(page, 'Delete my account').click();
  await expect(page.getByRole('alert').filter({ hasText: 'Type “Acme Electrical” to confirm' })).toBeVisible();

  await getTextbox(page, 'Company name').fill('Acme Electrical');
  await getButton(page, 'Delete my account').click();
  await device.signIn(owner.email);

  await expect(page.getByRole('heading', { name: 'Set up your company' })).toBeVisible();
});

test('sends a sole owner with colleagues to Team before deleting the account', async ({ device, page }) => {
  await device.startSignedIn({ members: [{ email: 'tom@acme.example', role: 'engineer' }] });

  await openSettingsRow(page, 'Delete account');
  await pressSheetButton(page, 'Open Team');

  await expect(page.getByRole('heading', { name: 'Team' })).toBeVisible();
});
