// Jest runs the tests that import React Native. Vitest runs the rest.
import path from 'node:path';
import expoPreset from 'jest-expo/jest-preset.js';

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const SCREEN_ENVIRONMENT = '<rootDir>/dev/test/screens/support/environment.js';
const ES_MODULE_PACKAGES = ['@shopify/flash-list', 'p-limit', 'p-timeout', 'reanimated-color-picker', 'yocto-queue'];

const [packagePattern, ...babelPluginPatterns] = expoPreset.transformIgnorePatterns;

function createProject(platform, options) {
  return {
    ...options,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app/test/platform', '<rootDir>/dev/test/screens'],
    clearMocks: true,
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/app/test/platform/support/mockUiLibraries.js'],
    transform: {
      [SCRIPT_PATTERN]: [
        'babel-jest',
        {
          configFile: path.join(import.meta.dirname, 'app/babel.config.cjs'),
          caller: { name: 'metro', bundler: 'jest', platform },
        },
      ],
    },
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
      ...babelPluginPatterns,
      SCREEN_ENVIRONMENT,
    ],
  };
}

export default {
  testTimeout: 120_000,
  // Projects share no transform cache, so each one costs a full compilation of React Native.
  projects: [
    createProject('ios', { testMatch: ['**/*.test.js'], testEnvironment: SCREEN_ENVIRONMENT }),
    createProject('android', { testMatch: ['<rootDir>/app/test/platform/index.test.js'] }),
  ],
};
