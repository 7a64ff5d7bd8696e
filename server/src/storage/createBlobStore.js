import { createDiskBlobStore } from './createDiskBlobStore.js';

/** @param storageConfig The `storage` of `loadConfig`. */
export async function createBlobStore(storageConfig) {
  if (storageConfig.type === 'disk') return createDiskBlobStore(storageConfig);
  // Imported on demand, so that a server on disk storage does not hold the S3 client in memory.
  const { createS3BlobStore } = await import('./createS3BlobStore.js');
  return createS3BlobStore(storageConfig);
}
