// The four screens in docs/screenshots.png.
import { openSettingsRow } from '../../support/accountSteps.js';
import { getButton, getTextbox, waitForText } from '../../support/controls.js';
import { PROJECT_TITLE } from '../../support/createCompany.js';
import { createLogoFile } from '../../support/imageFiles.js';
import { generateReport, openBuilder } from '../../support/reportSteps.js';
import { BRANDING, buildPhotos, KITCHEN_PROJECT, LETTINGS_PROJECTS, OTHER_PROJECTS } from '../projectSeeds.js';

const SUMMARY =
  'We replaced the fuse box with a metal consumer unit and rewired the kitchen ring. One socket had overheated at a loose terminal and has been replaced. Every circuit passed its tests.';

const MAIN_PROJECT = {
  ...KITCHEN_PROJECT,
  customer: { name: 'Claire Bennett' },
  photos: await buildPhotos({
    before: ['consumer-unit-before', 'boiler-before', 'cracked-wall-before'],
    defect: ['kitchen-socket-before', 'sink-trap-before'],
    after: ['kitchen-socket-after', 'boiler-after', 'consumer-unit-after'],
  }),
};

const EARLIER_PROJECTS = [
  {
    ...LETTINGS_PROJECTS[0],
    title: 'Hallway replastering',
    photos: await buildPhotos({ before: ['cracked-wall-before'], completed: ['cracked-wall-after'] }),
  },
  {
    ...OTHER_PROJECTS[1],
    title: 'Roof survey for solar',
    photos: await buildPhotos({ defect: ['roof-tiles-before'], completed: ['roof-tiles-after'] }),
  },
  {
    ...OTHER_PROJECTS[2],
    title: 'Boiler and controls',
    photos: await buildPhotos({
      before: ['boiler-before'],
      during: ['boiler-before', 'boiler-after'],
      after: ['boiler-after'],
    }),
  },
  {
    ...LETTINGS_PROJECTS[1],
    photos: await buildPhotos({ before: ['sink-trap-before', 'cracked-wall-before'], defect: ['sink-trap-before'] }),
  },
];

async function startWithProjects(device, projects) {
  await device.startSignedIn({ branding: BRANDING, projects });
}

export const scenarios = [
  { name: 'readme-1-projects', run: ({ device }) => startWithProjects(device, [...EARLIER_PROJECTS, MAIN_PROJECT]) },
  {
    name: 'readme-2-project',
    async run({ device }) {
      await startWithProjects(device, [MAIN_PROJECT]);
      await device.openProject(PROJECT_TITLE);
    },
  },
  {
    name: 'readme-3-camera',
    async run({ device, page }) {
      await device.startSignedIn({ projects: [{ reference: MAIN_PROJECT.reference }] });
      await device.openProject(PROJECT_TITLE);
      await getButton(page, 'Capture').click();
      await getButton(page, 'Take photo').click();
      await waitForText(page, '1 saved');
      await page.getByRole('radio', { name: 'After' }).click();
    },
  },
  {
    name: 'readme-4-report',
    async run({ device, page }) {
      await startWithProjects(device, [MAIN_PROJECT]);
      await openSettingsRow(page, 'Branding');
      await device.pickImages(getButton(page, 'Add logo'), [await createLogoFile()]);
      await getButton(page, 'Change logo').click({ trial: true });
      await getButton(page, 'Save').click();
      await page.getByRole('tab', { name: 'Projects' }).click();
      await openBuilder(device);
      await getTextbox(page, 'Summary').fill(SUMMARY);
      await generateReport(page);
    },
  },
];
