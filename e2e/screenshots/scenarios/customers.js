import { chooseMenuAction, fillFields, getButton } from '../../support/controls.js';
import { expect } from '../../support/fixtures.js';
import { openCustomer, openCustomers, searchList } from '../../support/projectSteps.js';
import { startSync } from '../../support/syncSteps.js';
import { addReport, ALL_PROJECTS, LETTINGS_CUSTOMER, LETTINGS_PROJECTS, LONG_TEXT_PROJECT } from '../projectSeeds.js';
import { ALL_VARIANTS } from '../variants.js';

const OTHER_CUSTOMERS = [
  { name: 'Oakfield House', contactName: 'Mrs Aldridge' },
  { name: 'Park View Dental', phone: '01632 960 204' },
  { name: 'Zoë O’Brien' },
];

export const scenarios = [
  {
    name: 'customers-list',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      const projects = [...ALL_PROJECTS, LONG_TEXT_PROJECT];
      await device.startSignedIn({ projects, customers: [{ name: 'Zoë O’Brien' }] });
      await openCustomers(page);
    },
  },
  {
    name: 'customers-empty',
    variants: ['phone', 'tablet'],
    async run({ device, page }) {
      await device.startSignedIn();
      await openCustomers(page);
    },
  },
  {
    name: 'customers-no-results',
    async run({ device, page }) {
      await device.startSignedIn({ customers: [LETTINGS_CUSTOMER] });
      await openCustomers(page);
      await searchList(page, 'patel');
      await expect(page.getByText('No customers found')).toBeVisible();
    },
  },
  {
    name: 'customer-detail-history',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      const { owner, projects } = await device.startSignedIn({
        projects: LETTINGS_PROJECTS,
        customers: OTHER_CUSTOMERS,
      });
      await addReport(owner, projects[1]);
      await startSync(page);
      await expect(getButton(page, 'Reported 1')).toBeVisible();
      await openCustomer(page, LETTINGS_CUSTOMER.name);
    },
  },
  {
    name: 'customer-detail-empty',
    async run({ device, page }) {
      await device.startSignedIn({ customers: [{ name: 'J. Sample' }] });
      await openCustomer(page, 'J. Sample');
    },
  },
  {
    name: 'customer-detail-long-text',
    variants: ['narrow'],
    async run({ device, page }) {
      await device.startSignedIn({ projects: [LONG_TEXT_PROJECT] });
      await openCustomer(page, LONG_TEXT_PROJECT.customer.name);
    },
  },
  {
    name: 'customer-detail-deletion-blocked',
    async run({ device, page }) {
      await device.startSignedIn({ projects: [{}] });
      await openCustomer(page, 'J. Sample');
      await chooseMenuAction(page, 'Customer actions', 'Delete customer');
      await expect(page.getByText('This customer can’t be deleted')).toBeVisible();
    },
  },
  {
    name: 'customer-detail-deleted',
    async run({ device, page }) {
      const { owner, customers } = await device.startSignedIn({ customers: [{ name: 'J. Sample' }] });
      await openCustomer(page, 'J. Sample');
      await owner.pushMutations([{ type: 'customer.delete', recordId: customers[0].id }]);
      await startSync(page);
      await expect(page.getByText('This customer has been deleted')).toBeVisible();
    },
  },
  {
    name: 'customer-form-edit',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await device.startSignedIn({ customers: [LETTINGS_CUSTOMER] });
      await openCustomer(page, LETTINGS_CUSTOMER.name);
      await chooseMenuAction(page, 'Customer actions', 'Edit');
      await expect(getButton(page, 'Save')).toBeVisible();
    },
  },
  {
    name: 'customer-form-errors',
    async run({ device, page }) {
      await device.startSignedIn();
      await openCustomers(page);
      await getButton(page, 'New customer').first().click();
      await fillFields(page, { Phone: '0113', 'E-mail': 'repairs@northgate' });
      await getButton(page, 'Add customer').click();
      await expect(page.getByRole('alert')).toHaveCount(3);
    },
  },
  {
    name: 'site-form-edit',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await device.startSignedIn({ projects: [{}] });
      await openCustomer(page, 'J. Sample');
      await getButton(page, /^14 Mill Lane/).click();
      await expect(getButton(page, 'Remove site')).toBeVisible();
    },
  },
  {
    name: 'site-form-errors',
    async run({ device, page }) {
      await device.startSignedIn({ customers: [{ name: 'J. Sample' }] });
      await openCustomer(page, 'J. Sample');
      await getButton(page, 'Add site').click();
      await getButton(page, 'Save').click();
      await expect(page.getByRole('alert').first()).toBeVisible();
    },
  },
];
