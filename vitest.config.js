import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{app,domain,server,dev}/test/**/*.test.js'],
    // These directories import React Native, so jest-expo runs them.
    exclude: ['app/test/platform/**', 'dev/test/screens/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
