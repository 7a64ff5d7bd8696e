import { ROLES } from '@workmark/domain';
import { beforeAll, expect, it } from 'vitest';
import { readReportBytes } from '../../src/reports/reportActions.js';
import { COMPANY_NAME } from '../../src/seed/demoCompany.js';
import { seedDemoCompany } from '../../src/seed/seedDemoCompany.js';
import { TEST_LOGINS } from '../../src/seed/testLogins.js';
import { readPdf } from '../../src/testing/readPdf.js';
import { setUpDevices } from '../support/setUpDevices.js';

// The first run also renders the scenes.
const SEED_TIMEOUT_MS = 180_000;

const { getServer, createDevice } = setUpDevices();

beforeAll(() => seedDemoCompany(getServer()), SEED_TIMEOUT_MS);

async function signInAs(role) {
  const device = await createDevice();
  await device.signIn(TEST_LOGINS.find((login) => login.role === role).email);
  return device;
}

it.each(ROLES)('has a test login with the role %s', async (role) => {
  const device = await signInAs(role);

  expect(device.getState()).toMatchObject({ actor: { role }, workspace: { name: COMPANY_NAME } });
});

it('has a report that another member can download', async () => {
  const device = await signInAs('office');
  const [reportId] = device.getState().reports.keys();

  const { text } = await readPdf(await readReportBytes(device, reportId));

  expect(text).toContain('Kettle socket burnt and cracked');
});

it('adds no project on a second run', async () => {
  expect(await seedDemoCompany(getServer())).toBe(0);
});
