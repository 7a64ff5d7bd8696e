import { applyMutation, isPhotoPurged } from '@workmark/domain';
import { getTimestamp } from '../clock.js';
import { ApiError, createNotFoundError } from '../errors.js';
import { detectImageExtension, getPhotoKey } from '../storage/blobKeys.js';
import { requireMatchingHash } from './blobs.js';
import { writeAsMember } from './lockWorkspace.js';

export function createPhotoService({ database, clock, blobs, renditions }) {
  /**
   * Stores the staged `file` as the photo's original. The bytes are evidence, so they are kept whether or not they
   * decode. Each step can be repeated: the record fixes the hash, the blob becomes durable, and only then does
   * `remoteFile` announce it.
   */
  async function storePhoto(membership, capture, file) {
    const { workspaceId } = membership;
    requireMatchingHash(file, capture.sha256, `photo ${capture.id}`);

    const photo =
      (await database.records.findRecord(workspaceId, 'photo', capture.id)) ?? (await createPhoto(membership, capture));
    if (photo.capture.sha256 !== file.sha256) {
      throw new ApiError(
        'hash_conflict',
        `photo ${photo.id} has sha256 ${photo.capture.sha256}, received ${file.sha256}`,
      );
    }
    if (isPhotoPurged(photo)) return;

    // A repeat writes the same bytes again, which also repairs a blob that a restore lost.
    const remoteKey =
      photo.remoteFile?.remoteKey ?? getPhotoKey(workspaceId, photo.id, await detectImageExtension(file.leadingBytes));
    await blobs.storeFile(remoteKey, file);
    if (photo.remoteFile) return;

    const remoteFile = { remoteKey, byteCount: file.byteCount, receivedAt: getTimestamp(clock) };
    await database.photos.attachRemoteFile(workspaceId, photo.id, remoteFile);
  }

  function createPhoto(membership, capture) {
    return writeAsMember(database, membership, async ({ actor, records, runBatch }) => {
      if (!(await records.getRecord('photo', capture.id))) {
        // The earliest `updatedAt`, so that the device's own photo.create sets the annotation when it arrives.
        const updatedAt = new Date(0).toISOString();
        const mutation = { type: 'photo.create', recordId: capture.id, fields: { capture, annotation: {} }, updatedAt };
        const context = { records, workspaceId: actor.workspaceId, actor, receivedAt: getTimestamp(clock) };
        const changes = await applyMutation(mutation, context);
        await runBatch((saveChanges) => saveChanges(changes));
      }
      return records.getRecord('photo', capture.id);
    });
  }

  /** Opens the rendition of `size`, or the original when `size` is undefined. */
  async function openPhoto(workspaceId, photoId, size) {
    const photo = await database.records.findRecord(workspaceId, 'photo', photoId);
    if (!photo?.remoteFile) throw createNotFoundError('file of photo', photoId);
    if (isPhotoPurged(photo)) {
      throw new ApiError('photo_purged', `photo ${photoId} was purged at ${photo.remoteFile.purgedAt}`);
    }
    return size ? renditions.openRendition(workspaceId, photo, size) : blobs.openBlob(photo.remoteFile.remoteKey);
  }

  return { storePhoto, openPhoto };
}
