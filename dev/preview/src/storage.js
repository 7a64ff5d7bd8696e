import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { switchStore } from './switchStore.js';

// SQLite on a phone binds one variable per key. IndexedDB has no such limit.
const MAX_KEYS_PER_CALL = 500;

function assertKeyCount(keys) {
  if (keys.length > MAX_KEYS_PER_CALL) {
    throw new Error(`A storage call takes at most ${MAX_KEYS_PER_CALL} keys, received ${keys.length}`);
  }
}

function openDatabase(name) {
  const database = createAsyncStorage(name);
  return {
    getAllKeys: database.getAllKeys,
    clear: database.clear,
    async getMany(keys) {
      assertKeyCount(keys);
      return database.getMany(keys);
    },
    async setMany(entries) {
      assertKeyCount(Object.keys(entries));
      if (switchStore.getState().storage === 'full') throw new Error('ENOSPC: no space left on device');
      await database.setMany(entries);
    },
    async removeMany(keys) {
      assertKeyCount(keys);
      await database.removeMany(keys);
    },
  };
}

export const storage = { openDatabase };

const { getItem, setItem, removeItem } = createAsyncStorage('secure-store');

export const secureStore = { getItem, setItem, removeItem };
