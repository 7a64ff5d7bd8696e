import { deleteRows } from './deleteRows.js';

/** The repositories whose rows belong to no workspace. */
export function createAccountRepositories(tables) {
  const epoch = {
    getEpoch: () => tables.settings.get('epoch'),
    setEpoch(value) {
      tables.settings.set('epoch', value);
    },
  };

  const users = {
    lockEmail() {
      // Transactions already run one at a time.
    },
    findByEmail: (email) => [...tables.users.values()].find((user) => user.email === email) ?? null,
    saveUser(user) {
      tables.users.set(user.id, user);
    },
    deleteUser(userId) {
      tables.users.delete(userId);
      deleteRows(tables.sessions, (session) => session.userId === userId);
    },
  };

  const sessions = {
    insertSession(session) {
      tables.sessions.set(session.tokenHash, session);
    },
    findSession(tokenHash) {
      const session = tables.sessions.get(tokenHash);
      return session ? { user: tables.users.get(session.userId), lastUsedAt: session.lastUsedAt } : null;
    },
    setLastUsedAt(tokenHash, lastUsedAt) {
      const session = tables.sessions.get(tokenHash);
      if (session) tables.sessions.set(tokenHash, { ...session, lastUsedAt });
    },
    deleteSession(tokenHash) {
      tables.sessions.delete(tokenHash);
    },
    deleteLastUsedBefore: (timestamp) => deleteRows(tables.sessions, ({ lastUsedAt }) => lastUsedAt < timestamp),
    deleteAllSessions: () => tables.sessions.clear(),
  };

  const signInCodes = {
    findByEmail: (email) => tables.signInCodes.get(email) ?? null,
    saveCode(code) {
      tables.signInCodes.set(code.email, code);
    },
    deleteIssuedBefore: (timestamp) => deleteRows(tables.signInCodes, ({ issuedAt }) => issuedAt < timestamp),
  };

  return { epoch, users, sessions, signInCodes };
}
