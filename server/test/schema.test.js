import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { migrateDatabase } from '../src/index.js';
import { runConcurrently } from './support/concurrency.js';
import { createEmptyDatabase, runSql } from './support/databases.js';
import { createProject, createUploadedPhoto, createUploadedReport } from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { createOwner } from './support/testClient.js';

const server = setUpTestServer();

describe('database constraints', () => {
  let photo;
  let report;

  beforeAll(async () => {
    const owner = await createOwner(server);
    photo = await createUploadedPhoto(owner);
    report = await createUploadedReport(owner);
  });

  it.each([
    'captured_at = now()',
    'captured_by = gen_random_uuid()',
    'capture_project_id = gen_random_uuid()',
    'lat = NULL',
    `sha256 = repeat('0', 64)`,
  ])('refuses to set %s on a photo', async (assignment) => {
    const update = runSql(server.databaseUrl, `UPDATE photos SET ${assignment}`);

    await expect(update).rejects.toThrow(`capture of photo ${photo.id} is immutable`);
  });

  it.each([`title = 'Changed'`, `snapshot = '{"a":1}'`, `pdf_sha256 = repeat('0', 64)`, 'pdf_received_at = now()'])(
    'refuses to set %s on a report',
    async (assignment) => {
      const update = runSql(server.databaseUrl, `UPDATE reports SET ${assignment}`);

      await expect(update).rejects.toThrow(`report ${report.id} is immutable`);
    },
  );

  it("refuses to file a photo under another workspace's project", async () => {
    const otherProjectId = await createProject(await createOwner(server));

    const update = runSql(server.databaseUrl, 'UPDATE photos SET project_id = $1', [otherProjectId]);

    await expect(update).rejects.toThrow('violates foreign key constraint');
  });
});

describe('migrateDatabase', () => {
  it('applies each migration once when three replicas start together', async () => {
    const { url, drop } = await createEmptyDatabase();
    onTestFinished(drop);

    const appliedNames = await runConcurrently(3, () => migrateDatabase(url));

    const expectedMigrations = await runSql(server.databaseUrl, 'SELECT name FROM migrations ORDER BY id');
    expect(appliedNames.flat()).toEqual(expectedMigrations.map(({ name }) => name));
  });
});
