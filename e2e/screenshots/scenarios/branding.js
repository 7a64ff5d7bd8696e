import sharp from 'sharp';
import { openSettingsRow } from '../../support/accountSteps.js';
import { getButton, getTextbox } from '../../support/controls.js';
import { USERS_BY_ROLE } from '../../support/createCompany.js';
import { createLogoFile, INVALID_IMAGE_FILE } from '../../support/imageFiles.js';
import { startSync } from '../../support/syncSteps.js';
import { BRANDING, LONG_COMPANY_NAME } from '../projectSeeds.js';
import { ALL_VARIANTS } from '../variants.js';

export const scenarios = [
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
];
