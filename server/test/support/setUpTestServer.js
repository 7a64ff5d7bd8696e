import { afterAll, afterEach, beforeAll, vi } from 'vitest';
import { startTestServer } from './startTestServer.js';

/** Runs one test server for the enclosing file or suite. The returned object is filled in before the first test. */
export function setUpTestServer(overrides) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(overrides));
    // Waits for the start-up run, so that it cannot overlap a test.
    await server.app.services.maintenance.runTasks();
  });
  afterEach(() => vi.restoreAllMocks());
  afterAll(() => server.close());
  return server;
}
