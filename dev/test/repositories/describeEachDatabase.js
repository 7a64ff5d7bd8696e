import { createPostgresDatabase } from '@workmark/server';
import { createTemporaryDatabase } from '@workmark/server/test/support/databases.js';
import { beforeAll, describe } from 'vitest';
import { createMemoryDatabase } from '../../src/memory/createMemoryDatabase.js';

/** Calls `defineTests(database)` once for PostgreSQL and once for the in-memory repositories. */
export function describeEachDatabase(defineTests) {
  describe('PostgreSQL', () => {
    const database = {};
    beforeAll(async () => {
      const { url, drop } = await createTemporaryDatabase();
      Object.assign(database, createPostgresDatabase({ url, poolSize: 3 }));
      return () => database.close().finally(drop);
    });
    defineTests(database);
  });

  describe('memory', () => {
    defineTests(createMemoryDatabase());
  });
}
