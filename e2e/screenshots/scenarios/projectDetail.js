import { chooseMenuAction, getButton, getTextbox, pressSheetButton } from '../../support/controls.js';
import { expect } from '../../support/fixtures.js';
import { createPhotoFile, INVALID_IMAGE_FILE } from '../../support/imageFiles.js';
import { importFiles, selectPhotos } from '../../support/projectSteps.js';
import { startSync } from '../../support/syncSteps.js';
import { createLoadScenarios } from '../loadStates.js';
import { addReport, KITCHEN_PROJECT, LETTINGS_PROJECTS, LONG_TEXT_PROJECT } from '../projectSeeds.js';
import { ALL_VARIANTS } from '../variants.js';

async function openProject(device, { project = KITCHEN_PROJECT, otherProjects = [], role } = {}) {
  const { owner, projects } = await device.startSignedIn({ role, projects: [...otherProjects, project] });
  await device.openProject(projects.at(-1).title);
  return { owner, project: projects.at(-1) };
}

async function openSelectionSheet(device, actionName, options) {
  await openProject(device, options);
  await selectPhotos(device.page, ['Before photo 2', 'Defect photo 1']);
  await getButton(device.page, actionName).click();
  await expect(device.page.getByRole('dialog')).toBeVisible();
}

export const scenarios = [
  {
    name: 'project-detail-photos',
    variants: ALL_VARIANTS,
    run: ({ device }) => openProject(device),
  },
  {
    name: 'project-detail-empty',
    run: ({ device }) => openProject(device, { project: {} }),
  },
  ...createLoadScenarios('project-detail'),
  {
    name: 'project-detail-long-text',
    variants: ['phone', 'narrow'],
    run: ({ device }) => openProject(device, { project: LONG_TEXT_PROJECT }),
  },
  {
    name: 'project-detail-offline',
    async run({ device }) {
      await openProject(device, { project: { photos: [{ stage: 'defect', isUploaded: false }] } });
      await device.setSwitches({ isAirplaneMode: true });
      await device.takePhotos(2, { stage: 'Before' });
    },
  },
  {
    name: 'project-detail-reports',
    async run({ device, page }) {
      const { owner, project } = await openProject(device, { project: LETTINGS_PROJECTS[0] });
      await addReport(owner, project);
      await startSync(page);
      await getButton(page, 'Reports 1').click();
    },
  },
  {
    name: 'project-detail-no-reports',
    async run({ device, page }) {
      await openProject(device, { project: {} });
      await getButton(page, /^Reports/).click();
      await expect(page.getByText('No reports yet')).toBeVisible();
    },
  },
  {
    name: 'project-detail-details',
    async run({ device, page }) {
      await openProject(device, { project: { ...KITCHEN_PROJECT, photos: [] } });
      await getButton(page, 'Details').click();
      await expect(page.getByText(KITCHEN_PROJECT.notes)).toBeVisible();
    },
  },
  {
    name: 'project-detail-menu',
    variants: ['phone', 'tablet'],
    async run({ device, page }) {
      await openProject(device, { project: {} });
      await getButton(page, 'Project actions').click();
      await expect(getButton(page, 'Delete project')).toBeVisible();
    },
  },
  {
    name: 'project-detail-delete-confirmation',
    async run({ device, page }) {
      await openProject(device, { project: {} });
      await chooseMenuAction(page, 'Project actions', 'Delete project');
      await expect(page.getByText('Delete this project?')).toBeVisible();
    },
  },
  {
    name: 'project-detail-deleted',
    async run({ device, page }) {
      const { owner, project } = await openProject(device, { project: {} });
      await owner.pushMutations([{ type: 'project.delete', recordId: project.id }]);
      await startSync(page);
      await expect(page.getByText('This project has been deleted')).toBeVisible();
    },
  },
  {
    name: 'project-detail-import-progress',
    async run({ device, page }) {
      await openProject(device, { project: {} });
      // Only the first two files are hashed, so the import stays on the third.
      await page.route(/hashFile/, () => {});
      await page.route(/hashFile/, (route) => route.continue(), { times: 2 });
      await importFiles(device, Array(5).fill(await createPhotoFile()));
      await expect(page.getByText('2 of 5')).toBeVisible();
    },
  },
  {
    name: 'project-detail-import-failures',
    async run({ device, page }) {
      await openProject(device, { project: {} });
      await importFiles(device, [await createPhotoFile(), { ...INVALID_IMAGE_FILE, name: 'IMG_2041.png' }]);
      await expect(page.getByText('IMG_2041.png')).toBeVisible();
    },
  },
  {
    name: 'selection-photos',
    variants: ALL_VARIANTS,
    async run({ device, page }) {
      await openProject(device);
      await selectPhotos(page, ['Before photo 1', 'Before photo 3']);
    },
  },
  { name: 'selection-stage', run: ({ device }) => openSelectionSheet(device, 'Stage') },
  { name: 'selection-report', run: ({ device }) => openSelectionSheet(device, 'Report') },
  { name: 'selection-delete', run: ({ device }) => openSelectionSheet(device, 'Delete') },
  { name: 'selection-forbidden', run: ({ device }) => openSelectionSheet(device, 'Move', { role: 'engineer' }) },
  {
    name: 'selection-move',
    variants: ['phone', 'tablet', 'narrow'],
    run: ({ device }) => openSelectionSheet(device, 'Move', { otherProjects: LETTINGS_PROJECTS }),
  },
  {
    name: 'selection-caption',
    async run({ device, page }) {
      await openSelectionSheet(device, 'Caption');
      await getTextbox(page, 'New caption').fill('Found during first fix');
    },
  },
  {
    name: 'selection-undo',
    async run({ device, page }) {
      await openSelectionSheet(device, 'Stage');
      await pressSheetButton(page, 'After');
      await expect(getButton(page, 'Undo')).toBeVisible();
    },
  },
];
