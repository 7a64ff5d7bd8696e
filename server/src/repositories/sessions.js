export function createSessionRepository(query) {
  return {
    async insertSession({ tokenHash, userId, lastUsedAt }) {
      const values = [tokenHash, userId, lastUsedAt];
      await query('INSERT INTO sessions (token_hash, user_id, last_used_at) VALUES ($1, $2, $3)', values);
    },

    /** Returns `{ user, lastUsedAt }`. */
    async findSession(tokenHash) {
      const [row] = await query(
        'SELECT id, email, name, last_used_at FROM sessions JOIN users ON users.id = user_id WHERE token_hash = $1',
        [tokenHash],
      );
      return row ? { user: { id: row.id, email: row.email, name: row.name }, lastUsedAt: row.last_used_at } : null;
    },

    async setLastUsedAt(tokenHash, lastUsedAt) {
      await query('UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1', [tokenHash, lastUsedAt]);
    },

    async deleteSession(tokenHash) {
      await query('DELETE FROM sessions WHERE token_hash = $1', [tokenHash]);
    },

    async deleteLastUsedBefore(timestamp) {
      await query('DELETE FROM sessions WHERE last_used_at < $1', [timestamp]);
    },

    async deleteAllSessions() {
      await query('DELETE FROM sessions');
    },
  };
}
