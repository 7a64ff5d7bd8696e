import { chooseMenuAction, fillFields, getButton, pressSheetButton } from './support/controls.js';
import { expect, test } from './support/fixtures.js';
import { openCustomer, openCustomers } from './support/projectSteps.js';

test('acceptance 11: deleting a customer that has a project is blocked with an explanation', async ({
  device,
  page,
}) => {
  await device.startSignedIn({ projects: [{ customer: { name: 'J. Sample' } }] });
  await openCustomer(page, 'J. Sample');

  await chooseMenuAction(page, 'Customer actions', 'Delete customer');

  await expect(page.getByRole('dialog')).toContainText(/This customer can’t be deleted.*J\. Sample has 1 project/);
  await pressSheetButton(page, 'Got it');
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'J. Sample, 1 project')).toBeVisible();
});

test('shows an error under each invalid customer field', async ({ device, page }) => {
  await device.startSignedIn();
  await openCustomers(page);
  await getButton(page, 'New customer').first().click();
  await fillFields(page, { 'Customer name': '  ', Phone: 'ask Dana', 'E-mail': 'repairs@northgate' });

  await getButton(page, 'Add customer').click();

  await expect(page.getByRole('alert')).toHaveText([/^Fill this in/, /^Enter a phone number/, /^Enter a full address/]);
});

test('creates a project at the customer’s only site from Customer Detail', async ({ device, page }) => {
  const { owner, projects } = await device.startSignedIn({ projects: [{ site: { line1: '14 Mill Lane' } }] });
  await openCustomer(page, 'J. Sample');

  await getButton(page, 'New project for this customer').click();
  await fillFields(page, { 'Job title': 'Loft lights' });
  await getButton(page, 'Create project').click();

  const { customerId, siteId } = projects[0];
  await expect
    .poll(() => owner.listRecords('project'))
    .toContainEqual(expect.objectContaining({ title: 'Loft lights', customerId, siteId }));
});
