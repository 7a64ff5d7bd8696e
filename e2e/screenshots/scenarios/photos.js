import { chooseMenuAction, getButton } from '../../support/controls.js';
import { PROJECT_TITLE } from '../../support/createCompany.js';
import { openPhoto } from '../../support/photoSteps.js';
import { failFirstUpload } from '../../support/syncSteps.js';
import { createLoadScenarios, stallDownloads } from '../loadStates.js';
import { MARKUP, startInPhoto, startWithPhotos } from '../photoSeeds.js';
import { ALL_VARIANTS } from '../variants.js';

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
    async run({ device, page }) {
      await startWithPhotos(device, { role: 'office', firstPhoto: { isUploaded: false } });
      await openPhoto(device);
      await page.getByText('still on the device that took it').waitFor();
    },
  },
  {
    name: 'photo-detail-loading',
    async run({ device, page }) {
      await startWithPhotos(device);
      await stallDownloads(page);
      await openPhoto(device, /^Defect photo/);
    },
  },
  {
    name: 'photo-detail-load-error',
    async run({ device, page }) {
      await startWithPhotos(device);
      await device.setFaults({ isRefusing: true });
      await openPhoto(device, /^Defect photo/);
      await getButton(page, 'Try again').waitFor();
    },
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
  ...createLoadScenarios('recently-deleted', (page) => chooseMenuAction(page, 'Project actions', 'Recently deleted')),
];
