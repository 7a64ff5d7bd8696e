import { openSettingsRow } from '../../support/accountSteps.js';
import { getButton } from '../../support/controls.js';
import {
  createRejectedFooterEdit,
  createRejectedPhotos,
  failFirstUpload,
  takePhotosOffline,
} from '../../support/syncSteps.js';
import { ALL_VARIANTS } from '../variants.js';

async function openUploadsOffline({ device, page }, photoCount) {
  await device.startSignedIn({ projects: [{}] });
  await takePhotosOffline(device, photoCount);
  await openSettingsRow(page, 'Uploads');
  await page.getByRole('heading', { name: 'Waiting' }).waitFor();
}

export const scenarios = [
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
];
