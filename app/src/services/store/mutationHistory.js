// Confirmed outbox entries, kept for 30 days so that they can be sent again after the server is restored from a backup.
// A key holds the entry's sequence and confirmation time, so launch and pruning read no value.
import { DAY_MS } from '@workmark/domain';
import { filterKeys } from './openDatabase.js';

const KEY_PREFIX = 'history:';
const RETENTION_MS = 30 * DAY_MS;

export function openMutationHistory(database, keys) {
  let items = filterKeys(keys, KEY_PREFIX).map((key) => {
    const [, sequence, confirmedAtMs] = key.split(':').map(Number);
    return { key, sequence, confirmedAtMs };
  });

  async function removeItems(predicate) {
    await database.remove(items.filter(predicate).map(({ key }) => key));
    items = items.filter((item) => !predicate(item));
  }

  async function addEntries(outboxEntries, confirmedAtMs) {
    const getKey = (sequence) => `${KEY_PREFIX}${sequence}:${confirmedAtMs}`;
    await database.write(outboxEntries.map((entry) => [getKey(entry.sequence), entry]));
    for (const { sequence } of outboxEntries) items.push({ key: getKey(sequence), sequence, confirmedAtMs });
    await removeItems((item) => item.confirmedAtMs < confirmedAtMs - RETENTION_MS);
  }

  return {
    addEntries,
    readEntries: () => database.readMany(items.map(({ key }) => key)),
    getLatestSequence: () => items.reduce((latest, { sequence }) => Math.max(latest, sequence), 0),
    clear: () => removeItems(() => true),
  };
}
