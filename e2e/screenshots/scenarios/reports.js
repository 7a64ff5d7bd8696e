import { randomUUID } from 'node:crypto';
import { buildCapture, buildReportFields } from '@workmark/domain/test/factories.js';
import { getScenePath } from '../../../dev/src/scenes/renderScenes.js';
import { chooseMenuAction, getButton, waitForText } from '../../support/controls.js';
import { expect } from '../../support/fixtures.js';
import { openPhoto } from '../../support/photoSteps.js';
import { fillSignOff, generateReport, openBuilder, stallPrinter } from '../../support/reportSteps.js';
import { startSync } from '../../support/syncSteps.js';
import { createLoadScenarios, stallDownloads } from '../loadStates.js';
import { BRANDING } from '../projectSeeds.js';
import { ALL_VARIANTS } from '../variants.js';

const PHOTOS = [
  { stage: 'before', imagePath: await getScenePath('consumer-unit-before') },
  { stage: 'before', imagePath: await getScenePath('cracked-wall-before') },
  { stage: 'before', imagePath: await getScenePath('boiler-before') },
  { stage: 'defect', imagePath: await getScenePath('kitchen-socket-before') },
  { stage: 'during', imagePath: await getScenePath('cracked-wall-after') },
  { stage: 'after', imagePath: await getScenePath('consumer-unit-after') },
  { stage: 'after', imagePath: await getScenePath('kitchen-socket-after') },
];

async function startInBuilder(device, photos = PHOTOS) {
  const company = await device.startSignedIn({ branding: BRANDING, projects: [{ photos }] });
  await openBuilder(device);
  await waitForText(device.page, /fits in an e-mail/);
  return company;
}

/** Deletes the project's first photo as a colleague would, and syncs the device. */
async function deletePhotoRemotely(page, { owner, projects }) {
  await owner.pushMutations([{ type: 'photo.delete', recordId: projects[0].photos[0].id }]);
  await startSync(page);
}

async function startWithOutOfDateReport(device) {
  const company = await startInBuilder(device);
  await generateReport(device.page);
  await deletePhotoRemotely(device.page, company);
  await waitForText(device.page, /has changed since version 1/);
}

async function openReportList(device) {
  await getButton(device.page, 'Reported 1').click();
  await device.openProject('Kitchen rewire');
  await device.page.getByRole('button', { name: /^Reports/ }).click();
}

/** Opens the list of two reports whose PDFs have not been uploaded. */
async function startWithWaitingReports({ backend, device }) {
  const { owner, projects } = await backend.createCompany({ projects: [{ photos: PHOTOS.slice(0, 2) }] });
  const fields = buildReportFields({
    projectId: projects[0].id,
    photoIds: projects[0].photos.map(({ id }) => id),
    pageCount: 3,
    pdfByteCount: 410_000,
  });
  await owner.pushMutations([
    { type: 'report.create', recordId: randomUUID(), fields: { ...fields, title: 'Kitchen rewire – first fix' } },
    { type: 'report.create', recordId: randomUUID(), fields: { ...fields, version: 1, signedBy: 'Jane Sample' } },
  ]);
  await device.openSignedIn('sam@acme.example');
  await openReportList(device);
}

/** Opens the list of a report that another device has made and uploaded. */
async function startWithRemoteReport({ device, openDevice }) {
  const authorDevice = await openDevice();
  const { owner } = await startInBuilder(authorDevice, PHOTOS.slice(0, 1));
  await generateReport(authorDevice.page);
  await expect.poll(() => owner.listRecords('report')).toMatchObject([{ pdfRemoteKey: expect.any(String) }]);
  await device.openSignedIn('sam@acme.example');
  await openReportList(device);
}

function openFirstVersion(page) {
  return page.getByRole('button', { name: /, Version 1,/ }).click();
}

