import { listProjectPhotos, listProjectReports, listRecords, omitSnapshot } from './recordQueries.js';

/** The repositories of verification, evidence exports and report links. */
export function createEvidenceRepositories(tables) {
  const evidence = {
    findFirstReceivedFile(sha256) {
      const getReceivedAt = ({ record }) => record.remoteFile?.receivedAt ?? record.pdfReceivedAt;
      const [row] = [...tables.records.values()]
        .filter(({ record }) => (record.capture?.sha256 ?? record.pdfSha256) === sha256)
        .filter(getReceivedAt)
        .sort((first, second) => Date.parse(getReceivedAt(first)) - Date.parse(getReceivedAt(second)));
      return row ? { workspaceId: row.workspaceId, type: row.type, id: row.record.id } : null;
    },
    listPhotosByIds: (workspaceId, photoIds) =>
      listRecords(tables, workspaceId, 'photo').filter(({ id }) => photoIds.includes(id)),
    listProjectPhotos: (workspaceId, projectId) => listProjectPhotos(tables, workspaceId, projectId),
    listProjectReports: (workspaceId, projectId) =>
      listProjectReports(tables, workspaceId, projectId).map(omitSnapshot),
  };

  /** Sets `field` on the matching links where it is null. Returns whether any link matched. */
  function setLinkTime(isMatch, field, timestamp) {
    const entries = [...tables.reportLinks].filter(([, link]) => isMatch(link));
    for (const [tokenHash, link] of entries) {
      tables.reportLinks.set(tokenHash, { ...link, [field]: link[field] ?? timestamp });
    }
    return entries.length > 0;
  }

  const matchLink = (workspaceId, id) => (link) => link.workspaceId === workspaceId && link.id === id;

  const reportLinks = {
    insertLink(link, tokenHash) {
      tables.reportLinks.set(tokenHash, link);
    },
    findByTokenHash: (tokenHash) => tables.reportLinks.get(tokenHash) ?? null,
    listLinks: (workspaceId, reportId) =>
      [...tables.reportLinks.values()]
        .filter((link) => link.workspaceId === workspaceId && link.reportId === reportId)
        .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt)),
    setOpenedAt(workspaceId, id, openedAt) {
      setLinkTime(matchLink(workspaceId, id), 'openedAt', openedAt);
    },
    revokeLink: (workspaceId, id, revokedAt) => setLinkTime(matchLink(workspaceId, id), 'revokedAt', revokedAt),
    revokeAllLinks(revokedAt) {
      setLinkTime(() => true, 'revokedAt', revokedAt);
    },
  };

  return { evidence, reportLinks };
}
