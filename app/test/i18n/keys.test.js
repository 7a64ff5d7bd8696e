// Compares the keys that the source names with the keys that have a text.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { i18n } from '../../src/i18n/i18n.js';

const SOURCE_DIRECTORY = path.resolve(import.meta.dirname, '../../src');
const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;
const TRANSLATION = i18n.getResourceBundle('en', 'translation');
// Matches `photos.title` in 'photos.title', and `common.stages` in a template that continues with an expression.
const KEY_REFERENCE_PATTERN = new RegExp(`(?<=['\`])(${Object.keys(TRANSLATION).join('|')})(\\.\\w+)+`, 'g');

function listKeys(texts, prefix = '') {
  return Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? prefix + name.replace(PLURAL_SUFFIX_PATTERN, '') : listKeys(value, `${prefix}${name}.`),
  );
}

function listKeyReferences() {
  return readdirSync(SOURCE_DIRECTORY, { recursive: true })
    .filter((filePath) => filePath.endsWith('.js'))
    .flatMap(
      (filePath) => readFileSync(path.join(SOURCE_DIRECTORY, filePath), 'utf8').match(KEY_REFERENCE_PATTERN) ?? [],
    );
}

function isReferenceTo(reference, key) {
  return key === reference || key.startsWith(`${reference}.`);
}

const keys = listKeys(TRANSLATION);
const references = listKeyReferences();

it('has a text for every key that the source names', () => {
  const missingKeys = references.filter((reference) => !keys.some((key) => isReferenceTo(reference, key)));

  expect(missingKeys).toEqual([]);
});

it('has no text that the source never names', () => {
  const unusedKeys = keys.filter((key) => !references.some((reference) => isReferenceTo(reference, key)));

  expect(unusedKeys).toEqual([]);
});
