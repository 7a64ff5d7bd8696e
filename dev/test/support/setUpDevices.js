import { startTestServer } from '@workmark/server/test/support/startTestServer.js';
import { afterAll, beforeAll, onTestFinished, vi } from 'vitest';
import { startFaultProxy } from '../../src/faults/startFaultProxy.js';
import { createMemberDevice, createOwnerDevice, createTestDevice } from '../../src/testing/createTestDevice.js';

const WAIT_TIMEOUT_MS = 20_000;

/** Starts one real server for the test file. Each device and proxy closes with the test that created it. */
export function setUpDevices(serverOverrides) {
  let server;
  beforeAll(async () => {
    server = await startTestServer(serverOverrides);
  });
  afterAll(() => server.close());

  return {
    getServer: () => server,
    startProxy: () => closeWithTest(startFaultProxy({ targetUrl: server.url })),
    createDevice: (options) => closeWithTest(createTestDevice(server, options)),
    createOwner: (options) => closeWithTest(createOwnerDevice(server, options)),
    createMember: (owner, options) => closeWithTest(createMemberDevice(server, owner, options)),
  };
}

export async function closeWithTest(resourcePromise) {
  const resource = await resourcePromise;
  onTestFinished(resource.close);
  return resource;
}

export function waitUntil(isSatisfied) {
  return vi.waitUntil(isSatisfied, { timeout: WAIT_TIMEOUT_MS, interval: 10 });
}
