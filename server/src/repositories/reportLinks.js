import { createRowMapper } from './rowMapper.js';

const { fromRow } = createRowMapper([
  'id',
  'workspaceId',
  'reportId',
  'createdBy',
  'createdAt',
  'expiresAt',
  'openedAt',
  'revokedAt',
]);

export function createReportLinkRepository(query) {
  return {
    async insertLink({ workspaceId, id, reportId, createdBy, createdAt, expiresAt }, tokenHash) {
      await query(
        `INSERT INTO report_links (workspace_id, id, report_id, created_by, created_at, expires_at, token_hash)
         VALUES ($1, $2, $3, $4, $5, $6, $7)`,
        [workspaceId, id, reportId, createdBy, createdAt, expiresAt, tokenHash],
      );
    },

    async findByTokenHash(tokenHash) {
      const [row] = await query('SELECT * FROM report_links WHERE token_hash = $1', [tokenHash]);
      return row ? fromRow(row) : null;
    },

    /** Newest first. */
    async listLinks(workspaceId, reportId) {
      const rows = await query(
        'SELECT * FROM report_links WHERE workspace_id = $1 AND report_id = $2 ORDER BY created_at DESC',
        [workspaceId, reportId],
      );
      return rows.map(fromRow);
    },

    /** Keeps an earlier `openedAt`. */
    async setOpenedAt(workspaceId, id, openedAt) {
      await query('UPDATE report_links SET opened_at = coalesce(opened_at, $3) WHERE workspace_id = $1 AND id = $2', [
        workspaceId,
        id,
        openedAt,
      ]);
    },

    /** Keeps an earlier `revokedAt`. Returns whether the link exists. */
    async revokeLink(workspaceId, id, revokedAt) {
      const rows = await query(
        'UPDATE report_links SET revoked_at = coalesce(revoked_at, $3) WHERE workspace_id = $1 AND id = $2 RETURNING id',
        [workspaceId, id, revokedAt],
      );
      return rows.length > 0;
    },

    async revokeAllLinks(revokedAt) {
      await query('UPDATE report_links SET revoked_at = $1 WHERE revoked_at IS NULL', [revokedAt]);
    },
  };
}
