import { randomUUID } from 'node:crypto';
import { MARKUP_LIMITS } from '@workmark/domain';
import { chooseMenuAction, getButton } from '../../support/controls.js';
import { expect } from '../../support/fixtures.js';
import { addMarkupText, drawShape, openPhoto } from '../../support/photoSteps.js';
import { MARKUP, startInPhoto, startWithPhotos } from '../photoSeeds.js';
import { buildPhotos } from '../projectSeeds.js';
import { ALL_VARIANTS } from '../variants.js';

/** Opens the first photo, which is paired, before its image has been downloaded. */
async function startInPhotoOffline(device) {
  await startWithPhotos(device, { isPaired: true });
  await device.setSwitches({ isAirplaneMode: true });
  await openPhoto(device);
}

async function startInMarkup(device, markup) {
  await startInPhoto(device, { firstPhoto: { markup } });
  await getButton(device.page, 'Mark up photo').click();
  await device.page.getByRole('img', { name: 'Drawing area' }).waitFor();
}

async function startInCompare(device) {
  await startInPhoto(device, { isPaired: true });
  await device.page.getByRole('button', { name: /^Compare before and after/ }).click();
  await expect(device.page.getByRole('slider').locator('img')).toHaveCount(2);
}

async function showSideBySide(page) {
  await page.getByRole('radio', { name: 'Side by side' }).click();
  await page.getByRole('img', { name: 'After', exact: true }).locator('img[src*="/large/"]').waitFor();
}

export const scenarios = [
  { name: 'markup-main', variants: ALL_VARIANTS, run: ({ device }) => startInMarkup(device, MARKUP) },
  { name: 'markup-empty', run: ({ device }) => startInMarkup(device, null) },
  {
    name: 'markup-offline',
    async run({ device, page }) {
      await startInPhotoOffline(device);
      await getButton(page, 'Mark up photo').click();
      await page.getByText('The original is kept').waitFor();
    },
  },
  {
    name: 'markup-text-too-long',
    async run({ device, page }) {
      await startInMarkup(device, null);
      await addMarkupText(page, 'Loose neutral on the third fuse carrier from the left');
      await page.getByText('characters or fewer').waitFor();
    },
  },
  {
    name: 'markup-limit',
    async run({ device, page }) {
      await startInMarkup(
        device,
        Array.from({ length: MARKUP_LIMITS.shapeCount }, (_, index) => MARKUP[index % MARKUP.length]),
      );
      await drawShape(page, 'Arrow', [0.8, 0.8], [0.6, 0.6]);
      await page.getByText('Undo one to add another').waitFor();
    },
  },
  {
    name: 'markup-toast',
    async run({ device, page }) {
      await startInMarkup(device, null);
      await drawShape(page, 'Arrow', [0.8, 0.2], [0.6, 0.4]);
      await device.setSwitches({ storage: 'full' });
      await page.getByRole('button', { name: /^Save/ }).click();
      await page.getByTestId('toast-frame').waitFor();
    },
  },
  { name: 'compare-main', variants: ALL_VARIANTS, run: ({ device }) => startInCompare(device) },
  {
    name: 'compare-side-by-side',
    variants: ['phone', 'tablet'],
    async run({ device, page }) {
      await startInCompare(device);
      await showSideBySide(page);
    },
  },
  {
    name: 'compare-side-by-side-landscape',
    async run({ device, page }) {
      const beforePhotoId = randomUUID();
      const [before, after] = await buildPhotos({ before: ['kitchen-socket-before'], after: ['kitchen-socket-after'] });
      const photos = [
        { ...before, id: beforePhotoId, caption: 'Scorched socket behind the kettle' },
        { ...after, beforePhotoId, caption: 'New socket, wiring tested' },
      ];
      await device.startSignedIn({ projects: [{ photos }] });
      await openPhoto(device);
      await page.getByRole('button', { name: /^Compare before and after/ }).click();
      await showSideBySide(page);
    },
  },
  {
    name: 'compare-offline',
    async run({ device, page }) {
      await startInPhotoOffline(device);
      await page.getByRole('button', { name: /^Compare before and after/ }).click();
      await page.getByText('Drag to compare').waitFor();
    },
  },
  {
    name: 'pair-picker-main',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await startInPhoto(device);
      await chooseMenuAction(page, 'Photo actions', 'Pair with another photo');
      await page
        .getByRole('button', { name: /^After photo/ })
        .locator('img')
        .waitFor();
    },
  },
  {
    name: 'pair-picker-empty',
    async run({ device, page }) {
      await device.startSignedIn({ projects: [{ photos: [{ stage: 'before' }] }] });
      await openPhoto(device);
      await chooseMenuAction(page, 'Photo actions', 'Pair with another photo');
      await page.getByText('No photo to pair with').waitFor();
    },
  },
];
