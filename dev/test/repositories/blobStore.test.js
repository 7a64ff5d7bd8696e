// The contract that every BlobStore meets. The S3 store is included when S3_ENDPOINT is set.
import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { createDiskBlobStore } from '@workmark/server';
import { computeSha256 } from '@workmark/server/src/computeSha256.js';
import { runConcurrently } from '@workmark/server/test/support/concurrency.js';
import { createTemporaryBucket } from '@workmark/server/test/support/createTemporaryBucket.js';
import { createUploadedPhoto } from '@workmark/server/test/support/fixtures.js';
import { startTestServer } from '@workmark/server/test/support/startTestServer.js';
import { createOwner, createTestClient } from '@workmark/server/test/support/testClient.js';
import { beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createMemoryBlobStore } from '../../src/memory/createMemoryBlobStore.js';
import { createMemoryDatabase } from '../../src/memory/createMemoryDatabase.js';

async function createTemporaryDiskStore() {
  const directory = await mkdtemp(path.join(tmpdir(), 'workmark-blobs-'));
  return { blobStore: await createDiskBlobStore({ directory }), close: () => rm(directory, { recursive: true }) };
}

const STORES = [
  ['disk', createTemporaryDiskStore],
  ['memory', () => ({ blobStore: createMemoryBlobStore() })],
  ...(process.env.S3_ENDPOINT ? [['S3', createTemporaryBucket]] : []),
];

describe.each(STORES)('%s blob store', (storeName, createStore) => {
  let blobStore;
  let prefix;
  let key;

  beforeAll(async () => {
    const store = await createStore();
    blobStore = store.blobStore;
    return store.close;
  });

  beforeEach(() => {
    prefix = `workspaces/${randomUUID()}/`;
    key = `${prefix}photos/1.jpg`;
  });

  async function putBytes(blobKey, bytes) {
    const stagedPath = path.join(blobStore.stagingDirectory, randomUUID());
    await writeFile(stagedPath, bytes);
    await blobStore.putFile(blobKey, stagedPath);
    await rm(stagedPath, { force: true });
  }

  async function hashBlob(blobKey) {
    return computeSha256(await buffer((await blobStore.openBlob(blobKey)).stream));
  }

  it.each([0, 1, 20_000_000])('returns %i stored bytes and their count', async (byteCount) => {
    const bytes = randomBytes(byteCount);
    await putBytes(key, bytes);

    const blob = await blobStore.openBlob(key);

    expect(blob.byteCount).toBe(byteCount);
    expect(computeSha256(await buffer(blob.stream))).toBe(computeSha256(bytes));
  });

  it('returns null for a missing key', async () => {
    expect(await blobStore.openBlob(key)).toBeNull();
  });

  it('holds the whole file after concurrent writes of one key', async () => {
    const bytes = randomBytes(1_000_000);

    await runConcurrently(4, () => putBytes(key, bytes));

    expect(await hashBlob(key)).toBe(computeSha256(bytes));
  });

  it('keeps the stored blob when a later write fails', async () => {
    await putBytes(key, 'original');

    await expect(blobStore.putFile(key, path.join(blobStore.stagingDirectory, 'missing'))).rejects.toThrow('ENOENT');

    expect(await hashBlob(key)).toBe(computeSha256('original'));
  });

  it('deletes a blob, and allows the deletion to be repeated', async () => {
    await putBytes(key, 'original');

    await blobStore.deleteBlob(key);
    await blobStore.deleteBlob(key);

    expect(await blobStore.openBlob(key)).toBeNull();
  });

  it('deletes the blobs under a prefix and no others', async () => {
    const otherKey = `workspaces/${randomUUID()}/photos/1.jpg`;
    await putBytes(key, 'original');
    await putBytes(otherKey, 'other');

    await blobStore.deletePrefix(prefix);

    expect(await blobStore.openBlob(key)).toBeNull();
    expect(await hashBlob(otherKey)).toBe(computeSha256('other'));
  });

  it('lets one replica serve the original and a rendition of a photo that another received', async () => {
    const database = createMemoryDatabase();
    const replicas = await runConcurrently(2, () => startTestServer({ database, blobStore }));
    onTestFinished(() => Promise.all(replicas.map(({ close }) => close())));
    const owner = await createOwner(replicas[0]);

    const photo = await createUploadedPhoto(owner);

    const client = createTestClient(replicas[1], owner);
    expect(await client.requestBody('GET', `/photos/${photo.id}/file`)).toEqual(photo.bytes);
    expect((await client.request('GET', `/photos/${photo.id}/file?size=small`)).status).toBe(200);
  });
});
