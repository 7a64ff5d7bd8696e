import { isActiveOwner, isPhotoPurged } from '@workmark/domain';

export function createVerificationService({ database }) {
  /** Returns what may be told to anyone who holds the file with `sha256`, or null when no such file has arrived. */
  async function verifyHash(sha256) {
    const match = await database.evidence.findFirstReceivedFile(sha256);
    if (!match) return null;

    const { workspaceId, type, id } = match;
    const record = await database.records.findRecord(workspaceId, type, id);
    const details = type === 'report' ? await describeReport(record) : describePhoto(record);
    return { type, ...(await describeCompany(workspaceId)), ...details };
  }

  async function describeCompany(workspaceId) {
    const workspace = await database.records.findRecord(workspaceId, 'workspace', workspaceId);
    const members = await database.members.listMembers(workspaceId);
    const [firstOwner] = members
      .filter(isActiveOwner)
      .sort((first, second) => Date.parse(first.invitedAt) - Date.parse(second.invitedAt));
    return { companyName: workspace.name, ownerEmail: firstOwner.email };
  }

  async function describeReport({ workspaceId, photoIds, snapshot, pdfReceivedAt }) {
    // The server stores a snapshot as sent, so its shape is not guaranteed.
    const printedPhotos = Array.isArray(snapshot.photos) ? snapshot.photos : [];
    const printedHashes = new Map(printedPhotos.map((photo) => [photo?.id, photo?.sha256]));
    const photos = await database.evidence.listPhotosByIds(workspaceId, photoIds);
    const matchingPhotos = photos.filter(
      (photo) => photo.remoteFile && !isPhotoPurged(photo) && photo.capture.sha256 === printedHashes.get(photo.id),
    );
    return { receivedAt: pdfReceivedAt, photoCount: photoIds.length, matchingPhotoCount: matchingPhotos.length };
  }

  return { verifyHash };
}

function describePhoto({ capture, remoteFile }) {
  return { receivedAt: remoteFile.receivedAt, isImported: capture.source === 'import' };
}
