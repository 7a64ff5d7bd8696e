// Steps that start a sync, or leave a device with pending, failed or rejected work.
import { randomUUID } from 'node:crypto';
import { openSettingsRow } from './accountSteps.js';
import { getButton, getTextbox } from './controls.js';
import { PROJECT_TITLE } from './createCompany.js';

/** Starts the sync that the app's timer would start within 15 s. */
export function startSync(page) {
  return page.evaluate(() => {
    window.preview.services.session.state.getState().workspaceServices?.sync.syncNow();
  });
}

export async function listUploadedPhotos(apiClient) {
  const photos = await apiClient.listRecords('photo');
  return photos.filter(({ remoteFile }) => remoteFile !== null);
}

/** Starts and ends on Projects, and leaves the device in airplane mode. */
export async function takePhotosOffline(device, photoCount) {
  await device.setSwitches({ isAirplaneMode: true });
  await device.openProject(PROJECT_TITLE);
  await device.takePhotos(photoCount);
  const isDetailInOwnScreen = !(await device.page.getByRole('tab', { name: 'Settings' }).isVisible());
  if (isDetailInOwnScreen) await getButton(device.page, 'Back').click();
}

/** Stores the outcome directly, because ten real attempts take six hours of backoff. */
export function failFirstUpload(page) {
  return page.evaluate(() => {
    const { store } = window.preview.services.session.state.getState().workspaceServices;
    const [taskId] = store.state.getState().uploadTasks.keys();
    return store.updateUploadTasks([taskId], {
      uploadState: 'failed',
      uploadAttempts: 10,
      errorCode: 'storage_unavailable',
    });
  });
}

/** An engineer takes photos offline, is removed meanwhile, and reconnects. */
export async function removeEngineerWithPendingPhotos(device, photoCount) {
  const { owner, members } = await device.startSignedIn({ role: 'engineer', projects: [{}] });
  await takePhotosOffline(device, photoCount);
  await owner.request('DELETE', `/members/${members[0].id}`);
  await device.setSwitches({ isAirplaneMode: false });
}

/** An admin edits the footer offline, is made an engineer meanwhile, and reconnects. Ends on Uploads. */
export async function createRejectedFooterEdit(device, footer) {
  const { page } = device;
  const company = await device.startSignedIn({ role: 'admin' });
  await device.setSwitches({ isAirplaneMode: true });
  await openSettingsRow(page, 'Branding');
  await getTextbox(page, 'Footer text').fill(footer);
  await getButton(page, 'Save').click();
  await getButton(page, /^Uploads/).click();
  await company.owner.request('PATCH', `/members/${company.members[0].id}`, { role: 'engineer' });
  await device.setSwitches({ isAirplaneMode: false });
  return company;
}

/** Rejects new photos as a server would that has lost their project in a restore. Ends on Uploads. */
export async function createRejectedPhotos(device, photoCount) {
  await device.startSignedIn({ projects: [{ title: 'Kitchen rewire' }, { title: 'Loft lights' }] });
  await takePhotosOffline(device, photoCount);
  await device.page.evaluate(() => {
    const { store } = window.preview.services.session.state.getState().workspaceServices;
    const results = store.state.getState().outbox.map(({ id }) => ({ id, status: 'rejected', code: 'not_found' }));
    return store.storePushResults(results);
  });
  await device.setSwitches({ isAirplaneMode: false });
  await openSettingsRow(device.page, 'Uploads');
}

/** An engineer creates P-0001 offline, the owner takes that reference meanwhile, and the engineer reconnects. */
export async function createReferenceConflict(device) {
  const { owner, customers } = await device.startSignedIn({ role: 'engineer', customers: [{ name: 'J. Sample' }] });
  await device.setSwitches({ isAirplaneMode: true });
  await device.createProject({ title: 'Loft lights', customerName: 'Oakfield House' });
  await getButton(device.page, 'Back').click();
  const fields = { title: 'Kitchen rewire', reference: 'P-0001', customerId: customers[0].id };
  await owner.pushMutations([{ type: 'project.create', recordId: randomUUID(), fields }]);
  await device.setSwitches({ isAirplaneMode: false });
}
