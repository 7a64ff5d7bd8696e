import { PROJECT_TITLE } from '../support/createCompany.js';

/** @param {'pending'|'rejected'} loadState The state of every read of the project's photo records. */
async function openUnloadedProject(device, loadState) {
  await device.startSignedIn({ projects: [{}] });
  await device.page.evaluate((state) => {
    const { store } = window.preview.services.session.state.getState().workspaceServices;
    store.loadProjectPhotos = () =>
      state === 'pending' ? new Promise(() => {}) : Promise.reject(new Error('SQLITE_IOERR'));
  }, loadState);
  await device.openProject(PROJECT_TITLE);
}

/**
 * Returns the loading and load-error scenarios of a screen that reads a project's photo records.
 * `openScreen(page)` starts on Project Detail.
 */
export function createLoadScenarios(screenName, openScreen) {
  const createScenario = (name, loadState) => ({
    name,
    async run({ device, page }) {
      await openUnloadedProject(device, loadState);
      await openScreen?.(page);
    },
  });
  return [createScenario(`${screenName}-loading`, 'pending'), createScenario(`${screenName}-load-error`, 'rejected')];
}

/** Makes every file download hang, so that a photo or a PDF stays in its loading state. */
export function stallDownloads(page) {
  return page.evaluate(() => {
    window.preview.platform.transfers.download = () => new Promise(() => {});
  });
}
