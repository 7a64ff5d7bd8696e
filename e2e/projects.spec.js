import { chooseMenuAction, fillFields, getButton, getTextbox, LONG_PRESS } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { openProjectForm, searchList } from './support/projectSteps.js';

const getCard = (page, title) => page.getByRole('button', { name: `${title}, ` });

test('acceptance 2: a new project is listed under In progress as P-0001 with 0 photos', async ({ device, page }) => {
  await device.startSignedIn();

  await device.createProject({ title: 'Kitchen rewire', customerName: 'J. Sample' });
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'In progress 1')).toHaveAttribute('aria-selected', 'true');
  await expect(getCard(page, 'Kitchen rewire')).toContainText(/P-0001.*Kitchen rewire.*J\. Sample.*0 photos/);
});

test('keeps an over-long title and names the limit', async ({ device, page }) => {
  const title = 'x'.repeat(121);
  await device.startSignedIn();
  await openProjectForm(page);
  await fillFields(page, { 'Job title': title, Customer: 'J. Sample' });

  await getButton(page, 'Create project').click();

  await expect(page.getByRole('alert')).toHaveText('Use 120 characters or fewer');
  await expect(getTextbox(page, 'Job title')).toHaveValue(title);
});

test('rejects a duplicate reference typed in another case', async ({ device, page }) => {
  await device.startSignedIn({ projects: [{ reference: 'WO-77' }] });
  await openProjectForm(page);
  await fillFields(page, { 'Job title': 'Loft lights', Customer: 'J. Sample', Reference: ' wo-77 ' });

  await getButton(page, 'Create project').click();

  await expect(page.getByRole('alert')).toHaveText('Another project already uses wo-77');
});

test('creates one project on a double click', async ({ device, page }) => {
  await device.startSignedIn();
  await openProjectForm(page);
  await fillFields(page, { 'Job title': 'Loft lights', Customer: 'J. Sample' });

  await getButton(page, 'Create project').evaluate((button) => {
    button.click();
    button.click();
  });
  await expect(getButton(page, 'Capture')).toBeVisible();
  await getButton(page, 'Back').click();

  await expect(getButton(page, 'In progress 1')).toBeVisible();
});

test('lists an archived project under Archived only', async ({ device, page }) => {
  await device.startSignedIn({ projects: [{ title: 'Kitchen rewire' }] });
  await device.openProject('Kitchen rewire');

  await chooseMenuAction(page, 'Project actions', 'Archive');
  await getButton(page, 'Back').click();

  await expect(page.getByText('Nothing in progress')).toBeVisible();
  await getButton(page, 'Archived 1').click();
  await expect(getCard(page, 'Kitchen rewire')).toBeVisible();
});

test('links a postcode search to its match under another filter', async ({ device, page }) => {
  const archivedProject = {
    title: 'Garage sockets',
    site: { postcode: 'LS6 1DL' },
    archivedAt: '2026-11-02T09:00:00Z',
  };
  await device.startSignedIn({ projects: [{ title: 'Kitchen rewire' }, archivedProject] });

  await searchList(page, 'ls61dl');

  await expect(page.getByText('No matches under In progress')).toBeVisible();
  await getButton(page, '1 match under Archived').click();
  await expect(getCard(page, 'Garage sockets')).toBeVisible();
});

test('captures into the project whose card was long-pressed', async ({ device, page }) => {
  await device.startSignedIn({ projects: [{ title: 'Kitchen rewire' }, { title: 'Loft lights' }] });

  await getCard(page, 'Kitchen rewire').click(LONG_PRESS);
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Done').click();

  await expect(page.getByRole('heading', { name: 'Before, 1 photo' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Kitchen rewire' })).toBeVisible();
});
