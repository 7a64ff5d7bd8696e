import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { crypto } from '../../src/platform/crypto.js';

const ABC_SHA256 = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

// Like the native module, this takes a decoded path and no URI.
jest.mock('react-native-blob-util', () => {
  const { hash } = require('node:crypto');
  const { readFile } = require('node:fs/promises');
  return { fs: { hash: async (filePath, algorithm) => hash(algorithm, await readFile(filePath)) } };
});
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: async (algorithm, text) => require('node:crypto').hash(algorithm, text),
}));

let directory;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'workmark-crypto-'));
});

afterAll(() => rm(directory, { recursive: true }));

it('hashes the bytes of a file whose URI has encoded characters', async () => {
  const filePath = path.join(directory, 'Flat 2 #4 100%.jpg');
  await writeFile(filePath, 'abc');

  expect(await crypto.hashFile(pathToFileURL(filePath).href)).toBe(ABC_SHA256);
});

it('hashes text with SHA-256', async () => {
  expect(await crypto.hashText('abc')).toBe(ABC_SHA256);
});
