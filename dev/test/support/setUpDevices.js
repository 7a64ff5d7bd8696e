import { startTestServer } from '@workmark/server/test/support/startTestServer.js';
import { afterAll, beforeAll, onTestFinished, vi } from 'vitest';
import { createMemberDevice, createOwnerDevice, createTestDevice } from '../../src/testing/createTestDevice.js';

const WAIT_TIMEOUT_MS = 20_000;

/** Starts one real server for the test file. The returned functions create devices that close with their test. */
export function setUpDevices(serverOverrides) {
  let server;
  beforeAll(async () => {
    server = await startTestServer(serverOverrides);
  });
  afterAll(() => server.close());

  return {
    getServer: () => server,
    createDevice: (options) => closeWithTest(createTestDevice(server, options)),
    createOwner: (options) => closeWithTest(createOwnerDevice(server, options)),
    createMember: (owner, options) => closeWithTest(createMemberDevice(server, owner, options)),
  };
}

export async function closeWithTest(devicePromise) {
  const device = await devicePromise;
  onTestFinished(device.close);
  return device;
}

export function waitUntil(isSatisfied) {
  return vi.waitUntil(isSatisfied, { timeout: WAIT_TIMEOUT_MS, interval: 10 });
}
