// What the device remembers about one server: the account in a database, and its token in the secure store.
import { ignoreFailure } from '../errors.js';
import { openDatabase } from '../store/openDatabase.js';

const ACCOUNT_KEY = 'account';
const SCOPE_ID_LENGTH = 24;

const INITIAL_ACCOUNT = {
  // Stays when the session expires, so a user without a token means an expired session.
  user: null,
  memberships: [],
  activeWorkspaceId: null,
  removalNotice: null,
  // `{ scopeId, membership, retainedWork }` for each workspace that has data on this device, of any user.
  localWorkspaces: [],
};

/** A name, valid for a database and a directory, that is unique to the server and to `parts`. */
export async function createScopeId(platform, ...parts) {
  const hash = await platform.crypto.hashText(JSON.stringify([platform.apiUrl, ...parts]));
  return hash.slice(0, SCOPE_ID_LENGTH);
}

export async function openAccountStorage(platform) {
  const { secureStore } = platform;
  const serverId = await createScopeId(platform);
  const tokenKey = `workmark.token.${serverId}`;
  const database = await openDatabase(platform, `account-${serverId}`);
  let account = (await database.read(ACCOUNT_KEY)) ?? INITIAL_ACCOUNT;
  // The iOS keychain survives a reinstallation, so a token counts only together with a stored user.
  let token = account.user ? await secureStore.getItem(tokenKey) : null;

  async function updateAccount(fields) {
    const nextAccount = { ...account, ...fields };
    // Launch must not depend on a write, which fails on a full disk.
    if (JSON.stringify(nextAccount) === JSON.stringify(account)) return;
    await database.write([[ACCOUNT_KEY, nextAccount]]);
    account = nextAccount;
  }

  // Writes nothing to the database, so a session can end on a full disk.
  async function clearToken() {
    token = null;
    await ignoreFailure(secureStore.removeItem(tokenKey));
  }

  // In this order no failure leaves one user's token stored with another user's workspaces.
  async function storeSession(nextToken, { user, memberships }) {
    await clearToken();
    await updateAccount({ user, memberships, removalNotice: null });
    await secureStore.setItem(tokenKey, nextToken);
    token = nextToken;
  }

  function clearUser(fields) {
    return updateAccount({ user: null, memberships: [], ...fields });
  }

  return { getAccount: () => account, getToken: () => token, updateAccount, storeSession, clearToken, clearUser };
}
