import { randomUUID } from 'node:crypto';
import { chooseMenuAction, getButton } from './support/controls.js';
import { PROJECT_TITLE, USERS_BY_ROLE } from './support/createCompany.js';
import { expect, test } from './support/fixtures.js';
import { dragAcross } from './support/gestures.js';
import { addMarkupText, drawShape, openPhoto } from './support/photoSteps.js';
import { selectPhotos } from './support/projectSteps.js';
import { generateReport, shareReport } from './support/reportSteps.js';
import { listUploadedPhotos } from './support/syncSteps.js';

const OFFICE_MEMBER = USERS_BY_ROLE.office;

function startWithPhotos(device, photos, otherProjects = []) {
  return device.startSignedIn({ members: [OFFICE_MEMBER], projects: [{ photos }, ...otherProjects] });
}

/** Signs the office in on a second device once the server has a photo whose annotation contains `fields`. */
async function openOfficeDevice({ openDevice, owner }, fields) {
  await expect
    .poll(async () => (await owner.listRecords('photo')).map(({ annotation }) => annotation))
    .toContainEqual(expect.objectContaining(fields));
  const officeDevice = await openDevice();
  await officeDevice.openSignedIn(OFFICE_MEMBER.email);
  return officeDevice;
}

/** Starts in Photo Detail. */
async function openReportBuilder({ page }) {
  await getButton(page, 'Back').click();
  await getButton(page, 'Generate Report').click();
}

async function generatePdf(device) {
  await generateReport(device.page);
  return shareReport(device);
}

test('shows markup from one device on a second device and in its PDF', async ({ device, page, openDevice }) => {
  const { owner } = await startWithPhotos(device, [{ stage: 'before' }]);
  await openPhoto(device);
  await getButton(page, 'Mark up photo').click();

  await drawShape(page, 'Arrow', [0.2, 0.8], [0.6, 0.3]);
  await drawShape(page, 'Circle', [0.5, 0.2], [0.8, 0.4]);
  await drawShape(page, 'Draw', [0.1, 0.9], [0.5, 0.7], [0.9, 0.9]);
  await addMarkupText(page, 'Loose neutral');
  await getButton(page, 'Save').click();

  const matchPoint = (...coordinates) => coordinates.map((coordinate) => expect.closeTo(coordinate, -1));
  const officeDevice = await openOfficeDevice(
    { openDevice, owner },
    {
      markup: [
        { type: 'arrow', colour: '#FF3B30', points: [matchPoint(200, 800), matchPoint(600, 300)] },
        expect.objectContaining({ type: 'ellipse' }),
        expect.objectContaining({ type: 'freehand' }),
        expect.objectContaining({ type: 'text', points: [matchPoint(500, 500)] }),
      ],
    },
  );
  await openPhoto(officeDevice);
  await expect(officeDevice.page.getByRole('img', { name: 'Before photo' })).toContainText('Loose neutral');
  await openReportBuilder(officeDevice);
  expect((await generatePdf(officeDevice)).text).toContain('Loose neutral');
});

test('crops markup with the photo in a square tile', async ({ device, page }) => {
  const diagonal = {
    type: 'freehand',
    colour: '#FF3B30',
    points: [
      [0, 0],
      [1000, 1000],
    ],
  };
  const { projects } = await startWithPhotos(device, [{ stage: 'before', markup: [diagonal] }]);
  const { widthPx, heightPx } = projects[0].photos[0].capture;

  await device.openProject(PROJECT_TITLE);

  const overlay = page.getByRole('button', { name: /^Before photo 1/ }).getByTestId('markup-overlay');
  const pathBox = await overlay
    .locator('path')
    .last()
    .evaluate((path) => path.getBoundingClientRect().toJSON());
  const coverScale = (await overlay.boundingBox()).width / Math.min(widthPx, heightPx);
  expect(pathBox).toMatchObject({
    width: expect.closeTo(widthPx * coverScale, 0),
    height: expect.closeTo(heightPx * coverScale, 0),
  });
});

