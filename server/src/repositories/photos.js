export function createPhotoRepository(query) {
  return {
    /** Ignores deleted photos. */
    async hasProjectPhotos(workspaceId, projectId) {
      const rows = await query(
        'SELECT 1 FROM photos WHERE workspace_id = $1 AND project_id = $2 AND deleted_at IS NULL LIMIT 1',
        [workspaceId, projectId],
      );
      return rows.length > 0;
    },

    /** Returns `[{ workspaceId, id }]` of the photos deleted up to `deletedUntil` whose file is still stored. */
    listPurgeCandidates(deletedUntil) {
      return query(
        `SELECT workspace_id AS "workspaceId", id FROM photos
         WHERE deleted_at <= $1 AND purged_at IS NULL AND remote_key IS NOT NULL`,
        [deletedUntil],
      );
    },
  };
}
