// Screens whose record a colleague deletes while they are open.
import { chooseMenuAction, getButton, waitForText } from '../../support/controls.js';
import { openCustomer } from '../../support/projectSteps.js';
import { openBuilder } from '../../support/reportSteps.js';
import { openExport } from '../../support/sharingSteps.js';
import { startSync } from '../../support/syncSteps.js';

function createScenario(name, openScreen) {
  return {
    name,
    async run({ device, page }) {
      const { owner, projects } = await device.startSignedIn({ projects: [{ photos: [{ stage: 'before' }] }] });
      const [{ id, photos, site, customer }] = projects;
      await openScreen(device);
      await owner.pushMutations([
        { type: 'photo.delete', recordId: photos[0].id },
        { type: 'project.delete', recordId: id },
        { type: 'site.delete', recordId: site.id },
        { type: 'customer.delete', recordId: customer.id },
      ]);
      await startSync(page);
      await waitForText(page, /has been (deleted|removed)/);
    },
  };
}

export const scenarios = [
  createScenario('report-builder-deleted', openBuilder),
  createScenario('export-deleted', openExport),
  createScenario('customer-form-deleted', async ({ page }) => {
    await openCustomer(page, 'J. Sample');
    await chooseMenuAction(page, 'Customer actions', 'Edit');
    await getButton(page, 'Save').waitFor();
  }),
  createScenario('site-form-deleted', async ({ page }) => {
    await openCustomer(page, 'J. Sample');
    await getButton(page, /^14 Mill Lane/).click();
  }),
];