test('shows a pair from Take after photo on a second device and in its PDF', async ({ device, page, openDevice }) => {
  const { owner, projects } = await startWithPhotos(device, [{ stage: 'before' }]);
  await openPhoto(device);

  await page.getByRole('button', { name: /^Take after photo/ }).click();
  await dragAcross(page.getByRole('slider', { name: 'Before photo strength' }), [
    [0.45, 0.5],
    [0.99, 0.5],
  ]);
  await expect(page.getByTestId('before-overlay')).toHaveCSS('opacity', '0.9');
  await getButton(page, 'Take photo').click();
  await expect(page.getByText('Paired with the before photo')).toBeVisible();
  await expect.poll(() => listUploadedPhotos(owner)).toHaveLength(2);

  const officeDevice = await openOfficeDevice(
    { openDevice, owner },
    { stage: 'after', beforePhotoId: projects[0].photos[0].id },
  );
  await openPhoto(officeDevice);
  await expect(officeDevice.page.getByRole('button', { name: /^Compare before and after/ })).toBeVisible();
  await openReportBuilder(officeDevice);
  await officeDevice.page.getByRole('switch', { name: /before and after/i }).check();
  const { pages } = await generatePdf(officeDevice);
  const [beforeImage, afterImage] = pages.findLast(({ text }) => /before and after/i.test(text)).images;
  expect(afterImage.x).toBeGreaterThan(beforeImage.x + beforeImage.width);
});

test('pairs two existing photos and compares them with the slider', async ({ device, page }) => {
  await startWithPhotos(device, [{ stage: 'before' }, { stage: 'completed' }]);
  await openPhoto(device);

  await chooseMenuAction(page, 'Photo actions', 'Pair with another photo');
  await page.getByRole('button', { name: /^Completed photo/ }).click();
  await page.getByRole('button', { name: /^Compare before and after/ }).click();
  const slider = page.getByRole('slider', { name: 'Before and after divider' });
  await dragAcross(slider, [
    [0.5, 0.5],
    [0.8, 0.5],
  ]);

  await expect(slider).toHaveAttribute('aria-valuenow', '80');
});

test('offers Try again in place of the slider while the photos are not downloaded', async ({ device, page }) => {
  const beforePhotoId = randomUUID();
  await startWithPhotos(device, [
    { id: beforePhotoId, stage: 'before' },
    { stage: 'after', beforePhotoId },
  ]);
  await device.setSwitches({ isAirplaneMode: true });
  await openPhoto(device);

  await page.getByRole('button', { name: /^Compare before and after/ }).click();

  await expect(page.getByRole('heading', { name: 'Before and after' })).toBeVisible();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await expect(page.getByRole('slider')).toBeHidden();
});

test('unpairs two photos', async ({ device, page }) => {
  const beforePhotoId = randomUUID();
  const { owner } = await startWithPhotos(device, [
    { id: beforePhotoId, stage: 'before' },
    { stage: 'after', beforePhotoId },
  ]);
  await openPhoto(device);

  await chooseMenuAction(page, 'Photo actions', 'Unpair photos');

  const unpairedPhoto = { annotation: { beforePhotoId: null } };
  await expect.poll(() => owner.listRecords('photo')).toMatchObject([unpairedPhoto, unpairedPhoto]);
});

test('shows a moved photo in its new project on a second device and in its PDF', async ({
  device,
  page,
  openDevice,
}) => {
  const { owner, projects } = await startWithPhotos(
    device,
    [],
    [{ title: 'Loft lights', photos: [{ stage: 'before', caption: 'Cooker switch' }] }],
  );
  await device.openProject('Loft lights');

  await selectPhotos(page, ['Before photo 1']);
  await page.getByRole('button', { name: /^Move/ }).click();
  await page.getByRole('button', { name: PROJECT_TITLE }).click();

  const officeDevice = await openOfficeDevice({ openDevice, owner }, { projectId: projects[0].id });
  await openPhoto(officeDevice);
  await expect(officeDevice.page.getByRole('group', { name: 'Original capture' })).toContainText(
    'P-0002 · Loft lights',
  );
  await openReportBuilder(officeDevice);
  expect((await generatePdf(officeDevice)).text).toContain('Cooker switch');
});
