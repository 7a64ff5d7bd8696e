import { formatListColumns, RECORD_TABLES } from './recordTables.js';

/** The queries of the verification page and the evidence export. */
export function createEvidenceRepository(query) {
  return {
    /** Returns `{ workspaceId, type, id }` of the photo or report, in any workspace, whose file arrived first. */
    async findFirstReceivedFile(sha256) {
      const [row] = await query(
        `SELECT workspace_id, 'photo' AS type, id, received_at FROM photos WHERE sha256 = $1 AND received_at IS NOT NULL
         UNION ALL
         SELECT workspace_id, 'report', id, pdf_received_at FROM reports WHERE pdf_sha256 = $1 AND pdf_received_at IS NOT NULL
         ORDER BY received_at LIMIT 1`,
        [sha256],
      );
      return row ? { workspaceId: row.workspace_id, type: row.type, id: row.id } : null;
    },

    async listPhotosByIds(workspaceId, photoIds) {
      const rows = await query('SELECT * FROM photos WHERE workspace_id = $1 AND id = ANY($2)', [
        workspaceId,
        photoIds,
      ]);
      return rows.map(RECORD_TABLES.photo.fromRow);
    },

    /** Ignores deleted photos. */
    async listProjectPhotos(workspaceId, projectId) {
      const rows = await query(
        'SELECT * FROM photos WHERE workspace_id = $1 AND project_id = $2 AND deleted_at IS NULL',
        [workspaceId, projectId],
      );
      return rows.map(RECORD_TABLES.photo.fromRow);
    },

    /** In version order, without `snapshot`. */
    async listProjectReports(workspaceId, projectId) {
      const rows = await query(
        `SELECT ${formatListColumns('report')} FROM reports
         WHERE workspace_id = $1 AND project_id = $2 ORDER BY version`,
        [workspaceId, projectId],
      );
      return rows.map(RECORD_TABLES.report.fromRow);
    },
  };
}
