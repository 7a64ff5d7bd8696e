export function createLogoRepository(query) {
  return {
    async findLogo(workspaceId, id) {
      const [logo] = await query(
        'SELECT id, sha256, remote_key AS "remoteKey" FROM logos WHERE workspace_id = $1 AND id = $2',
        [workspaceId, id],
      );
      return logo ?? null;
    },

    async insertLogo(workspaceId, { id, sha256, remoteKey }) {
      const values = [workspaceId, id, sha256, remoteKey];
      await query('INSERT INTO logos (workspace_id, id, sha256, remote_key) VALUES ($1, $2, $3, $4)', values);
    },
  };
}
