import { randomUUID } from 'node:crypto';
import { buildCustomer } from '@workmark/domain/test/factories.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { encodeCursor } from '../src/services/cursor.js';
import { writeAsMember } from '../src/services/lockWorkspace.js';
import { interleaveAfterCall, runConcurrently } from './support/concurrency.js';
import { runSql } from './support/databases.js';
import {
  buildCustomerMutation,
  commitMutation,
  createCustomer,
  createPendingPhoto,
  createPendingReport,
  uploadPhoto,
} from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { buildErrorResponse, createOwner } from './support/testClient.js';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const listRecordIds = (...pages) => pages.flatMap(({ changes }) => changes.map(({ record }) => record.id));

describe('GET /sync', () => {
  it('starts with the workspace and its owner', async () => {
    expect(await owner.pullPage()).toMatchObject({
      changes: [
        { type: 'workspace', record: { name: 'Acme Electrical' } },
        { type: 'member', record: owner.member },
      ],
      hasMore: false,
      remainingCount: null,
    });
  });

  it('returns no change and the same cursor when nothing is new', async () => {
    const { cursor } = await owner.pullPage();

    expect(await owner.pullPage(cursor)).toMatchObject({ changes: [], cursor });
  });

  it('returns a record that changed twice once, in its latest state', async () => {
    const { cursor } = await owner.pullPage();
    const recordId = await createCustomer(owner);
    await commitMutation(owner, 'customer.update', { recordId, fields: { name: 'Jo Sample' } });

    const { changes } = await owner.pullPage(cursor);

    expect(changes).toMatchObject([{ type: 'customer', record: { id: recordId, name: 'Jo Sample' } }]);
  });

  it('reaches the revision of an applied mutation', async () => {
    const [{ revision }] = await owner.pushMutations(buildCustomerMutation());

    expect((await owner.pullPage()).revision).toBe(revision);
  });

  it("omits a report's snapshot", async () => {
    const report = await createPendingReport(owner, { snapshot: { title: 'Kitchen rewire' } });

    expect(await owner.pullRecord('report', report.id)).not.toHaveProperty('snapshot');
  });

  it('restarts for a cursor of another epoch', async () => {
    const firstPage = await owner.pullPage();

    const page = await owner.pullPage(encodeCursor({ ...firstPage, databaseEpoch: randomUUID() }));

    expect(page.changes).toEqual(firstPage.changes);
  });

  it('returns invalid_cursor for a malformed cursor', async () => {
    expect(await owner.request('GET', '/sync?since=42')).toMatchObject(buildErrorResponse(400, 'invalid_cursor'));
  });
});

describe('GET /sync with 202 records', () => {
  beforeEach(async () => {
    await owner.pushMutations(...Array.from({ length: 200 }, () => buildCustomerMutation()));
  });

  it('returns 200 records and counts the rest', async () => {
    const page = await owner.pullPage();

    expect(page.changes).toHaveLength(200);
    expect(page).toMatchObject({ hasMore: true, remainingCount: 2 });
  });

  it('returns the rest on the second page', async () => {
    const firstPage = await owner.pullPage();

    const secondPage = await owner.pullPage(firstPage.cursor);

    expect(secondPage.hasMore).toBe(false);
    expect(new Set(listRecordIds(firstPage, secondPage)).size).toBe(202);
  });

  it('compresses the page', async () => {
    expect((await owner.request('GET', '/sync')).headers.get('content-encoding')).toBe('gzip');
  });
});

describe('GET /sync during writes', () => {
  async function waitForBlockedWriter() {
    const statement = `SELECT 1 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;
    await expect.poll(() => runSql(server.databaseUrl, statement)).toHaveLength(1);
  }

  /** Pulls repeatedly until `writes` has resolved, and once more after that. */
  async function pullDuring(writes) {
    let isWriting = true;
    const finishedWrites = writes.finally(() => (isWriting = false));
    const pages = [await owner.pullPage()];
    while (isWriting) pages.push(await owner.pullPage(pages.at(-1).cursor));
    await finishedWrites;
    return [...pages, await owner.pullPage(pages.at(-1).cursor)];
  }

  it('misses neither of two writes when the later one is ready to commit first', async () => {
    const { cursor } = await owner.pullPage();
    const slowCustomer = buildCustomer({ workspaceId: owner.workspaceId });

    const { fastWrite, pageDuringWrites } = await writeAsMember(server.database, owner.member, async (writer) => {
      await writer.saveRecord('customer', slowCustomer);
      const write = createCustomer(owner);
      await waitForBlockedWriter();
      return { fastWrite: write, pageDuringWrites: await owner.pullPage(cursor) };
    });
    const fastCustomerId = await fastWrite;
    const pageAfterWrites = await owner.pullPage(pageDuringWrites.cursor);

    expect(listRecordIds(pageDuringWrites, pageAfterWrites)).toEqual([slowCustomer.id, fastCustomerId]);
  });

  it('returns both an edit and the file of an upload that waited for that edit to commit', async () => {
    const photo = await createPendingPhoto(owner);
    const { cursor } = await owner.pullPage();

    const { upload } = await writeAsMember(server.database, owner.member, async ({ records, saveRecord }) => {
      const record = await records.getRecord('photo', photo.id);
      const pendingUpload = uploadPhoto(owner, photo);
      await waitForBlockedWriter();
      await saveRecord('photo', { ...record, annotation: { ...record.annotation, stage: 'after' } });
      return { upload: pendingUpload };
    });
    await upload;

    expect((await owner.pullPage(cursor)).changes).toMatchObject([
      { record: { annotation: { stage: 'after' }, remoteFile: { byteCount: photo.bytes.length } } },
    ]);
  });

  it('returns a write that commits between the queries of one pull exactly once', async () => {
    const mutation = buildCustomerMutation();
    interleaveAfterCall(server.database.workspaces, 'findLatestRevision', () => owner.pushMutations(mutation));

    const firstPage = await owner.pullPage();
    const secondPage = await owner.pullPage(firstPage.cursor);

    expect(listRecordIds(firstPage, secondPage)).toEqual([owner.workspaceId, owner.member.id, mutation.recordId]);
  });

  it('misses none of 60 concurrent writes', async () => {
    const writes = runConcurrently(60, () => createCustomer(owner));

    const pages = await pullDuring(writes);

    expect(listRecordIds(...pages)).toEqual(expect.arrayContaining(await writes));
  });
});
