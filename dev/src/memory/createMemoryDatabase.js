// The server's repositories on Maps, for `npm run dev:memory`. They hold no rules, and one contract suite
// (dev/test/repositories/) keeps them equivalent to the SQL ones.
import { randomUUID } from 'node:crypto';
import pLimit from 'p-limit';
import { createAccountRepositories } from './accountRepositories.js';
import { createEvidenceRepositories } from './evidenceRepositories.js';
import { createWorkspaceRepositories } from './workspaceRepositories.js';

export function createMemoryDatabase() {
  const tables = {
    settings: new Map([['epoch', randomUUID()]]),
    users: new Map(),
    sessions: new Map(),
    signInCodes: new Map(),
    latestRevisions: new Map(),
    records: new Map(),
    logos: new Map(),
    reportLinks: new Map(),
    appliedMutations: new Map(),
    blobDeletions: new Map(),
  };
  const runExclusively = pLimit(1);

  // Arguments and results are copied, as on a database connection, so that a caller cannot change a stored row.
  const repositories = wrapMethods(
    {
      ...createAccountRepositories(tables),
      ...createWorkspaceRepositories(tables),
      ...createEvidenceRepositories(tables),
    },
    async (method, args) => structuredClone(method(...structuredClone(args))),
  );

  function runTransaction(callback) {
    return runExclusively(async () => {
      // Rows are replaced and never mutated, so a shallow clone of each table is a snapshot.
      const snapshot = mapValues(tables, (table) => new Map(table));
      try {
        return await callback(repositories);
      } catch (error) {
        Object.assign(tables, snapshot);
        throw error;
      }
    });
  }

  return {
    // A call outside a transaction takes the same mutex, so it never reads uncommitted rows.
    ...wrapMethods(repositories, (method, args) => runExclusively(method, ...args)),
    runTransaction,
    close: () => runExclusively(() => Object.values(tables).forEach((table) => table.clear())),
  };
}

function wrapMethods(repositories, callMethod) {
  function wrapMethod(method) {
    return (...args) => callMethod(method, args);
  }
  return mapValues(repositories, (repository) => mapValues(repository, wrapMethod));
}

function mapValues(object, transform) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));
}
