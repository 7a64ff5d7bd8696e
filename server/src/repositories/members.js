import { RECORD_TABLES } from './recordTables.js';

const { fromRow } = RECORD_TABLES.member;

export function createMemberRepository(query) {
  return {
    /** Members of every status. */
    async listMembers(workspaceId) {
      const rows = await query('SELECT * FROM members WHERE workspace_id = $1', [workspaceId]);
      return rows.map(fromRow);
    },

    /** Members of every status with this e-mail, each with its `workspaceName`, oldest invite first. */
    async listMemberships(email) {
      const rows = await query(
        `SELECT members.*, workspaces.name AS workspace_name
         FROM members JOIN workspaces ON workspaces.id = members.workspace_id
         WHERE members.email = $1 ORDER BY invited_at`,
        [email],
      );
      return rows.map((row) => ({ ...fromRow(row), workspaceName: row.workspace_name }));
    },
  };
}
