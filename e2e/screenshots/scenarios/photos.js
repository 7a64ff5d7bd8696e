import { randomUUID } from 'node:crypto';
import { MARKUP_LIMITS } from '@workmark/domain';
import { getScenePath } from '../../../dev/src/scenes/renderScenes.js';
import { chooseMenuAction, getButton } from '../../support/controls.js';
import { PROJECT_TITLE } from '../../support/createCompany.js';
import { expect } from '../../support/fixtures.js';
import { addMarkupText, drawShape, openPhoto } from '../../support/photoSteps.js';
import { failFirstUpload } from '../../support/syncSteps.js';
import { ALL_VARIANTS } from '../variants.js';

function buildShape(type, colour, ...points) {
  return { type, colour, points };
}

const MARKUP = [
  buildShape('ellipse', '#FF3B30', [180, 270], [700, 500]),
  buildShape('arrow', '#FFD60A', [820, 130], [660, 290]),
  { ...buildShape('text', '#FFD60A', [560, 80]), text: 'No RCD protection' },
];

/** `firstPhoto` and `everyPhoto` override photo fields. */
async function startWithPhotos(device, { firstPhoto, everyPhoto, isPaired = false, role } = {}) {
  const firstId = randomUUID();
  const photos = [
    {
      id: firstId,
      scene: 'consumer-unit-before',
      stage: 'before',
      caption: 'Original rewirable fuse board, with no RCD protection.',
      ...firstPhoto,
    },
    { scene: 'kitchen-socket-before', stage: 'defect', caption: 'Scorched socket behind the kettle' },
    {
      scene: 'consumer-unit-after',
      stage: 'after',
      caption: 'New consumer unit, tested and labelled.',
      beforePhotoId: isPaired ? firstId : null,
    },
    { scene: 'kitchen-socket-after', stage: 'completed' },
  ];
  const records = [];
  for (const { scene, ...photo } of photos)
    records.push({ ...photo, ...everyPhoto, imagePath: await getScenePath(scene) });
  return device.startSignedIn({ role, projects: [{ reference: 'P-0042', photos: records }] });
}

function waitForImages(page) {
  return expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

async function startInPhoto(device, options) {
  const company = await startWithPhotos(device, options);
  await openPhoto(device);
  await device.page.getByRole('img', { name: 'Original rewirable fuse board' }).waitFor();
  await waitForImages(device.page);
  return company;
}

async function startInMarkup(device, markup) {
  await startInPhoto(device, { firstPhoto: { markup } });
  await getButton(device.page, 'Mark up photo').click();
  await device.page.getByRole('img', { name: 'Drawing area' }).waitFor();
}

async function startInRecentlyDeleted(device, options) {
  await startWithPhotos(device, options);
  await device.openProject(PROJECT_TITLE);
  await chooseMenuAction(device.page, 'Project actions', 'Recently deleted');
  await device.page.getByText('Deleted photos stay here').waitFor();
}

function scrollToText(page, text) {
  return page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const scenarios = [
  { name: 'photo-detail-main', variants: ALL_VARIANTS, run: ({ device }) => startInPhoto(device) },
  {
    name: 'photo-detail-marked-and-paired',
    run: ({ device }) => startInPhoto(device, { firstPhoto: { markup: MARKUP }, isPaired: true }),
  },
  {
    name: 'photo-detail-capture-notes',
    variants: ['phone', 'narrow', 'largeText'],
    async run({ device, page }) {
      await startInPhoto(device, {
        firstPhoto: { capture: { accuracyM: 240, clockOffsetMs: 720_000, isLocationMocked: true } },
      });
      await scrollToText(page, 'not by its GPS');
    },
  },
  {
    name: 'photo-detail-imported',
    async run({ device, page }) {
      const capture = { source: 'import', locationStatus: 'unavailable', lat: null, lng: null };
      await startInPhoto(device, { firstPhoto: { capture } });
      await scrollToText(page, 'Added from a gallery');
    },
  },
  {
    name: 'photo-detail-long-caption',
    async run({ device, page }) {
      await startInPhoto(device);
      await page
        .getByRole('textbox', { name: 'Caption' })
        .fill('Insulation resistance tested on every circuit. '.repeat(12));
    },
  },
  {
    name: 'photo-detail-waiting',
    run: ({ device }) => startInPhoto(device, { role: 'office', firstPhoto: { isUploaded: false } }),
  },
  {
    name: 'photo-detail-offline',
    async run({ device, page }) {
      await startWithPhotos(device);
      await device.setSwitches({ isAirplaneMode: true });
      await openPhoto(device, /^Defect photo/);
      await getButton(page, 'Try again').waitFor();
    },
  },
  {
    name: 'photo-detail-upload-failed',
    async run({ device, page }) {
      await device.startSignedIn({ projects: [{ title: PROJECT_TITLE }] });
      await device.setSwitches({ isAirplaneMode: true, locationPermission: 'denied' });
      await device.openProject(PROJECT_TITLE);
      await device.takePhotos(1);
      await failFirstUpload(page);
      await page.getByRole('button', { name: /^Before photo 1/ }).click();
      await scrollToText(page, 'Retry upload');
    },
  },
  {
    name: 'photo-detail-zoomed',
    async run({ device, page }) {
      await startInPhoto(device);
      await getButton(page, 'Full screen').click();
      await page.getByRole('img', { name: 'Original rewirable fuse board' }).waitFor();
      await page.getByTestId('pager').dblclick();
      await page.getByTestId('original-image').waitFor();
    },
  },
  {
    name: 'photo-detail-actions',
    async run({ device, page }) {
      await startInPhoto(device);
      await getButton(page, 'Photo actions').click();
      await getButton(page, 'Delete photo').hover();
    },
  },
  {
    name: 'photo-detail-delete',
    async run({ device, page }) {
      await startInPhoto(device);
      await chooseMenuAction(page, 'Photo actions', 'Delete photo');
      await getButton(page, 'Delete').hover();
    },
  },
  {
    name: 'photo-detail-deleted-elsewhere',
    async run({ device, page }) {
      const { owner, projects } = await startInPhoto(device);
      await device.setSwitches({ isAirplaneMode: true });
      await owner.pushMutations([{ type: 'photo.delete', recordId: projects[0].photos[0].id }]);
      await device.setSwitches({ isAirplaneMode: false });
      await page.getByText('This photo isn’t here any more').waitFor();
    },
  },
  { name: 'markup-main', variants: ALL_VARIANTS, run: ({ device }) => startInMarkup(device, MARKUP) },
  { name: 'markup-empty', run: ({ device }) => startInMarkup(device, null) },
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
    name: 'compare-main',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await startInPhoto(device, { isPaired: true });
      await page.getByRole('button', { name: /^Compare before and after/ }).click();
      await expect(page.getByRole('slider').locator('img')).toHaveCount(2);
    },
  },
  {
    name: 'pair-picker-main',
    variants: ['phone', 'tablet'],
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
  {
    name: 'recently-deleted-main',
    variants: ALL_VARIANTS,
    run: ({ device }) => startInRecentlyDeleted(device, { everyPhoto: { isDeleted: true } }),
  },
  {
    name: 'recently-deleted-engineer',
    run: ({ device }) => startInRecentlyDeleted(device, { role: 'engineer', firstPhoto: { isDeleted: true } }),
  },
  { name: 'recently-deleted-empty', run: ({ device }) => startInRecentlyDeleted(device) },
];
