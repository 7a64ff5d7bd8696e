import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';

const READ_BUFFER_BYTES = 512 * 1024;

/**
 * @typedef {object} BlobStore
 * @property {string} stagingDirectory Where the files given to `putFile` must be written.
 * @property {(key: string, stagedPath: string) => Promise<void>} putFile
 *   Atomic, and durable once it resolves. It may move the staged file.
 * @property {(key: string) => Promise<{ stream: object, byteCount: number, readInto?: Function } | null>} openBlob
 *   `readInto(buffer)` replaces reading `stream`, allocates nothing, and resolves to the number of bytes read.
 * @property {(key: string) => Promise<void>} deleteBlob Succeeds when the blob is missing.
 * @property {(prefix: string) => Promise<void>} deletePrefix `prefix` ends with "/".
 */

/** @returns {Promise<BlobStore>} */
export async function createDiskBlobStore({ directory }) {
  const rootDirectory = path.resolve(directory);
  // On the same file system as the blobs, so that storing a file is a rename.
  const stagingDirectory = path.join(rootDirectory, 'staging');
  await mkdir(stagingDirectory, { recursive: true, mode: 0o700 });

  const getBlobPath = (key) => path.join(rootDirectory, key);

  async function putFile(key, stagedPath) {
    const blobPath = getBlobPath(key);
    await Promise.all([syncPath(stagedPath), createDurableDirectory(path.dirname(blobPath))]);
    await rename(stagedPath, blobPath);
    await syncPath(path.dirname(blobPath));
  }

  async function openBlob(key) {
    try {
      const file = await open(getBlobPath(key));
      const { size } = await file.stat();
      const stream = file.createReadStream({ highWaterMark: READ_BUFFER_BYTES });
      const readInto = async (buffer) =>
        (await file.read(buffer, 0, size, 0).finally(() => stream.destroy())).bytesRead;
      return { stream, byteCount: size, readInto };
    } catch (error) {
      if (error.code === 'ENOENT') return null;
      throw error;
    }
  }

  return {
    stagingDirectory,
    putFile,
    openBlob,
    deleteBlob: (key) => rm(getBlobPath(key), { force: true }),
    deletePrefix: (prefix) => rm(getBlobPath(prefix), { force: true, recursive: true }),
  };
}

// A new directory survives a power failure only once its parent is synced.
async function createDurableDirectory(directory) {
  const firstCreatedDirectory = await mkdir(directory, { recursive: true });
  if (!firstCreatedDirectory) return;
  for (let current = directory; current.startsWith(firstCreatedDirectory); current = path.dirname(current)) {
    await syncPath(path.dirname(current));
  }
}

async function syncPath(fileOrDirectoryPath) {
  const file = await open(fileOrDirectoryPath);
  try {
    await file.sync();
  } finally {
    await file.close();
  }
}
