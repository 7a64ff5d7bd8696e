import { getButton, waitForText } from '../../support/controls.js';
import { PROJECT_TITLE } from '../../support/createCompany.js';
import { expect } from '../../support/fixtures.js';
import { openExport, openLinks, shareNewLink, startWithReport, verifyFile } from '../../support/sharingSteps.js';
import { BRANDING } from '../projectSeeds.js';
import { ALL_VARIANTS } from '../variants.js';

const PHOTOS = [{ stage: 'before' }, { stage: 'after' }, { stage: 'after', isUploaded: false }];

async function startWithLink({ device, page, backend }) {
  await startWithReport(device, { branding: BRANDING });
  await openLinks(page);
  return shareNewLink(page, backend);
}

/** Chromium's PDF viewer is an extension frame, which shows the document's title once it has loaded. */
async function waitForEmbeddedPdf(page) {
  const findViewerFrame = () => page.frame({ url: /^chrome-extension:/ });
  await expect.poll(() => findViewerFrame()?.getByText(PROJECT_TITLE).first().isVisible()).toBe(true);
}

async function startInExport(device) {
  await device.startSignedIn({ projects: [{ photos: PHOTOS }] });
  await openExport(device);
}

async function runExport({ device, page }, faults, expectedText) {
  await startInExport(device);
  await device.setFaults(faults);
  await getButton(page, 'Export').click();
  await waitForText(page, expectedText);
}

export const scenarios = [
  {
    name: 'links-list',
    variants: ALL_VARIANTS,
    async run(context) {
      await fetch(`${await startWithLink(context)}/pdf`);
      await shareNewLink(context.page, context.backend);
      await waitForText(context.page, /^Opened/);
    },
  },
  {
    name: 'links-empty',
    async run({ device, page }) {
      await startWithReport(device);
      await openLinks(page);
      await waitForText(page, 'No links yet');
    },
  },
  {
    name: 'links-load-error',
    async run({ device, page }) {
      await startWithReport(device);
      await device.setFaults({ isRefusing: true });
      await openLinks(page);
      await waitForText(page, 'Couldn’t load the links');
    },
  },
  {
    name: 'links-offline',
    async run({ device, page }) {
      await startWithReport(device);
      await device.setSwitches({ isAirplaneMode: true });
      await openLinks(page);
      await waitForText(page, 'Links need a connection');
    },
  },
  {
    name: 'links-loading',
    async run({ device, page }) {
      await startWithReport(device);
      await page.evaluate(() => {
        const { reportLinks } = window.preview.services.session.state.getState().workspaceServices;
        reportLinks.listLinks = () => new Promise(() => {});
      });
      await openLinks(page);
    },
  },
  { name: 'export-start', variants: ALL_VARIANTS, run: ({ device }) => startInExport(device) },
  {
    name: 'export-offline',
    async run({ device, page }) {
      await startInExport(device);
      await device.setSwitches({ isAirplaneMode: true });
      await waitForText(page, /You’re offline/);
    },
  },
  { name: 'export-progress', run: (context) => runExport(context, { isLinkSlow: true }, /^\d{3} KB of/) },
  { name: 'export-error', run: (context) => runExport(context, { isRefusing: true }, /didn’t finish|offline/) },
  { name: 'export-ready', run: (context) => runExport(context, {}, 'Your export is ready') },
  {
    name: 'linkpage-report',
    variants: ['phone', 'tablet', 'narrow'],
    async run(context) {
      await context.page.goto(await startWithLink(context));
      if (context.isTablet) await waitForEmbeddedPdf(context.page);
    },
  },
  {
    name: 'linkpage-unavailable',
    async run({ page, backend }) {
      // A 404 status is a console error, which fails a scenario.
      await page.route('**/r/*', async (route) => route.fulfill({ response: await route.fetch(), status: 200 }));
      await page.goto(`${backend.server.url}/r/unknown-token`);
    },
  },
  {
    name: 'verify-start',
    variants: ['phone', 'tablet'],
    run: ({ page, backend }) => page.goto(`${backend.server.url}/verify`),
  },
  {
    name: 'verify-unchanged',
    variants: ['phone', 'tablet', 'narrow'],
    async run(context) {
      const response = await fetch(`${await startWithLink(context)}/pdf`);
      await verifyFile(context.page, context.backend, Buffer.from(await response.arrayBuffer()));
    },
  },
  { name: 'verify-unknown', run: ({ page, backend }) => verifyFile(page, backend, Buffer.from('%PDF-1.7')) },
];
