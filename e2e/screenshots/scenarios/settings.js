import { inviteToSecondCompany, openSettings, openSettingsRow } from '../../support/accountSteps.js';
import { getButton, getTextbox, pressSheetButton } from '../../support/controls.js';
import { USERS_BY_ROLE } from '../../support/createCompany.js';
import { removeEngineerWithPendingPhotos, takePhotosOffline } from '../../support/syncSteps.js';
import { LONG_COMPANY_NAME } from '../projectSeeds.js';
import { ALL_VARIANTS } from '../variants.js';

const MEMBERS = [
  ...['admin', 'office', 'engineer'].map((role) => USERS_BY_ROLE[role]),
  { email: 'kasia.wojciechowska@acme.example', role: 'engineer', status: 'invited' },
];

async function openTeam({ device, page }) {
  await device.startSignedIn({ members: MEMBERS });
  await openSettingsRow(page, 'Team');
  await getButton(page, 'Invite someone').waitFor();
}

/** Leaves the originals of `photoCount` uploaded photos on the device. */
async function uploadPhotos({ device, page }, photoCount) {
  await takePhotosOffline(device, photoCount);
  await device.setSwitches({ isAirplaneMode: false });
  await page.getByText('Up to date').waitFor();
  await page.evaluate(() => window.preview.services.session.state.getState().workspaceServices.sync.syncNow());
}

async function openSettingsWithRetainedWork({ device, page }) {
  await removeEngineerWithPendingPhotos(device, 2);
  await getButton(page, 'Continue').click();
  await device.signIn(USERS_BY_ROLE.engineer.email);
  await getTextbox(page, 'Company name').fill('Okafor Electrical');
  await getButton(page, 'Create company').click();
  await getButton(page, 'Skip').click();
  await openSettings(page);
}

export const scenarios = [
  {
    name: 'settings-owner',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await device.startSignedIn({ members: MEMBERS, projects: [{}] });
      await uploadPhotos({ device, page }, 2);
      await openSettings(page);
    },
  },
  {
    name: 'settings-engineer-invited',
    async run({ backend, device, page }) {
      await device.startSignedIn({ role: 'engineer', name: LONG_COMPANY_NAME });
      await inviteToSecondCompany(backend, USERS_BY_ROLE.engineer.email);
      await openSettings(page);
      await getButton(page, 'Join Northgate Heating').waitFor();
    },
  },
  { name: 'settings-retained-work', variants: ['phone', 'narrow'], run: openSettingsWithRetainedWork },
  {
    name: 'settings-retained-work-details',
    async run({ device, page }) {
      await openSettingsWithRetainedWork({ device, page });
      await getButton(page, 'Dismiss').click();
      await getButton(page, /not uploaded$/).click();
      await getButton(page, 'Save photos').waitFor();
    },
  },
  {
    name: 'settings-appearance',
    async run({ device, page }) {
      await device.startSignedIn();
      await openSettingsRow(page, 'Appearance');
      await getButton(page, 'Dark').waitFor();
    },
  },
  {
    name: 'settings-sign-out',
    async run({ device, page }) {
      await device.startSignedIn({ projects: [{}] });
      await takePhotosOffline(device, 2);
      await openSettingsRow(page, 'Sign out');
      await page.getByText('Not uploaded yet').waitFor();
    },
  },
  {
    name: 'settings-name',
    variants: ['phone', 'tablet'],
    async run({ device, page }) {
      await device.startSignedIn();
      await openSettingsRow(page, 'Sam Taylor');
      await getTextbox(page, 'Your name').waitFor();
    },
  },
  {
    name: 'settings-company-name',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await device.startSignedIn();
      await openSettingsRow(page, 'Company name');
      await getTextbox(page, 'Company name').waitFor();
    },
  },
  {
    name: 'settings-delete-account',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await device.startSignedIn();
      await openSettingsRow(page, 'Delete account');
      await getButton(page, 'Delete my account').waitFor();
    },
  },
  { name: 'team-list', variants: ALL_VARIANTS, run: openTeam },
  {
    name: 'team-empty-offline',
    async run({ device, page }) {
      await device.startSignedIn();
      await device.setSwitches({ isAirplaneMode: true });
      await openSettingsRow(page, 'Team');
      await page.getByText('Changing the team needs a connection').waitFor();
    },
  },
  {
    name: 'team-invite',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await openTeam({ device, page });
      await getButton(page, 'Invite someone').click();
      await getTextbox(page, 'E-mail').fill('lee@acme.example');
    },
  },
  {
    name: 'team-change-role',
    async run({ device, page }) {
      await openTeam({ device, page });
      await getButton(page, /^Tom Okafor/).click();
      await pressSheetButton(page, 'Change role');
      await getButton(page, 'Office').waitFor();
    },
  },
  {
    name: 'storage-usage',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await device.startSignedIn({ projects: [{}] });
      await uploadPhotos({ device, page }, 3);
      await takePhotosOffline(device, 1);
      await openSettingsRow(page, 'Storage');
      await getButton(page, 'Free up space').click({ trial: true });
    },
  },
  {
    name: 'storage-freed',
    variants: ['phone', 'largeText'],
    async run({ device, page }) {
      await device.startSignedIn({ projects: [{}] });
      await uploadPhotos({ device, page }, 2);
      await openSettingsRow(page, 'Storage');
      await getButton(page, 'Free up space').click();
      await pressSheetButton(page, 'Free up');
      await page.getByText(/freed$/).waitFor();
    },
  },
  {
    name: 'storage-loading',
    async run({ device, page }) {
      await device.startSignedIn();
      await page.evaluate(() => {
        window.preview.platform.files.listFiles = () => new Promise(() => {});
      });
      await openSettingsRow(page, 'Storage');
      await getButton(page, 'Free up space').waitFor();
    },
  },
  {
    name: 'storage-load-error',
    async run({ device, page }) {
      await device.startSignedIn();
      await page.evaluate(() => {
        window.preview.platform.files.listFiles = () => Promise.reject(new Error('EIO'));
      });
      await openSettingsRow(page, 'Storage');
      await getButton(page, 'Try again').waitFor();
    },
  },
];
