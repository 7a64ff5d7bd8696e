export function createAppliedMutationRepository(query) {
  return {
    /** Returns `[{ id, revision }]` for those of `mutationIds` that were applied. */
    listMutations(workspaceId, mutationIds) {
      const values = [workspaceId, mutationIds];
      return query('SELECT id, revision FROM applied_mutations WHERE workspace_id = $1 AND id = ANY($2)', values);
    },

    /** Stores `[{ id, revision }]`, and skips ids that are stored already. */
    async insertMutations(workspaceId, mutations) {
      await query(
        `INSERT INTO applied_mutations (workspace_id, id, revision)
         SELECT $1, * FROM unnest($2::uuid[], $3::bigint[]) ON CONFLICT DO NOTHING`,
        [workspaceId, mutations.map(({ id }) => id), mutations.map(({ revision }) => revision)],
      );
    },
  };
}
