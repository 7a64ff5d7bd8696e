// Key-value databases with AsyncStorage 3's interface and Android's limits, and counters for benchmarks.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

const MAX_KEYS_PER_CALL = 500;
const MAX_VALUE_BYTES = 2 * 1024 * 1024;
const DATABASE_NAME_PATTERN = /^[A-Za-z0-9-]{1,255}$/;

const createCounters = () => ({ readKeys: [], writtenBytes: 0, writeBatchCount: 0 });

function assertKeyCount(keys) {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(`too many SQL variables: ${keys.length} keys in one call; the limit is ${MAX_KEYS_PER_CALL}`);
  }
}

function assertValue(key, value) {
  if (typeof value !== 'string') throw new TypeError(`value of key ${key} must be a string, received ${typeof value}`);
  const byteCount = Buffer.byteLength(value);
  if (byteCount > MAX_VALUE_BYTES) {
    throw new Error(`value of key ${key} is ${byteCount} bytes; the limit is ${MAX_VALUE_BYTES}`);
  }
}

export function createMemoryStorage(disk) {
  const databases = new Map();
  let counters = createCounters();

  function openDatabase(name) {
    if (!DATABASE_NAME_PATTERN.test(name)) throw new Error(`database name ${name} must match ${DATABASE_NAME_PATTERN}`);
    if (!databases.has(name)) databases.set(name, new Map());
    const values = databases.get(name);

    // Each call yields first, like a native call, so that a missing `await` shows.
    return {
      async getAllKeys() {
        await yieldToEventLoop();
        return [...values.keys()].sort();
      },

      async getMany(keys) {
        await yieldToEventLoop();
        assertKeyCount(keys);
        counters.readKeys.push(...keys);
        return Object.fromEntries(keys.map((key) => [key, values.get(key) ?? null]));
      },

      async setMany(valuesByKey) {
        const entries = Object.entries(valuesByKey);
        await yieldToEventLoop();
        assertKeyCount(entries);
        for (const [key, value] of entries) assertValue(key, value);
        disk.assertNotFull();

        for (const [key, value] of entries) {
          values.set(key, value);
          counters.writtenBytes += Buffer.byteLength(key) + Buffer.byteLength(value);
        }
        counters.writeBatchCount += 1;
      },

      async removeMany(keys) {
        await yieldToEventLoop();
        assertKeyCount(keys);
        for (const key of keys) values.delete(key);
      },

      async clear() {
        await yieldToEventLoop();
        values.clear();
      },
    };
  }

  return {
    openDatabase,
    controls: {
      /** A Map from database name to the Map of its stored values. */
      databases,
      getStorageCounters: () => structuredClone(counters),
      resetStorageCounters() {
        counters = createCounters();
      },
    },
  };
}
