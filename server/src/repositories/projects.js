import { RECORD_TABLES } from './recordTables.js';

const UNDELETED_PROJECTS_SQL = 'SELECT * FROM projects WHERE workspace_id = $1 AND deleted_at IS NULL';

/** Every method ignores deleted projects. */
export function createProjectRepository(query) {
  return {
    async findByReferenceKey(workspaceId, referenceKey) {
      const [row] = await query(`${UNDELETED_PROJECTS_SQL} AND reference_key = $2`, [workspaceId, referenceKey]);
      return row ? RECORD_TABLES.project.fromRow(row) : null;
    },

    async hasCustomerProjects(workspaceId, customerId) {
      const rows = await query(`${UNDELETED_PROJECTS_SQL} AND customer_id = $2 LIMIT 1`, [workspaceId, customerId]);
      return rows.length > 0;
    },

    async hasSiteProjects(workspaceId, siteId) {
      const rows = await query(`${UNDELETED_PROJECTS_SQL} AND site_id = $2 LIMIT 1`, [workspaceId, siteId]);
      return rows.length > 0;
    },
  };
}
