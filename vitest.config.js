import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { loadEnvFile } from './dev/src/runner/loadEnvFile.js';

// A worker holds up to ten database connections, and PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 8;

loadEnvFile();

export default defineConfig({
  test: {
    include: ['{app,domain,server,dev}/test/**/*.test.js'],
    // These directories import React Native, so jest-expo runs them.
    exclude: ['app/test/platform/**', 'dev/test/screens/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000 } },
    maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  },
});
