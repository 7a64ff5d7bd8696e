// What the device remembers about one server: the account in a database, and its token in the secure store.
import { ignoreFailure } from '../errors.js';
import { openDatabase } from '../store/openDatabase.js';

const ACCOUNT_KEY = 'account';
const SCOPE_ID_LENGTH = 24;

const INITIAL_ACCOUNT = {
  user: null,
  memberships: [],
  activeWorkspaceId: null,
  expiredEmail: null,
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

  async function storeToken(nextToken) {
    await secureStore.setItem(tokenKey, nextToken);
    token = nextToken;
  }

  async function clearSession(fields) {
    await updateAccount({ user: null, memberships: [], ...fields });
    token = null;
    await ignoreFailure(secureStore.removeItem(tokenKey));
  }

  return { getAccount: () => account, getToken: () => token, updateAccount, storeToken, clearSession };
}
