// A branded company on an in-memory server, for `report:sample` and the report benchmarks.
import { startTestServer } from '@workmark/server/test/support/startTestServer.js';
import sharp from 'sharp';
import { createMemoryDatabase } from '../memory/createMemoryDatabase.js';
import { createOwnerDevice } from '../testing/createTestDevice.js';
import { saveLogo } from './reportActions.js';

const BRANDING = {
  accentColour: '#14508C',
  address: 'Unit 4, Canal Road, Leeds LS12 2AA',
  phone: '0113 496 0123',
  email: 'office@acme.example',
  website: 'acme.example',
  regNumber: '01234567',
  footer: 'Acme Electrical Ltd · Registered in England 01234567 · All work guaranteed for 12 months',
};
const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 64 64">
  <rect width="64" height="64" rx="13" fill="${BRANDING.accentColour}"/>
  <path d="M36 14 20 36h10l-2 14 16-22H34z" fill="#fff"/>
</svg>`;
const SITE = { line1: '14 Mill Lane', town: 'Harrogate', postcode: 'HG1 2AB' };
const JOB_DETAILS = 'Replace kitchen ring and lighting circuits. Fit six double sockets and a cooker isolator.';
const CAPTIONS_BY_STAGE = {
  before: 'As found on arrival.',
  defect: 'Existing damage, shown to the customer before work began.',
  during: 'Work in progress, with the supply isolated.',
  after: 'Made good and tested.',
  completed: 'Finished and handed over.',
};
const CAPTURE_INTERVAL_MS = 60_000;

/** Resolves to `{ device, close }`. The device is signed in as the owner. */
export async function startSampleCompany() {
  const server = await startTestServer({ database: createMemoryDatabase() });
  const device = await createOwnerDevice(server, { model: 'Pixel 8' });
  await device.getSession().updateProfile({ name: 'Sam Taylor' });
  await device.getServices().logos.saveBranding(BRANDING);
  await saveLogo(device, await sharp(Buffer.from(LOGO_SVG)).png().toBuffer());
  await device.syncAll();

  async function close() {
    await device.close();
    await server.close();
  }

  return { device, close };
}

/** Captures `imagePaths`, spread evenly over the stages, into a new project. Resolves to the project's id. */
export async function createSampleProject(device, { imagePaths, caption }) {
  const customerId = await device.createCustomer();
  const siteId = await device.commit('site.create', device.getPlatform().crypto.createUuid(), { ...SITE, customerId });
  const projectId = await device.createProject({ customerId, siteId, jobDetails: JOB_DETAILS });

  const stages = Object.keys(CAPTIONS_BY_STAGE);
  const startMs = Date.now() - imagePaths.length * CAPTURE_INTERVAL_MS;
  for (const [index, imagePath] of imagePaths.entries()) {
    const stage = stages[Math.floor((index * stages.length) / imagePaths.length)];
    const capturedAtMs = startMs + index * CAPTURE_INTERVAL_MS;
    await device.capturePhoto(projectId, {
      imagePath,
      capturedAtMs,
      stage,
      caption: caption ?? CAPTIONS_BY_STAGE[stage],
    });
  }
  return projectId;
}
