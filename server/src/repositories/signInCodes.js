export function createSignInCodeRepository(query) {
  return {
    async findByEmail(email) {
      const [row] = await query('SELECT * FROM sign_in_codes WHERE email = $1', [email]);
      if (!row) return null;
      return {
        email,
        codeHmac: row.code_hmac,
        issuedAt: row.issued_at,
        attemptCount: row.attempt_count,
        sendTimes: row.send_times.map((date) => date.toISOString()),
        failureTimes: row.failure_times.map((date) => date.toISOString()),
      };
    },

    async saveCode({ email, codeHmac, issuedAt, attemptCount, sendTimes, failureTimes }) {
      await query(
        `INSERT INTO sign_in_codes (email, code_hmac, issued_at, attempt_count, send_times, failure_times)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (email) DO UPDATE
         SET code_hmac = $2, issued_at = $3, attempt_count = $4, send_times = $5, failure_times = $6`,
        [email, codeHmac, issuedAt, attemptCount, sendTimes, failureTimes],
      );
    },

    async deleteIssuedBefore(timestamp) {
      await query('DELETE FROM sign_in_codes WHERE issued_at < $1', [timestamp]);
    },
  };
}
