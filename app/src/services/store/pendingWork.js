// What exists only on this device: the outbox, upload tasks and unfinished captures, one key each.
// The workspace store serialises every call.
import { filterKeys } from './openDatabase.js';

const KEY_PREFIXES = { outbox: 'outbox:', uploadTasks: 'upload:', captureDrafts: 'capture:' };

export async function openPendingWork(database, keys) {
  // Each collection is an immutable Map by id. An outbox entry has its mutation's id.
  const collections = {};
  for (const [name, prefix] of Object.entries(KEY_PREFIXES)) {
    const items = await database.readMany(filterKeys(keys, prefix));
    collections[name] = new Map(items.map((item) => [item.id, item]));
  }

  /**
   * Writes the changes as one batch, then applies them in memory.
   *
   * @param {Record<string, { put?: object[], remove?: object[] }>} changesByCollection
   */
  async function update(changesByCollection) {
    const entries = [];
    const nextCollections = {};
    for (const [name, { put = [], remove = [] }] of Object.entries(changesByCollection)) {
      if (put.length + remove.length === 0) continue;
      const items = new Map(collections[name]);
      for (const item of put) {
        items.set(item.id, item);
        entries.push([KEY_PREFIXES[name] + item.id, item]);
      }
      for (const { id } of remove) {
        if (items.delete(id)) entries.push([KEY_PREFIXES[name] + id, null]);
      }
      nextCollections[name] = items;
    }
    await database.write(entries);
    Object.assign(collections, nextCollections);
  }

  function putInMemory(name, item) {
    collections[name] = new Map(collections[name]).set(item.id, item);
  }

  function removeFromMemory(name, item) {
    const items = new Map(collections[name]);
    items.delete(item.id);
    collections[name] = items;
  }

  return { collections, update, putInMemory, removeFromMemory };
}

export function sortBySequence(items) {
  return [...items].sort((item, otherItem) => item.sequence - otherItem.sequence);
}
