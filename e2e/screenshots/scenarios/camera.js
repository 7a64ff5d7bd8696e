import { getButton } from '../../support/controls.js';
import { expect } from '../../support/fixtures.js';
import { pinchOut } from '../../support/gestures.js';
import { startInCamera, takePhotoAsDiskFills } from '../../support/photoSteps.js';
import { createLoadScenarios } from '../loadStates.js';
import { ALL_VARIANTS } from '../variants.js';

async function takeShots(page, count) {
  await page.getByRole('radio', { name: 'During' }).click();
  await getButton(page, 'Take photo').click({ clickCount: count });
  await expect(page.getByRole('button', { name: /^Caption photo/ }).locator('img')).toHaveCount(count);
}

/** The overlay is the last of `shotCount` shots. The camera's first scene is portrait and its third is landscape. */
async function startWithOverlay(device, shotCount = 1) {
  await startInCamera(device);
  await getButton(device.page, 'Take photo').click({ clickCount: shotCount });
  await getButton(device.page, 'Done').click();
  await device.page.getByRole('button', { name: `Before photo ${shotCount}` }).click();
  await device.page.getByRole('button', { name: /^Take after photo/ }).click();
  await device.page.getByTestId('before-overlay').locator('img').waitFor();
}

function createSwitchScenario({ name, variants, switches, expectedText }) {
  return {
    name,
    variants,
    async run({ device, page }) {
      await startInCamera(device, switches);
      await page.getByText(expectedText).waitFor();
    },
  };
}

export const scenarios = [
  {
    name: 'camera-shots',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await startInCamera(device);
      await takeShots(page, 3);
    },
  },
  {
    name: 'camera-landscape-zoomed',
    async run({ device, page }) {
      await startInCamera(device, { locationSignal: 'approximate' });
      await takeShots(page, 2);
      await page.setViewportSize({ width: 844, height: 390 });
      await getButton(page, 'Flash off').click();
      await page.getByRole('switch', { name: 'Torch' }).click();
      await pinchOut(page.getByTestId('viewfinder'));
      await expect(getButton(page, 'Zoom out')).toBeEnabled();
    },
  },
  createSwitchScenario({
    name: 'camera-permission',
    variants: ALL_VARIANTS,
    switches: { cameraPermission: 'undetermined' },
    expectedText: 'Prove what you did',
  }),
  {
    name: 'camera-system-prompt',
    async run({ device, page }) {
      await startInCamera(device, { cameraPermission: 'undetermined' });
      await getButton(page, 'Continue').click();
      await expect(page.getByRole('dialog', { name: 'would like to access the camera' })).toBeVisible();
    },
  },
  createSwitchScenario({
    name: 'camera-denied',
    switches: { cameraPermission: 'denied' },
    expectedText: 'Camera access is off',
  }),
  createSwitchScenario({
    name: 'camera-location-denied',
    switches: { locationPermission: 'denied' },
    expectedText: 'Location not recorded',
  }),
  createSwitchScenario({
    name: 'camera-low-storage',
    switches: { storage: 'low', locationSignal: 'none' },
    expectedText: 'Device nearly full',
  }),
  createSwitchScenario({
    name: 'camera-failed',
    switches: { cameraFailure: 'start' },
    expectedText: 'The camera didn’t start',
  }),
  {
    name: 'camera-missed-shot',
    async run({ device, page }) {
      await startInCamera(device, { cameraFailure: 'capture' });
      await getButton(page, 'Take photo').click();
      await page.getByText('That photo wasn’t taken').waitFor();
    },
  },
  {
    name: 'camera-save-failed',
    variants: ['phone', 'narrow'],
    async run({ device, page }) {
      await startInCamera(device);
      await takePhotoAsDiskFills(device);
      await page.getByText('1 photo not saved yet').waitFor();
    },
  },
  {
    name: 'camera-toast',
    async run({ device, page }) {
      await startInCamera(device);
      await takePhotoAsDiskFills(device);
      await getButton(page, 'Try again').click();
      await page.getByTestId('toast-frame').waitFor();
    },
  },
  {
    name: 'camera-caption',
    async run({ device, page }) {
      await startInCamera(device);
      await takeShots(page, 3);
      for (const [index, caption] of ['Old fuse board, no RCD', 'Tested and labelled'].entries()) {
        await page.getByRole('button', { name: `Caption photo ${index + 1}` }).click();
        await page.getByRole('textbox', { name: 'Caption' }).fill(caption);
        await getButton(page, 'Save caption').click();
      }
      await getButton(page, 'Caption last photo').click();
      await getButton(page, 'Tested and labelled').hover();
    },
  },
  {
    name: 'camera-before-overlay',
    variants: ['phone', 'tablet'],
    run: ({ device, isTablet }) => startWithOverlay(device, isTablet ? 3 : 1),
  },
  {
    name: 'camera-paired',
    async run({ device, page }) {
      await startWithOverlay(device);
      await getButton(page, 'Take photo').click();
      await page
        .getByRole('button', { name: /^Caption photo/ })
        .locator('img')
        .waitFor();
    },
  },
  ...createLoadScenarios('camera', (page) => getButton(page, 'Capture').click()),
];
