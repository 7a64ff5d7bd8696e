export function createBlobDeletionRepository(query) {
  return {
    /** Skips keys that are queued already. */
    async enqueueDeletions(keys, requestedAt) {
      await query(
        'INSERT INTO blob_deletions (key, requested_at) SELECT unnest($1::text[]), $2 ON CONFLICT DO NOTHING',
        [keys, requestedAt],
      );
    },

    listDeletions() {
      return query('SELECT key, requested_at AS "requestedAt" FROM blob_deletions');
    },

    async dequeueDeletion(key) {
      await query('DELETE FROM blob_deletions WHERE key = $1', [key]);
    },
  };
}
