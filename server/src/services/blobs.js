// All access to the blob store. An upload is first staged as a local file, so that its hash is known before it is
// stored and a partial upload is never visible. Storage failures leave this module as ApiErrors.
import { createHash, randomUUID } from 'node:crypto';
import { createWriteStream } from 'node:fs';
import { readdir, rm, stat } from 'node:fs/promises';
import path from 'node:path';
import { finished } from 'node:stream/promises';
import { getAgeMs, HOUR_MS } from '../clock.js';
import { ApiError, toBodyError } from '../errors.js';
import { getContentType } from '../storage/blobKeys.js';

// The sample size that file-type recommends for detecting a format.
const LEADING_BYTE_COUNT = 4100;
const ABANDONED_UPLOAD_AGE_MS = HOUR_MS;
// An upload or rendition that was in progress at the first deletion can write the blob again, so it is deleted twice.
const DELETION_REPEAT_DELAY_MS = HOUR_MS;

export function createBlobService({ database, blobStore, clock }) {
  /** Writes the stream `source` to a staged file. The caller must pass the result to `discardFile`. */
  async function stageFile(source, maxBytes = Infinity) {
    const file = { path: path.join(blobStore.stagingDirectory, randomUUID()), byteCount: 0, leadingBytes: Buffer.of() };
    const output = createWriteStream(file.path);
    const hash = createHash('sha256');

    function inspectChunk(chunk) {
      if (file.byteCount < LEADING_BYTE_COUNT) {
        file.leadingBytes = Buffer.concat([file.leadingBytes, chunk.subarray(0, LEADING_BYTE_COUNT - file.byteCount)]);
      }
      hash.update(chunk);
      file.byteCount += chunk.length;
      if (file.byteCount > maxBytes) output.destroy(new ApiError('too_large', `the file exceeds ${maxBytes} bytes`));
    }

    // Not pipeline(), which on failure destroys the request and so closes the socket before the error response.
    source.on('data', inspectChunk).pipe(output);
    finished(source).catch((error) => output.destroy(toBodyError(error)));
    try {
      await finished(output);
    } catch (error) {
      source.off('data', inspectChunk);
      await discardFile(file);
      rethrowStorageError(error);
    }
    return { ...file, sha256: hash.digest('hex') };
  }

  function discardFile(file) {
    return rm(file.path, { force: true }).catch(rethrowStorageError);
  }

  function storeFile(key, file) {
    return blobStore.putFile(key, file.path).catch(rethrowStorageError);
  }

  /** Returns `{ stream, byteCount, contentType }`, or null. */
  async function findBlob(key) {
    const blob = await blobStore.openBlob(key).catch(rethrowStorageError);
    return blob && { ...blob, contentType: getContentType(key) };
  }

  /** As `findBlob`, for a key that the database records as stored. */
  async function openBlob(key) {
    const blob = await findBlob(key);
    if (!blob) throw new ApiError('storage_unavailable', `blob ${key} is missing from the store`);
    return blob;
  }

  async function deleteQueuedBlobs(signal) {
    for (const { key, requestedAt } of await database.blobDeletions.listDeletions()) {
      if (signal.aborted) return;
      const isLastDeletion = getAgeMs(clock, requestedAt) >= DELETION_REPEAT_DELAY_MS;
      await (key.endsWith('/') ? blobStore.deletePrefix(key) : blobStore.deleteBlob(key));
      if (isLastDeletion) await database.blobDeletions.dequeueDeletion(key);
    }
  }

  /** Deletes the staged files that a killed process left behind. */
  async function deleteAbandonedUploads() {
    for (const fileName of await readdir(blobStore.stagingDirectory)) {
      const filePath = path.join(blobStore.stagingDirectory, fileName);
      try {
        const { mtimeMs } = await stat(filePath);
        if (clock.now() - mtimeMs >= ABANDONED_UPLOAD_AGE_MS) await rm(filePath);
      } catch (error) {
        // ENOENT: the upload finished after the directory was listed.
        if (error.code !== 'ENOENT') throw error;
      }
    }
  }

  return { stageFile, discardFile, storeFile, findBlob, openBlob, deleteQueuedBlobs, deleteAbandonedUploads };
}

/** @param {string} subject The record that the file belongs to, such as "photo 0b6c…". */
export function requireMatchingHash(file, expectedHash, subject) {
  if (file.sha256 === expectedHash) return;
  throw new ApiError(
    'hash_mismatch',
    `sha256 mismatch for ${subject}: expected ${expectedHash}, received ${file.sha256}`,
  );
}

function rethrowStorageError(error) {
  if (error instanceof ApiError) throw error;
  if (['ENOSPC', 'EDQUOT', 'XMinioStorageFull', 'QuotaExceeded'].includes(error.code)) {
    throw new ApiError('storage_full', 'the blob store has no free space', { cause: error });
  }
  throw new ApiError('storage_unavailable', 'the blob store is unavailable', { cause: error });
}
