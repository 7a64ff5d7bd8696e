import { afterEach, beforeEach, expect, it, vi } from 'vitest';

async function loadConfig(environment) {
  for (const [name, value] of Object.entries(environment)) vi.stubEnv(name, value);
  const { default: config } = await import('../../app.config.js');
  return config;
}

beforeEach(() => {
  vi.resetModules();
});

afterEach(() => {
  vi.unstubAllEnvs();
});

it.each([undefined, 'api.workmark.example', 'http://api.workmark.example'])(
  'refuses the API address %s in a release build',
  async (apiUrl) => {
    const loading = loadConfig({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: apiUrl });

    await expect(loading).rejects.toThrow('EXPO_PUBLIC_API_URL must be an https:// address');
  },
);

it.each([
  ['https://api.workmark.example', 'production'],
  ['http://192.168.1.20:3000', 'development'],
])('accepts the API address %s in a %s build', async (apiUrl, mode) => {
  const config = await loadConfig({ NODE_ENV: mode, EXPO_PUBLIC_API_URL: apiUrl });

  expect(config.name).toBe('Workmark');
});

it.each(['0', '1.0.2', 'latest'])('refuses the build number %s', async (buildNumber) => {
  await expect(loadConfig({ BUILD_NUMBER: buildNumber })).rejects.toThrow('BUILD_NUMBER must be a positive integer');
});
