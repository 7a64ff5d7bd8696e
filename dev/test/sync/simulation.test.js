// Three devices run random edits and faults on the app's real services, against the real server and PostgreSQL.
// SIMULATION_SEED_COUNT and SIMULATION_FIRST_SEED select the seeds. A seed fixes the steps but not the timing of
// concurrent I/O, so a failing seed may need several runs to fail again, and failures are not shrunk.
import { MUTATION_TYPES } from '@workmark/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createManualClock } from '../../src/device/clocks.js';
import { setUpDevices } from '../support/setUpDevices.js';
import { clearFaults } from './simulation/environmentActions.js';
import {
  expectDeviceToMatchServer,
  expectFilesOnServer,
  expectNoLostMutation,
  expectNoRevertedEdit,
  expectOnlyConflictsPending,
} from './simulation/invariants.js';
import { runStep, stepsArbitrary } from './simulation/steps.js';
import { USER_ACTIONS } from './simulation/userActions.js';
import { pullServerRecords } from './support/serverState.js';

const SEED_COUNT = Number(process.env.SIMULATION_SEED_COUNT ?? 12);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const SEEDS = Array.from({ length: SEED_COUNT }, (_, index) => FIRST_SEED + index);

const clock = createManualClock();
const { getServer, startProxy, createOwner, createMember } = setUpDevices({ clock });

async function createClient(createDevice) {
  const proxy = await startProxy();
  return { proxy, device: await createDevice({ clock, apiUrl: proxy.url }) };
}

async function createSimulation() {
  const ownerClient = await createClient(createOwner);
  const owner = ownerClient.device;
  await owner.capturePhoto(await owner.createProject());
  await owner.createProject();
  await owner.syncAll();

  const clients = [ownerClient];
  for (const role of ['admin', 'engineer']) {
    clients.push(await createClient((options) => createMember(owner, { ...options, role })));
  }
  return { clients, clock, history: { mutationIds: new Set(), savedHashes: [], replacedValues: [] } };
}

/** Reconnects every device and lets one poll interval pass. The app must converge without any action by its user. */
async function convergeDevices(clients) {
  const waitUntilIdle = () => Promise.all(clients.map(({ device }) => device.controls.waitUntilIdle()));
  for (const { device } of clients) device.controls.setAirplaneMode(true);
  await waitUntilIdle();
  for (const client of clients) clearFaults(client);
  await clock.advance(20_000, waitUntilIdle);
}

async function runSimulation(steps) {
  const simulation = await createSimulation();
  const { clients, history } = simulation;
  const devices = clients.map(({ device }) => device);

  for (const step of steps) await runStep(simulation, step);
  await convergeDevices(clients);

  const serverRecords = await pullServerRecords(devices[0]);
  for (const device of devices) {
    expectOnlyConflictsPending(device);
    await expectDeviceToMatchServer(device, serverRecords);
  }
  await expectFilesOnServer(devices[0], serverRecords, history);
  await expectNoLostMutation(getServer(), devices, history);
  expectNoRevertedEdit(serverRecords, history);

  // An offline launch shows what is in storage, as opposed to memory.
  for (const device of devices) {
    device.controls.setAirplaneMode(true);
    await device.restart();
    await expectDeviceToMatchServer(device, serverRecords);
  }
}

it('has an action for every mutation type', () => {
  expect(Object.keys(USER_ACTIONS)).toEqual(expect.arrayContaining(MUTATION_TYPES));
});

it.each(SEEDS)('converges and loses nothing with seed %i', async (seed) => {
  const [steps] = fc.sample(stepsArbitrary, { seed, numRuns: 1, unbiased: true });

  await runSimulation(steps);
});
