import { DAY_MS } from '@workmark/domain';
import { getAgeMs, getTimestamp, HOUR_MS } from '../clock.js';
import { ApiError } from '../errors.js';
import { createToken, hashToken } from './tokens.js';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
// Devices poll every 15 s, so recording each use would turn every read into a write.
const LAST_USE_RESOLUTION_MS = HOUR_MS;

export function createSessionService({ database, clock }) {
  /** Returns the session's token. */
  async function createSession(transaction, userId) {
    const token = createToken();
    await transaction.sessions.insertSession({ tokenHash: hashToken(token), userId, lastUsedAt: getTimestamp(clock) });
    return token;
  }

  /** Returns the token's user, and extends the session. */
  async function authenticateToken(token) {
    const tokenHash = hashToken(token);
    const session = await database.sessions.findSession(tokenHash);
    const idleMs = session ? getAgeMs(clock, session.lastUsedAt) : Infinity;
    if (idleMs >= SESSION_LIFETIME_MS) throw new ApiError('unauthorized', 'the bearer token is unknown or expired');
    if (idleMs >= LAST_USE_RESOLUTION_MS) await database.sessions.setLastUsedAt(tokenHash, getTimestamp(clock));
    return session.user;
  }

  return {
    createSession,
    authenticateToken,
    deleteSession: (token) => database.sessions.deleteSession(hashToken(token)),
    deleteExpiredSessions: () => database.sessions.deleteLastUsedBefore(getTimestamp(clock, -SESSION_LIFETIME_MS)),
  };
}
