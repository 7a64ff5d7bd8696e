// Jest runs the tests that import React Native. Vitest runs the rest.
import path from 'node:path';
import expoPreset from 'jest-expo/jest-preset.js';

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const ES_MODULE_PACKAGES = ['@shopify/flash-list', 'p-limit', 'p-timeout', 'reanimated-color-picker', 'yocto-queue'];

const [packagePattern, ...babelPluginPatterns] = expoPreset.transformIgnorePatterns;

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app/test/platform', '<rootDir>/dev/test/screens'],
    testMatch,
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
    ],
  };
}

export default {
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['<rootDir>/app/test/platform/*.test.js']),
    createProject('android', ['<rootDir>/app/test/platform/index.test.js']),
  ],
};
