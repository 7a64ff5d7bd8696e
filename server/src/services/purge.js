// Removes the files of photos whose retention period has ended. The record stays, with `remoteFile.purgedAt`.
// A deleted photo that has not uploaded is left alone, because its only copy is on a device.
import { DAY_MS, getPurgeTimeMs, isPhotoDeleted, isPhotoPurged, LIMITS } from '@workmark/domain';
import { getTimestamp } from '../clock.js';
import { listRenditionKeys } from '../storage/blobKeys.js';
import { lockWorkspace } from './lockWorkspace.js';

export function createPurgeService({ database, clock }) {
  async function purgeExpiredPhotos(signal) {
    const deletedUntil = getTimestamp(clock, -LIMITS.deletedPhotoRetentionDays * DAY_MS);
    for (const { workspaceId, id } of await database.photos.listPurgeCandidates(deletedUntil)) {
      if (signal.aborted) return;
      await purgePhoto(workspaceId, id);
    }
  }

  // The blobs are deleted only after this commits, and from then on photo.restore is rejected.
  function purgePhoto(workspaceId, photoId) {
    return database.runTransaction(async (transaction) => {
      const { records, saveRecord } = await lockWorkspace(transaction, workspaceId);
      const photo = await records.getRecord('photo', photoId);
      // A member may have restored the photo, or another replica purged it, since it was listed.
      if (!isPhotoDeleted(photo) || isPhotoPurged(photo) || clock.now() < getPurgeTimeMs(photo)) return;

      const purgedAt = getTimestamp(clock);
      await saveRecord('photo', { ...photo, remoteFile: { ...photo.remoteFile, purgedAt } });
      const keys = [photo.remoteFile.remoteKey, ...listRenditionKeys(workspaceId, photoId)];
      await transaction.blobDeletions.enqueueDeletions(keys, purgedAt);
    });
  }

  return { purgeExpiredPhotos };
}
