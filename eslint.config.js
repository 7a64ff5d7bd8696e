import { readdirSync } from 'node:fs';
import { builtinModules } from 'node:module';
import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const PHONE_FILES = ['app/index.js', 'app/App.js', 'app/src/**'];
const PLAIN_JAVASCRIPT_APP_FILES = ['app/src/{services,reports,i18n,constants,utils}/**'];
const JEST_FILES = ['app/test/platform/**', 'dev/test/screens/**'];

// The web APIs that Hermes with Expo's runtime, Node and browsers all have.
const PORTABLE_GLOBALS = Object.fromEntries(
  [
    'AbortController',
    'AbortSignal',
    'TextDecoder',
    'TextEncoder',
    'URL',
    'URLSearchParams',
    'clearInterval',
    'clearTimeout',
    'performance',
    'queueMicrotask',
    'setInterval',
    'setTimeout',
    'structuredClone',
  ].map((name) => [name, 'readonly']),
);

const NODE_IMPORTS = {
  regex: `^(node:.*|${builtinModules.join('|')})$`,
  message: 'This code runs on Hermes, which has no Node modules.',
};
const DOM_IMPORTS = {
  regex: '^(react-dom|react-native-web)(/|$)',
  message: 'Browser code belongs in dev/preview.',
};
const DEVICE_IMPORTS = {
  regex:
    '^(expo-(?!(image|font|status-bar|system-ui)$)|expo(/|$)|react-native-(pdf|pager-view|blob-util)|@react-native-async-storage/)',
  message: 'Only app/src/platform imports device libraries. Use the platform that App receives.',
};
const REACT_IMPORTS = {
  regex: '^(react$|react-native|@react-navigation/|@expo|expo|nativewind)',
  message: 'This directory must run in plain Node.',
};

const SCREEN_AREA_ZONES = readdirSync(new URL('app/src/screens', import.meta.url)).map((area) => ({
  target: `app/src/screens/${area}`,
  from: 'app/src/screens',
  except: [`./${area}`],
  message: 'A part that two areas use belongs in components/, hooks/ or services/.',
}));

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default [
  { ignores: ['**/{dist,.expo,.cache,.data,test-results}/', 'app/{ios,android}/'] },
  js.configs.recommended,
  {
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { import: importPlugin },
    // Parsing dependencies would dominate the run time, and React Native's Flow sources do not parse.
    settings: { 'import/ignore': ['node_modules/(?!@workmark/)'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
      'import/default': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      // The plugin's resolver does not read package "exports", so only relative paths are checked.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: 'domain', from: ['app', 'server', 'dev', 'e2e', 'bench'] },
            { target: 'app', from: ['server', 'dev', 'e2e', 'bench'] },
            { target: 'server', from: ['app', 'dev', 'e2e', 'bench'] },
            { target: ['app', 'domain', 'server'], from: 'node_modules/@workmark', except: ['./domain'] },
            ...SCREEN_AREA_ZONES,
            { target: 'app/src/!(screens|navigation)/**', from: 'app/src/screens' },
            {
              target: ['app/App.js', 'app/src/!(platform)/**'],
              from: 'app/src/platform',
              message: 'Only app/index.js imports the native adapters. Use the platform that App receives.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['app/**', 'dev/preview/**', 'dev/test/screens/**'],
    ignores: PLAIN_JAVASCRIPT_APP_FILES,
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { ignores: [...PHONE_FILES, 'domain/src/**'], languageOptions: { globals: globals.nodeBuiltin } },
  { files: ['**/*.cjs'], languageOptions: { globals: globals.node } },
  { files: ['dev/preview/**', 'e2e/**', 'bench/**'], languageOptions: { globals: globals.browser } },
  { files: JEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: [...PHONE_FILES, 'domain/src/**'],
    languageOptions: { globals: PORTABLE_GLOBALS },
    rules: {
      ...restrictImports(NODE_IMPORTS, DOM_IMPORTS, DEVICE_IMPORTS),
      'no-console': 'error',
      'no-restricted-globals': ['error', { name: 'Intl', message: 'Hermes implements only part of it. Use date-fns.' }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Sort a copy.' },
        { property: 'throwIfAborted', message: 'React Native lacks it. Read signal.aborted.' },
        { object: 'Object', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'Map', property: 'groupBy', message: 'Hermes lacks it.' },
        { object: 'globalThis', message: 'Device capabilities come from the platform that App receives.' },
        { object: 'StyleSheet', property: 'absoluteFillObject', message: 'It is undefined. Use absoluteFill.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'The app has no web branch. dev/preview passes browser stand-ins through the platform.',
        },
        {
          selector: 'JSXElement[openingElement.name.name=/View$|^Pressable$/] > JSXExpressionContainer > Literal',
          message: 'React Native renders a string only inside Text.',
        },
      ],
    },
  },
  {
    files: PHONE_FILES,
    ignores: PLAIN_JAVASCRIPT_APP_FILES,
    languageOptions: { globals: { cancelAnimationFrame: 'readonly', requestAnimationFrame: 'readonly' } },
  },
  {
    files: [...PLAIN_JAVASCRIPT_APP_FILES, 'domain/src/**'],
    rules: restrictImports(NODE_IMPORTS, DOM_IMPORTS, DEVICE_IMPORTS, REACT_IMPORTS),
  },
  {
    files: ['app/index.js', 'app/src/platform/**'],
    languageOptions: { globals: { __DEV__: 'readonly', fetch: 'readonly', process: 'readonly' } },
    rules: restrictImports(NODE_IMPORTS, DOM_IMPORTS),
  },
];
