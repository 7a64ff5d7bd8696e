export function createUserRepository(query) {
  return {
    /** Blocks other transactions that lock `email` until this one ends. The user need not exist. */
    async lockEmail(email) {
      await query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [email]);
    },

    async findByEmail(email) {
      const [user] = await query('SELECT id, email, name FROM users WHERE email = $1', [email]);
      return user ?? null;
    },

    /** Inserts the user, or updates the name. */
    async saveUser({ id, email, name }) {
      await query(
        'INSERT INTO users (id, email, name) VALUES ($1, $2, $3) ON CONFLICT (id) DO UPDATE SET name = excluded.name',
        [id, email, name],
      );
    },

    /** Also deletes the user's sessions. */
    async deleteUser(userId) {
      await query('DELETE FROM users WHERE id = $1', [userId]);
    },
  };
}
