import { once } from 'node:events';
import net from 'node:net';
import { afterEach, expect, it, onTestFinished, vi } from 'vitest';
import { checkPrerequisites } from '../../src/runner/checkPrerequisites.js';

/** Returns the URL of a server that drops every connection. */
async function createUnusableDatabaseUrl() {
  const server = net.createServer((socket) => socket.destroy());
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return `postgres://sam:secret-password@127.0.0.1:${server.address().port}/workmark`;
}

afterEach(() => vi.unstubAllEnvs());

it('needs no database for the in-memory server', async () => {
  await expect(checkPrerequisites({ databaseUrl: null })).resolves.toBeUndefined();
});

it('names both variables in one error when PostgreSQL and Chromium are missing', async () => {
  const databaseUrl = await createUnusableDatabaseUrl();
  vi.stubEnv('CHROMIUM_PATH', '');
  vi.stubEnv('PATH', import.meta.dirname);

  await expect(checkPrerequisites({ databaseUrl })).rejects.toThrow(/set DATABASE_URL.*\n.*set CHROMIUM_PATH/);
});

it('leaves the database password out of the error', async () => {
  const databaseUrl = await createUnusableDatabaseUrl();

  await expect(checkPrerequisites({ databaseUrl })).rejects.toMatchObject({
    message: expect.not.stringContaining('secret-password'),
  });
});

it('rejects a DATABASE_URL that is not a PostgreSQL URL', async () => {
  await expect(checkPrerequisites({ databaseUrl: 'workmark_dev' })).rejects.toThrow('is not a PostgreSQL URL');
});

it('rejects a camera directory without JPEG files', async () => {
  const options = { databaseUrl: null, cameraDirectory: import.meta.dirname };

  await expect(checkPrerequisites(options)).rejects.toThrow('DEV_CAMERA_DIRECTORY must be a directory of JPEG files');
});
