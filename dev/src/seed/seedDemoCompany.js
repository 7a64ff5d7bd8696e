// Creates the demo company on simulated phones, through the app's real services. It adds only what is missing.
import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@workmark/domain';
import sharp from 'sharp';
import { createReport, saveLogo } from '../reports/reportActions.js';
import { getScenePath } from '../scenes/renderScenes.js';
import { createTestDevice } from '../testing/createTestDevice.js';
import { BRANDING, COMPANY_NAME, LOGO_SVG, PROJECTS } from './demoCompany.js';
import { TEST_LOGINS } from './testLogins.js';

const HOUR_MS = DAY_MS / 24;
// Fractions, so that capture times do not fall on the hour.
const FIRST_CAPTURE_HOUR_UTC = 9.125;
const CAPTURE_INTERVAL_HOURS = 1.8125;

const findRecord = (device, collectionName, predicate) =>
  [...device.getState()[collectionName].values()].find(predicate);

async function syncDevice(device) {
  if (!(await device.syncAll())) throw device.getServices().sync.state.getState().error;
}

/** Runs `action` as if offline at `hourUtc`, `ageDays` ago. A sync would correct the clock, so it comes afterwards. */
async function runBackdated(device, { ageDays, hourUtc }, action) {
  const { controls } = device;
  await syncDevice(device);
  controls.setAirplaneMode(true);
  controls.setClockSkew(hourUtc * HOUR_MS - (Date.now() % DAY_MS) - ageDays * DAY_MS);
  const result = await action();
  controls.setClockSkew(0);
  controls.setAirplaneMode(false);
  await syncDevice(device);
  return result;
}

async function createProject(device, { fields, customer, site }) {
  const customerId =
    findRecord(device, 'customers', ({ name }) => name === customer.name)?.id ??
    (await device.createCustomer(customer));
  const siteId =
    findRecord(device, 'sites', (record) => record.customerId === customerId && record.line1 === site.line1)?.id ??
    (await device.commit('site.create', randomUUID(), { ...site, customerId }));
  return device.createProject({ ...fields, customerId, siteId });
}

async function captureScene(device, projectId, { lat, lng }, { scene, ...annotation }) {
  const imagePath = await getScenePath(scene);
  const fix = { lat, lng, accuracyM: 6, timestampMs: device.getPlatform().clock.now(), isMocked: false };
  return device.capturePhoto(projectId, { imagePath, location: { status: 'ok', fix }, ...annotation });
}

async function seedProject({ owner, engineer }, project) {
  const { ageDays, site, photos, report, isArchived } = project;
  const projectId = await runBackdated(owner, { ageDays, hourUtc: 8 }, () => createProject(owner, project));

  let previousPhotoId = null;
  for (const [index, photo] of photos.entries()) {
    const beforePhotoId = photo.stage === 'after' ? previousPhotoId : null;
    const hourUtc = FIRST_CAPTURE_HOUR_UTC + index * CAPTURE_INTERVAL_HOURS;
    previousPhotoId = await runBackdated(engineer, { ageDays, hourUtc }, () =>
      captureScene(engineer, projectId, site, { ...photo, beforePhotoId }),
    );
  }

  if (isArchived) await runBackdated(owner, { ageDays, hourUtc: 17 }, () => archiveProject(owner, projectId));
  await syncDevice(owner);
  // A report is not backdated, because it prints the time at which the server received each photo.
  if (report) await createReport(owner, projectId, report);
  await syncDevice(owner);
}

function archiveProject(device, projectId) {
  const archivedAt = new Date(device.getPlatform().clock.now()).toISOString();
  return device.commit('project.update', projectId, { archivedAt });
}

/** Signing in accepts an invite only for a user who has no company yet. */
async function joinWorkspace(device, workspaceId) {
  const session = device.getSession();
  const membership = session.state.getState().memberships.find((candidate) => candidate.workspaceId === workspaceId);
  if (membership.status === 'invited') await session.acceptInvite(membership.id);
  await session.switchWorkspace(workspaceId);
}

async function seedMissingRecords(signInAs) {
  const owner = await signInAs('owner');
  if (!owner.getServices()) {
    await owner.createWorkspace(COMPANY_NAME);
    await owner.getServices().logos.saveBranding(BRANDING);
    await saveLogo(owner, await sharp(Buffer.from(LOGO_SVG)).png().toBuffer());
  }
  await syncDevice(owner);

  for (const { email, role } of TEST_LOGINS) {
    if (findRecord(owner, 'members', (member) => member.email === email && member.status === 'active')) continue;
    await owner.getServices().team.inviteMember({ email, role });
    await signInAs(role);
  }

  const missingProjects = PROJECTS.filter(
    ({ fields }) => !findRecord(owner, 'projects', ({ title }) => title === fields.title),
  );
  for (const project of missingProjects) await seedProject({ owner, engineer: await signInAs('engineer') }, project);
  return missingProjects.length;
}

/**
 * Resolves to the number of projects added.
 * @param {{ url: string, getSignInCode: (email: string) => string | Promise<string> }} server
 */
export async function seedDemoCompany(server) {
  const devicesByRole = new Map();

  async function signInAs(role) {
    if (devicesByRole.has(role)) return devicesByRole.get(role);
    const { email, name } = TEST_LOGINS.find((login) => login.role === role);
    const device = await createTestDevice(server, { model: 'Pixel 8' });
    devicesByRole.set(role, device);
    await device.signIn(email);
    await device.getSession().updateProfile({ name });
    if (role !== 'owner') await joinWorkspace(device, devicesByRole.get('owner').getServices().workspaceId);
    return device;
  }

  try {
    return await seedMissingRecords(signInAs);
  } finally {
    for (const device of devicesByRole.values()) await device.close();
  }
}
