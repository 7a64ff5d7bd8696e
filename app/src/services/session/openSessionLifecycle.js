// The transitions between signed out and signed in. They run one at a time.
import pLimit from 'p-limit';
import { createApiClient } from '../api/createApiClient.js';
import { ignoreFailure } from '../errors.js';
import { createFileSharing } from '../files/createFileSharing.js';
import { createWorkspacePool } from './createWorkspacePool.js';
import { openAccountStorage } from './openAccountStorage.js';

export const SIGNED_OUT_STATE = {
  status: 'signedOut',
  user: null,
  memberships: [],
  workspaceServices: null,
  expiredEmail: null,
  removalNotice: null,
  retainedWork: [],
  welcomeMembership: null,
  isNewWorkspace: false,
};

export async function openSessionLifecycle({ platform, state }) {
  const accountStorage = await openAccountStorage(platform);
  const { getAccount, getToken, updateAccount } = accountStorage;
  const pool = createWorkspacePool({ platform, accountStorage, onAuthError: handleAuthError });
  const runExclusively = pLimit(1);

  /** Runs `transition` unless the session of `token` has ended meanwhile. */
  function runForToken(token, transition) {
    return runExclusively(() => (token && token === getToken() ? transition() : undefined));
  }

  function createAccountApi() {
    const token = getToken();
    return createApiClient({ platform, token, onAuthError: (error) => handleAuthError(error, { token }) });
  }

  function listOwnLocalWorkspaces() {
    const { user, localWorkspaces } = getAccount();
    return localWorkspaces.filter(({ membership }) => membership.email === user.email);
  }

  /** Starts the active workspace, publishes the stored account with `stateFields`, then starts the other workspaces. */
  async function publishAccount(stateFields) {
    const { user, memberships, activeWorkspaceId, expiredEmail, removalNotice } = getAccount();
    if (!user || !getToken()) {
      state.setState({ ...SIGNED_OUT_STATE, expiredEmail: user?.email ?? expiredEmail, removalNotice });
      return;
    }
    const activeMemberships = memberships.filter(({ status }) => status === 'active');
    const findMembership = (workspaceId) => activeMemberships.find((item) => item.workspaceId === workspaceId);
    const membership = findMembership(activeWorkspaceId) ?? activeMemberships[0];
    const workspaceServices = membership ? await pool.startWorkspace(membership) : null;

    const localWorkspaces = listOwnLocalWorkspaces();
    const retainedWork = localWorkspaces
      .filter((local) => local.retainedWork && !findMembership(local.membership.workspaceId))
      .map((local) => local.retainedWork);
    const status = membership ? 'ready' : 'needsWorkspace';
    const accountFields = { user, memberships, expiredEmail, removalNotice };
    state.setState({ status, ...accountFields, workspaceServices, retainedWork, ...stateFields });

    const localMemberships = localWorkspaces.map((local) => findMembership(local.membership.workspaceId));
    for (const localMembership of localMemberships.filter(Boolean)) await pool.startWorkspace(localMembership);
  }

  /** @param profile A response of `GET /me`. */
  async function storeProfile({ user, memberships, removedWorkspaceIds }, { accountFields, stateFields } = {}) {
    const removedRunningId = removedWorkspaceIds.find(pool.getMembership);
    if (removedRunningId) return endSessionAfterRemoval(removedRunningId);

    await updateAccount({ user, memberships, ...accountFields });
    for (const { membership, retainedWork } of listOwnLocalWorkspaces()) {
      if (!retainedWork && removedWorkspaceIds.includes(membership.workspaceId))
        await pool.releaseWorkspace(membership);
    }
    return publishAccount(stateFields);
  }

  /** @param {() => Promise<object | void>} cleanUp Deletes local data, and resolves to account fields to store. */
  async function endSession(cleanUp) {
    ignoreFailure(createApiClient({ platform, token: getToken() }).request('DELETE', '/auth/session'));
    // The screens unmount before their records are deleted.
    state.setState({ ...SIGNED_OUT_STATE, status: 'loading' });
    try {
      await accountStorage.clearSession(await cleanUp());
      await createFileSharing(platform).removeCopies();
    } finally {
      await pool.stopAll();
      await publishAccount();
    }
  }

  function endSessionAfterRemoval(workspaceId) {
    return endSession(async () => ({ removalNotice: await pool.releaseWorkspace(pool.getMembership(workspaceId)) }));
  }

  // If the transition fails, the next request gets the same response and repeats it.
  function handleAuthError(error, { token, workspaceId }) {
    const transition = runForToken(token, async () => {
      if (error.code === 'unauthorized') await endSession(async () => ({ expiredEmail: getAccount().user.email }));
      else if (pool.getMembership(workspaceId)) await endSessionAfterRemoval(workspaceId);
    });
    ignoreFailure(transition);
  }

  await runExclusively(publishAccount);
  return {
    accountStorage,
    pool,
    createAccountApi,
    runExclusively,
    runForToken,
    publishAccount,
    storeProfile,
    endSession,
  };
}
