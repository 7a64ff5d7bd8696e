import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { createBlobStore } from '../../src/storage/createBlobStore.js';
import { createS3Client } from '../../src/storage/createS3BlobStore.js';

/** Returns `{ blobStore, close() }` on a new bucket of the service at S3_ENDPOINT. */
export async function createTemporaryBucket() {
  const options = {
    endpoint: process.env.S3_ENDPOINT,
    region: process.env.S3_REGION ?? 'us-east-1',
    accessKey: process.env.S3_ACCESS_KEY_ID,
    secretKey: process.env.S3_SECRET_ACCESS_KEY,
    bucket: `workmark-test-${randomUUID()}`,
  };
  const client = createS3Client(options);
  await client.makeBucket(options.bucket);
  const blobStore = await createBlobStore({ type: 's3', ...options });

  async function close() {
    await blobStore.deletePrefix('workspaces/');
    await client.removeBucket(options.bucket);
    await rm(blobStore.stagingDirectory, { recursive: true });
  }

  return { blobStore, close };
}
