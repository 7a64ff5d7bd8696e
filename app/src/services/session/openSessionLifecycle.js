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
    const { user, memberships, activeWorkspaceId, removalNotice } = getAccount();
    if (!user || !getToken()) {
      state.setState({ ...SIGNED_OUT_STATE, expiredEmail: user?.email ?? null, removalNotice });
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
    const accountFields = { user, memberships, expiredEmail: null, removalNotice };
    state.setState({ status, ...accountFields, workspaceServices, retainedWork, ...stateFields });

    const localMemberships = localWorkspaces.map((local) => findMembership(local.membership.workspaceId));
    for (const localMembership of localMemberships.filter(Boolean)) {
      // A workspace that cannot be opened reports its error when the user switches to it.
      await ignoreFailure(pool.startWorkspace(localMembership));
    }
  }

  /** @param profile A response of `GET /me`. */
  async function storeProfile({ user, memberships, removedWorkspaceIds }, stateFields) {
    const removedRunningId = removedWorkspaceIds.find(pool.getMembership);
    if (removedRunningId) return endSessionAfterRemoval(removedRunningId);

    await updateAccount({ user, memberships });
    const activeIds = memberships.filter(({ status }) => status === 'active').map(({ workspaceId }) => workspaceId);
    for (const { membership, retainedWork } of listOwnLocalWorkspaces()) {
      if (retainedWork || activeIds.includes(membership.workspaceId)) continue;
      if (removedWorkspaceIds.includes(membership.workspaceId)) await pool.releaseWorkspace(membership);
      else await pool.retainWorkspace(membership);
    }
    return publishAccount(stateFields);
  }

  /** @param {() => Promise<void>} [cleanUp] Deletes local data. The session ends even if it fails. */
  async function endSession(cleanUp) {
    ignoreFailure(createApiClient({ platform, token: getToken() }).request('DELETE', '/auth/session'));
    // The screens unmount, and save their drafts, before their records are deleted.
    state.setState({ ...SIGNED_OUT_STATE, status: 'loading' });
    await accountStorage.clearToken();
    try {
      await createFileSharing(platform).removeCopies();
      await cleanUp?.();
    } finally {
      await pool.stopAll();
      await publishAccount();
    }
  }

  function endSessionAfterRemoval(workspaceId) {
    return endSession(async () => {
      const removalNotice = await pool.releaseWorkspace(pool.getMembership(workspaceId));
      await accountStorage.clearUser({ removalNotice });
    });
  }

  // If the clean-up after a removal fails, the user's next sign-in repeats it.
  function handleAuthError(error, { token, workspaceId }) {
    const transition = runForToken(token, async () => {
      if (error.code === 'unauthorized') await endSession();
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
