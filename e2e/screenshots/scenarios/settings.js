import sharp from 'sharp';
import { inviteToSecondCompany, openSettings, openSettingsRow } from '../../support/accountSteps.js';
import { getButton, getTextbox, pressSheetButton } from '../../support/controls.js';
import { USERS_BY_ROLE } from '../../support/createCompany.js';
import { createLogoFile, INVALID_IMAGE_FILE } from '../../support/imageFiles.js';
import {
  createRejectedFooterEdit,
  createRejectedPhotos,
  failFirstUpload,
  removeEngineerWithPendingPhotos,
  startSync,
  takePhotosOffline,
} from '../../support/syncSteps.js';
import { BRANDING } from '../projectSeeds.js';
import { ALL_VARIANTS } from '../variants.js';

const MEMBERS = [
  ...['admin', 'office', 'engineer'].map((role) => USERS_BY_ROLE[role]),
  { email: 'kasia.wojciechowska@acme.example', role: 'engineer', status: 'invited' },
];
const LONG_COMPANY_NAME = 'Harrogate and District Electrical, Heating and Renewables Contractors Limited';

async function openTeam({ device, page }) {
  await device.startSignedIn({ members: MEMBERS });
  await openSettingsRow(page, 'Team');
  await getButton(page, 'Invite someone').waitFor();
}

async function openUploadsOffline({ device, page }, photoCount) {
  await device.startSignedIn({ projects: [{}] });
  await takePhotosOffline(device, photoCount);
  await openSettingsRow(page, 'Uploads');
  await page.getByRole('heading', { name: 'Waiting' }).waitFor();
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
  {
    name: 'branding-filled',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await device.startSignedIn({ branding: BRANDING });
      await openSettingsRow(page, 'Branding');
      await device.pickImages(getButton(page, 'Add logo'), [await createLogoFile()]);
      await getButton(page, 'Change logo').click({ trial: true });
    },
  },
  {
    name: 'branding-wide-logo',
    variants: ['phone', 'narrow'],
    async run({ device, page }) {
      const logoFile = await createLogoFile();
      const buffer = await sharp(logoFile.buffer).extend({ right: 1024, extendWith: 'repeat' }).toBuffer();
      await device.startSignedIn({ branding: { ...BRANDING, website: 'acme.example', regNumber: '01234567' } });
      await openSettingsRow(page, 'Branding');
      await device.pickImages(getButton(page, 'Add logo'), [{ ...logoFile, buffer }]);
      await getButton(page, 'Change logo').click({ trial: true });
    },
  },
  {
    name: 'branding-onboarding',
    async run({ device, page }) {
      await device.openSignedIn(USERS_BY_ROLE.owner.email);
      await getTextbox(page, 'Company name').fill('Acme Electrical');
      await getButton(page, 'Create company').click();
      await getButton(page, 'Skip').waitFor();
    },
  },
  {
    name: 'branding-errors',
    async run({ device, page }) {
      await device.startSignedIn({ branding: BRANDING, name: LONG_COMPANY_NAME });
      await openSettingsRow(page, 'Branding');
      await device.pickImages(getButton(page, 'Add logo'), [INVALID_IMAGE_FILE]);
      await getTextbox(page, 'E-mail').fill('office@acme');
      await getButton(page, 'Save').click();
      await page.getByText('Enter a full address').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'branding-colour-picker',
    async run({ device, page }) {
      await device.startSignedIn({ branding: BRANDING });
      await openSettingsRow(page, 'Branding');
      await getButton(page, 'Custom colour').click();
      await getButton(page, 'Use this colour').waitFor();
    },
  },
  {
    name: 'branding-forbidden',
    async run({ device, page }) {
      const { owner, members } = await device.startSignedIn({ role: 'admin' });
      await openSettingsRow(page, 'Branding');
      await owner.request('PATCH', `/members/${members[0].id}`, { role: 'engineer' });
      await startSync(page);
      await page.getByText('Only for owners and admins').waitFor();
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
    name: 'uploads-offline',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await openUploadsOffline({ device, page }, 3);
      await failFirstUpload(page);
      await page.getByText('Failed after 10 tries').waitFor();
    },
  },
  {
    name: 'uploads-progress',
    async run({ device, page }) {
      await openUploadsOffline({ device, page }, 5);
      device.setFaults({ isLinkSlow: true });
      await device.setSwitches({ isAirplaneMode: false });
      await page
        .getByText(/^[3-9]\d%$/)
        .first()
        .waitFor();
    },
  },
  {
    name: 'uploads-empty',
    async run({ device, page }) {
      await device.startSignedIn();
      await openSettingsRow(page, 'Uploads');
      await getButton(page, 'Sync now').waitFor();
    },
  },
  {
    name: 'uploads-rejected-change',
    async run({ device, page }) {
      await createRejectedFooterEdit(device, 'Acme Electrical Ltd · All work guaranteed for 12 months');
      await getButton(page, /not accepted/).click();
      await getButton(page, 'Discard').waitFor();
    },
  },
  {
    name: 'uploads-rejected-photos',
    async run({ device, page }) {
      await createRejectedPhotos(device, 2);
      await getButton(page, /not accepted/).click();
      await getButton(page, 'Move them to another project').waitFor();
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
