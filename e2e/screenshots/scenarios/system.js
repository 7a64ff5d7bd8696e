import { expect } from '../../support/fixtures.js';

export const scenarios = [
  {
    name: 'camera-system-prompt',
    async run({ device, page }) {
      await device.startSignedIn({ projects: [{ title: 'Kitchen rewire' }] });
      await device.setSwitches({ cameraPermission: 'undetermined' });
      await device.openProject('Kitchen rewire');
      await page.getByRole('button', { name: 'Capture', exact: true }).click();
      await page.getByRole('button', { name: 'Continue' }).click();
      await expect(page.getByRole('dialog', { name: 'would like to access the camera' })).toBeVisible();
    },
  },
];
