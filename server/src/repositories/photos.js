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

    /**
     * Sets `remoteFile` and takes the next revision, unless the photo has a file already. One statement, so that the
     * workspace lock spans no round trip and a team's uploads do not queue behind each other.
     */
    async attachRemoteFile(workspaceId, photoId, { remoteKey, byteCount, receivedAt }) {
      await query(
        `WITH workspace AS (
           UPDATE workspaces SET latest_revision = latest_revision + 1 WHERE id = $1 RETURNING latest_revision
         )
         UPDATE photos SET revision = workspace.latest_revision, remote_key = $3, byte_count = $4, received_at = $5
         FROM workspace WHERE workspace_id = $1 AND id = $2 AND remote_key IS NULL`,
        [workspaceId, photoId, remoteKey, byteCount, receivedAt],
      );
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
