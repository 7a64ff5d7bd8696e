export function createWorkspaceRepository(query) {
  return {
    async findLatestRevision(workspaceId) {
      const [row] = await query('SELECT latest_revision FROM workspaces WHERE id = $1', [workspaceId]);
      return row?.latest_revision ?? null;
    },

    /** As `findLatestRevision`, and blocks other writers of the workspace until the transaction ends. */
    async lockLatestRevision(workspaceId) {
      const [row] = await query('SELECT latest_revision FROM workspaces WHERE id = $1 FOR UPDATE', [workspaceId]);
      return row?.latest_revision ?? null;
    },

    async setLatestRevision(workspaceId, revision) {
      await query('UPDATE workspaces SET latest_revision = $2 WHERE id = $1', [workspaceId, revision]);
    },

    /** Also deletes every row that belongs to the workspace. */
    async deleteWorkspace(workspaceId) {
      await query('DELETE FROM workspaces WHERE id = $1', [workspaceId]);
    },
  };
}