export const scenarios = [
  { name: 'report-builder-ready', variants: ALL_VARIANTS, run: ({ device }) => startInBuilder(device) },
  {
    name: 'report-builder-picker',
    variants: ['phone', 'tablet', 'narrow'],
    async run({ device, page }) {
      await startInBuilder(device);
      await page.getByRole('button', { name: /^Choose photos/ }).click();
      // Hovering waits for the sheet to stop moving, so that the click does not scroll the grid.
      await getButton(page, 'Done').hover();
      await page.getByRole('checkbox', { name: 'Before photo 2' }).click();
    },
  },
  {
    name: 'report-builder-quality',
    async run({ device, page }) {
      await startInBuilder(device);
      await page.getByRole('button', { name: /^Picture quality/ }).click();
      await waitForText(page, 'Smallest file');
    },
  },
  {
    name: 'report-builder-signing',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await startInBuilder(device);
      await fillSignOff(page, 'Jane Sample');
    },
  },
  {
    name: 'report-builder-signing-errors',
    async run({ device, page }) {
      await startInBuilder(device);
      await page.getByRole('button', { name: /^Customer sign-off/ }).click();
      await getButton(page, 'Add signature').click();
      await waitForText(page, 'Sign in the box to continue');
    },
  },
  {
    name: 'report-builder-signed',
    async run({ device, page }) {
      const beforePhotoId = randomUUID();
      await startInBuilder(device, [
        { id: beforePhotoId, stage: 'before' },
        { stage: 'after', beforePhotoId },
      ]);
      await page
        .getByRole('textbox', { name: 'Summary' })
        .fill('Kitchen circuits rewired and a new consumer unit fitted. All tested.');
      await fillSignOff(page, 'Jane Sample');
      await getButton(page, 'Add signature').click();
      await getButton(page, 'Remove signature').evaluate((button) => button.scrollIntoView());
    },
  },
  {
    name: 'report-builder-toast',
    async run({ device, page }) {
      await device.startSignedIn({ projects: [{ photos: PHOTOS }] });
      await openPhoto(device);
      await chooseMenuAction(page, 'Photo actions', 'Delete photo');
      await getButton(page, 'Delete').click();
      await getButton(page, 'Back').click();
      await getButton(page, 'Generate Report').click();
      await waitForText(page, /fits in an e-mail/);
      await expect(getButton(page, 'Undo')).toBeVisible();
    },
  },
  {
    name: 'report-builder-offline',
    async run({ device, page }) {
      await startInBuilder(device, [...PHOTOS, { stage: 'before', isUploaded: false }]);
      await device.setSwitches({ isAirplaneMode: true });
      await waitForText(page, /You can still make the report/);
    },
  },
  {
    name: 'report-builder-too-many',
    async run({ backend, device, page }) {
      const { owner, projects } = await backend.createCompany({ projects: [{ photos: PHOTOS }] });
      const captures = Array.from({ length: 200 }, () => buildCapture({ projectId: projects[0].id }));
      await owner.pushMutations(
        captures.map((capture) => ({ type: 'photo.create', recordId: capture.id, fields: { capture } })),
      );
      await device.openSignedIn('sam@acme.example');
      await openBuilder(device);
      await waitForText(page, /Deselect 7/);
    },
  },
  {
    name: 'report-builder-no-photos',
    async run({ device, page }) {
      await deletePhotoRemotely(page, await startInBuilder(device, PHOTOS.slice(0, 1)));
      await waitForText(page, 'No photos to report yet');
    },
  },
  {
    name: 'report-builder-progress',
    async run({ device, page }) {
      await startInBuilder(device);
      await stallPrinter(page);
      await getButton(page, 'Generate').click();
      await waitForText(page, 'Laying out the pages…');
    },
  },
  {
    name: 'report-builder-warning',
    variants: ['phone', 'narrow'],
    async run({ device, page }) {
      await startInBuilder(device, [{}, { isUploaded: false }, { isUploaded: false }]);
      await getButton(page, 'Generate').click();
      await waitForText(page, 'This report may be incomplete');
    },
  },
  {
    name: 'report-builder-failed',
    async run({ device, page }) {
      await startInBuilder(device);
      await device.setSwitches({ storage: 'full' });
      await getButton(page, 'Generate').click();
      await waitForText(page, 'The report wasn’t made');
    },
  },
  ...createLoadScenarios('report-builder', (page) => getButton(page, 'Generate Report').click()),
  {
    name: 'report-preview-ready',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await startInBuilder(device);
      await generateReport(page);
    },
  },
  {
    name: 'report-preview-menu',
    async run({ device, page }) {
      await startInBuilder(device);
      await generateReport(page);
      await getButton(page, 'Report actions').click();
      await waitForText(page, 'Make a new version');
    },
  },
  { name: 'report-preview-out-of-date', run: ({ device }) => startWithOutOfDateReport(device) },
  {
    name: 'report-preview-waiting',
    async run({ backend, device, page }) {
      await startWithWaitingReports({ backend, device });
      await openFirstVersion(page);
      await waitForText(page, 'Not uploaded yet');
    },
  },
  {
    name: 'report-preview-offline',
    async run({ device, openDevice, page }) {
      await startWithRemoteReport({ device, openDevice });
      await device.setSwitches({ isAirplaneMode: true });
      await openFirstVersion(page);
      await waitForText(page, /Connect to download it/);
    },
  },
  {
    name: 'report-preview-loading',
    async run({ device, openDevice, page }) {
      await startWithRemoteReport({ device, openDevice });
      await stallDownloads(page);
      await openFirstVersion(page);
      await waitForText(page, 'Opening the report…');
    },
  },
  {
    name: 'report-preview-load-error',
    async run({ device, openDevice, page }) {
      await startWithRemoteReport({ device, openDevice });
      await device.setFaults({ isRefusing: true });
      await openFirstVersion(page);
      await getButton(page, 'Try again').waitFor();
    },
  },
  { name: 'report-list-versions', variants: ALL_VARIANTS, run: startWithWaitingReports },
  {
    name: 'report-list-out-of-date',
    async run({ device, page }) {
      await startWithOutOfDateReport(device);
      await getButton(page, 'Back').click();
      await page.getByRole('button', { name: /^Reports/ }).click();
      await waitForText(page, /has changed since version 1/);
    },
  },
];
