import { randomUUID } from 'node:crypto';
import { chooseMenuAction, fillFields, getButton, getTextbox } from '../../support/controls.js';
import { expect } from '../../support/fixtures.js';
import { openProjectForm, searchList } from '../../support/projectSteps.js';
import { createReferenceConflict, startSync, takePhotosOffline } from '../../support/syncSteps.js';
import { addReport, ALL_PROJECTS, LETTINGS_PROJECTS, LONG_TEXT_PROJECT, OTHER_PROJECTS } from '../projectSeeds.js';
import { ALL_VARIANTS } from '../variants.js';

export const scenarios = [
  {
    name: 'projects-list',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      const { owner, projects } = await device.startSignedIn({ projects: ALL_PROJECTS });
      await addReport(owner, projects[0]);
      await startSync(page);
      await expect(getButton(page, 'Reported 1')).toBeVisible();
    },
  },
  {
    name: 'projects-empty',
    variants: ['phone', 'tablet', 'narrow'],
    async run({ device, page }) {
      await device.startSignedIn();
      await expect(page.getByText('No projects yet')).toBeVisible();
    },
  },
  {
    name: 'projects-empty-filter',
    async run({ device, page }) {
      await device.startSignedIn({ projects: [{}] });
      await getButton(page, 'Reported 0').click();
      await expect(page.getByText('No reports yet')).toBeVisible();
    },
  },
  {
    name: 'projects-no-results',
    async run({ device, page }) {
      await device.startSignedIn({ projects: [{}] });
      await searchList(page, 'boiler');
      await expect(page.getByText('No projects found')).toBeVisible();
    },
  },
  {
    name: 'projects-match-under-other-filter',
    async run({ device, page }) {
      await device.startSignedIn({ projects: [OTHER_PROJECTS[0], { photos: [{ stage: 'before' }] }] });
      await searchList(page, 'hg12ab');
      await expect(getButton(page, '1 match under Archived')).toBeVisible();
    },
  },
  {
    name: 'projects-offline',
    variants: ['phone', 'narrow', 'largeText'],
    async run({ device, page }) {
      await device.startSignedIn({ projects: [LONG_TEXT_PROJECT, {}] });
      await takePhotosOffline(device, 3);
      await expect(page.getByText('3 to upload')).toBeVisible();
    },
  },
  {
    name: 'projects-first-sync',
    async run({ backend, device, page }) {
      const { owner } = await backend.createCompany();
      const buildCustomerMutation = () => ({
        type: 'customer.create',
        recordId: randomUUID(),
        fields: { name: 'Customer' },
      });
      await owner.pushMutations(Array.from({ length: 320 }, buildCustomerMutation));
      // The request for the second page is never answered.
      await page.route(/\/sync\?since=./, () => {});
      await device.open();
      await device.signIn(owner.email);
      await expect(page.getByText(/^200 of \d+ items$/)).toBeVisible();
    },
  },
  {
    name: 'projects-first-sync-failed',
    async run({ device, page }) {
      await page.route(/\/api\/sync/, (route) => route.abort());
      await device.startSignedIn();
      await expect(getButton(page, 'Try again')).toBeVisible();
    },
  },
  {
    name: 'projects-reference-changed',
    async run({ device, page }) {
      await createReferenceConflict(device);
      await expect(page.getByText('P-0001 is now P-0002')).toBeVisible();
    },
  },
  {
    name: 'project-form-new',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await device.startSignedIn({ projects: OTHER_PROJECTS.slice(0, 2) });
      await openProjectForm(page);
      await expect(getButton(page, 'Choose Oakfield House')).toBeVisible();
    },
  },
  {
    name: 'project-form-known-sites',
    async run({ device, page }) {
      await device.startSignedIn({ projects: LETTINGS_PROJECTS });
      await openProjectForm(page);
      await getTextbox(page, 'Job title').fill('Extractor fan');
      await getButton(page, 'Choose Northgate Lettings').click();
      await page.getByRole('radio', { name: '8 Canal Wharf' }).click();
      await expect(getTextbox(page, 'Town')).toBeHidden();
    },
  },
  {
    name: 'project-form-errors',
    async run({ device, page }) {
      await device.startSignedIn();
      await openProjectForm(page);
      await fillFields(page, { Customer: 'J. Sample', 'Site address': '14 Mill Lane' });
      await getButton(page, 'Create project').click();
      await expect(page.getByRole('alert')).toHaveCount(2);
    },
  },
  {
    name: 'project-form-discard',
    variants: ['phone', 'tablet'],
    async run({ device, page }) {
      await device.startSignedIn();
      await openProjectForm(page);
      await getTextbox(page, 'Job title').fill('Extractor fan');
      await getButton(page, 'Back').click();
      await expect(page.getByText('Discard your changes?')).toBeVisible();
    },
  },
  {
    name: 'project-form-deleted',
    async run({ device, page }) {
      const { owner, projects } = await device.startSignedIn({ projects: [{}] });
      await device.openProject('Kitchen rewire');
      await chooseMenuAction(page, 'Project actions', 'Edit');
      await expect(getButton(page, 'Save')).toBeVisible();
      await owner.pushMutations([{ type: 'project.delete', recordId: projects[0].id }]);
      await startSync(page);
      await expect(getButton(page, 'Save')).toBeDisabled();
    },
  },
];
