import { DAY_MS } from '@workmark/domain';
import { getButton } from './support/controls.js';
import { expect, test as baseTest } from './support/fixtures.js';
import { shareReport } from './support/reportSteps.js';
import { openExport, openLinks, shareNewLink, startWithReport, verifyFile } from './support/sharingSteps.js';

const HTML_NAME = '<b>Acme</b> & "Sons"';
const UNAVAILABLE_TITLE = 'This link is no longer available';

const test = baseTest.extend({
  /** A customer's browser, which shares nothing with the app's. */
  async visitorPage({ browser }, use) {
    const visitorPage = await browser.newPage();
    await use(visitorPage);
    await visitorPage.close();
  },
});

async function issuePdf(device, records) {
  const pdfUpload = device.page.waitForResponse(
    async (response) => response.url().includes('/sync?') && (await response.text()).includes('"pdfRemoteKey":"'),
    { timeout: 0 },
  );
  await startWithReport(device, records);
  await pdfUpload;
  return (await shareReport(device)).bytes;
}

async function issueLink(device, backend, records) {
  await startWithReport(device, records);
  await openLinks(device.page);
  return shareNewLink(device.page, backend);
}

test('verifies an issued PDF, with the company name as text', async ({ device, backend, page }) => {
  const bytes = await issuePdf(device, { name: HTML_NAME });

  await verifyFile(page, backend, bytes);

  await expect(page.getByRole('heading')).toHaveText('This report is unchanged');
  await expect(page.getByRole('definition')).toContainText([HTML_NAME, 'sam@acme.example', '2 of 2']);
});

test('has no record of an issued PDF with one byte changed', async ({ device, backend, page }) => {
  const bytes = await issuePdf(device);
  bytes[1000] ^= 1;

  await verifyFile(page, backend, bytes);

  await expect(page.getByRole('heading')).toHaveText('We have no record of this file');
});

test('opens a link until it is revoked', async ({ device, backend, page, visitorPage }) => {
  await visitorPage.goto(await issueLink(device, backend, { name: HTML_NAME }));
  await expect(visitorPage.getByText(HTML_NAME)).toBeVisible();

  await getButton(page, 'Turn off').click();
  await getButton(page, 'Turn off link').click();
  await expect(page.getByText(/Turned off \d/)).toBeVisible();

  await visitorPage.reload();
  await expect(visitorPage.getByRole('heading')).toHaveText(UNAVAILABLE_TITLE);
});

test('opens a link until it expires', async ({ device, backend, visitorPage }) => {
  await visitorPage.goto(await issueLink(device, backend));
  await expect(visitorPage.getByRole('link', { name: 'View report' })).toBeVisible();

  backend.server.clock.advance(30 * DAY_MS);

  await visitorPage.reload();
  await expect(visitorPage.getByRole('heading')).toHaveText(UNAVAILABLE_TITLE);
});

test('shares the evidence export as a ZIP archive', async ({ device, page }) => {
  const { projects } = await device.startSignedIn({ role: 'office', projects: [{ photos: [{ stage: 'before' }] }] });
  await openExport(device);

  await getButton(page, 'Export').click();
  await getButton(page, 'Share').click();

  const { fileName, bytes } = await device.readSharedFile();
  expect(fileName).toBe('P-0001 Kitchen rewire evidence.zip');
  expect(bytes.includes(`${projects[0].photos[0].capture.sha256}  photos/1 Before/0001.jpg`)).toBe(true);
});

test('says that an export needs a connection', async ({ device, page }) => {
  await device.startSignedIn({ projects: [{ photos: [{ stage: 'before' }] }] });
  await openExport(device);

  await device.setSwitches({ isAirplaneMode: true });

  await expect(page.getByText('An export needs a connection.')).toBeVisible();
});
