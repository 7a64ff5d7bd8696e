import sharp from 'sharp';
import { inviteToSecondCompany, openSettings, openSettingsRow } from './support/accountSteps.js';
import { getButton, getTextbox, pressSheetButton } from './support/controls.js';
import { USERS_BY_ROLE } from './support/createCompany.js';
import { expect, test } from './support/fixtures.js';
import { removeEngineerWithPendingPhotos } from './support/syncSteps.js';

const ENGINEER = USERS_BY_ROLE.engineer;

test('welcomes an invited engineer to the company on their own phone', async ({ device, openDevice, page }) => {
  await device.startSignedIn({ projects: [{ title: 'Kitchen rewire' }] });
  await openSettingsRow(page, 'Team');
  await getButton(page, 'Invite someone').click();
  await getTextbox(page, 'E-mail').fill(ENGINEER.email);
  await getButton(page, 'Send invite').click();
  await expect(getButton(page, /^tom@acme.example, Engineer, Invite ends/)).toBeVisible();

  const engineerDevice = await openDevice();
  await engineerDevice.open();
  await engineerDevice.signIn(ENGINEER.email);

  await expect(engineerDevice.page.getByRole('heading', { name: 'Welcome to Acme Electrical' })).toBeVisible();
  await pressSheetButton(engineerDevice.page, 'Get started');
  await expect(getButton(engineerDevice.page, /^Kitchen rewire/)).toBeVisible();
});

test('changes the role of a member', async ({ device, page }) => {
  await device.startSignedIn({ members: [ENGINEER] });
  await openSettingsRow(page, 'Team');

  await getButton(page, /^Tom Okafor, Engineer/).click();
  await pressSheetButton(page, 'Change role');
  await pressSheetButton(page, 'Office');

  await expect(getButton(page, /^Tom Okafor, Office/)).toBeVisible();
});

test('removes a member after confirmation', async ({ device, page }) => {
  await device.startSignedIn({ members: [ENGINEER] });
  await openSettingsRow(page, 'Team');

  await getButton(page, /^Tom Okafor/).click();
  await pressSheetButton(page, 'Remove from team');
  await pressSheetButton(page, 'Remove');

  await expect(getButton(page, 'Tom Okafor, Engineer, Removed')).toBeVisible();
});

test('lets a removed member save the photos that did not upload', async ({ device, page }) => {
  await removeEngineerWithPendingPhotos(device, 1);
  await expect(page.getByRole('heading', { name: 'You’re no longer in Acme Electrical' })).toBeVisible();

  await getButton(page, 'Save photos').click();

  const { bytes } = await device.readSavedFile();
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg' });
});

test('lets a subcontractor join a second company and switch back', async ({ backend, device, page }) => {
  const { owner } = await device.startSignedIn({ projects: [{ title: 'Kitchen rewire' }] });
  await inviteToSecondCompany(backend, owner.email);
  await openSettings(page);
  await getButton(page, 'Join Northgate Heating').click();
  await expect(page.getByText('No projects yet – create your first job.')).toBeVisible();

  await openSettingsRow(page, 'Switch company');
  await pressSheetButton(page, 'Acme Electrical');

  await expect(getButton(page, /^Kitchen rewire/)).toBeVisible();
});
