// JSON values on top of the platform's key-value storage.
import { splitIntoChunks } from '../../utils/splitIntoChunks.js';
import { AppError, ignoreFailure } from '../errors.js';

// Older Android SQLite binds at most 999 variables in a statement.
export const MAX_BATCH_KEY_COUNT = 500;

const FORMAT_VERSION = 1;
const FORMAT_VERSION_KEY = 'formatVersion';

export async function openDatabase(platform, name) {
  const storage = platform.storage.openDatabase(name);

  /** Resolves to the values of `keys`, omitting those that are absent. */
  async function readMany(keys) {
    const values = [];
    for (const batch of splitIntoChunks(keys, MAX_BATCH_KEY_COUNT)) {
      const textByKey = await storage.getMany(batch);
      values.push(...batch.map((key) => JSON.parse(textByKey[key] ?? 'null')));
    }
    return values.filter((value) => value !== null);
  }

  async function read(key) {
    const [value] = await readMany([key]);
    return value ?? null;
  }

  async function remove(keys) {
    for (const batch of splitIntoChunks(keys, MAX_BATCH_KEY_COUNT)) await storage.removeMany(batch);
  }

  /**
   * Writes `[key, value]` entries in order, atomically up to MAX_BATCH_KEY_COUNT. A null value deletes its key.
   * No storage call both sets and removes, so a deletion is first written as a tombstone, which reads as absent.
   */
  async function write(entries) {
    for (const batch of splitIntoChunks(entries, MAX_BATCH_KEY_COUNT)) {
      await storage.setMany(Object.fromEntries(batch.map(([key, value]) => [key, JSON.stringify(value)])));
    }
    await ignoreFailure(remove(entries.filter(([, value]) => value === null).map(([key]) => key)));
  }

  const formatVersion = await read(FORMAT_VERSION_KEY);
  if (formatVersion === null) await write([[FORMAT_VERSION_KEY, FORMAT_VERSION]]);
  if (formatVersion > FORMAT_VERSION) {
    throw new AppError('app_outdated', `${name} has formatVersion ${formatVersion}, expected ${FORMAT_VERSION}`);
  }

  return { listKeys: () => storage.getAllKeys(), read, readMany, write, remove, clear: () => storage.clear() };
}

export function filterKeys(keys, prefix) {
  return keys.filter((key) => key.startsWith(prefix));
}
