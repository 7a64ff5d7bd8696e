// Reads of the `records` table that several repositories share.

export function listRecords(tables, workspaceId, type) {
  const rows = [...tables.records.values()].filter((row) => row.workspaceId === workspaceId && row.type === type);
  return rows.map(({ record }) => record);
}

/** Ignores deleted photos. */
export function listProjectPhotos(tables, workspaceId, projectId) {
  const photos = listRecords(tables, workspaceId, 'photo');
  return photos.filter(({ annotation }) => annotation.projectId === projectId && !annotation.deletedAt);
}

/** In version order. */
export function listProjectReports(tables, workspaceId, projectId) {
  const reports = listRecords(tables, workspaceId, 'report').filter((report) => report.projectId === projectId);
  return reports.sort((first, second) => first.version - second.version);
}

export function omitSnapshot(record) {
  return Object.fromEntries(Object.entries(record).filter(([field]) => field !== 'snapshot'));
}
