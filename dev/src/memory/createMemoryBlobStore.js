import { mkdirSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Readable } from 'node:stream';
import { deleteRows } from './deleteRows.js';

/** The server's BlobStore on a Map. A file is on disk only while its upload is in progress. */
export function createMemoryBlobStore() {
  const blobs = new Map();
  const stagingDirectory = path.join(tmpdir(), 'workmark-memory-staging');
  mkdirSync(stagingDirectory, { recursive: true });

  return {
    stagingDirectory,
    async putFile(key, stagedPath) {
      blobs.set(key, await readFile(stagedPath));
    },
    async openBlob(key) {
      const bytes = blobs.get(key);
      return bytes ? { stream: Readable.from(bytes), byteCount: bytes.length } : null;
    },
    async deleteBlob(key) {
      blobs.delete(key);
    },
    async deletePrefix(prefix) {
      deleteRows(blobs, (bytes, key) => key.startsWith(prefix));
    },
  };
}
