// The account actions that screens call.
import { createStore } from 'zustand/vanilla';
import { ignoreFailure } from '../errors.js';
import { createMembershipActions } from './createMembershipActions.js';
import { openSessionLifecycle, SIGNED_OUT_STATE } from './openSessionLifecycle.js';

export function createSession(platform) {
  const state = createStore(() => ({ ...SIGNED_OUT_STATE, status: 'loading', startError: null }));
  let lifecycle = null;
  let startRun = null;
  let unsubscribeFromAppState = null;

  async function openSession() {
    state.setState({ status: 'loading', startError: null });
    try {
      lifecycle = await openSessionLifecycle({ platform, state });
    } catch (startError) {
      startRun = null;
      state.setState({ status: 'failed', startError });
      return;
    }
    unsubscribeFromAppState = platform.appState.subscribe((isActive) => isActive && refreshInBackground());
    refreshInBackground();
  }

  /** Opens the stored session without the network. A repeated call does nothing unless the previous one failed. */
  function start() {
    startRun ??= openSession();
    return startRun;
  }

  /** Stops all timers and network work, and keeps all data. */
  async function stop() {
    unsubscribeFromAppState?.();
    await lifecycle?.runExclusively(lifecycle.pool.stopAll);
  }

  function request(method, path, body) {
    return lifecycle.createAccountApi().request(method, path, { body });
  }

  async function requestProfile(method, body) {
    const token = lifecycle.accountStorage.getToken();
    const { memberships } = lifecycle.accountStorage.getAccount();
    const profile = await request(method, '/me', body);
    await lifecycle.runForToken(token, () => {
      // Memberships that changed on this device during the request are newer than those in the response.
      const currentMemberships = lifecycle.accountStorage.getAccount().memberships;
      const isStale = currentMemberships !== memberships;
      return lifecycle.storeProfile(
        isStale ? { ...profile, memberships: currentMemberships, removedWorkspaceIds: [] } : profile,
      );
    });
  }

  function refreshInBackground() {
    if (lifecycle.accountStorage.getToken()) ignoreFailure(requestProfile('GET'));
  }

  async function verifyCode(email, code) {
    const { token, joinedMemberId, ...profile } = await request('POST', '/auth/verify', { email, code });
    const welcomeMembership = profile.memberships.find(({ id }) => id === joinedMemberId) ?? null;
    await lifecycle.runExclusively(async () => {
      await lifecycle.accountStorage.storeSession(token, profile);
      await lifecycle.storeProfile(profile, { welcomeMembership });
    });
  }

  /** Deletes the local data except pending work, and all local data of the workspaces in `deletedWorkspaceIds`. */
  function endSession(deletedWorkspaceIds) {
    const { accountStorage, pool } = lifecycle;
    return lifecycle.endSession(async () => {
      for (const membership of pool.listMemberships()) {
        if (deletedWorkspaceIds.includes(membership.workspaceId)) await pool.deleteWorkspace(membership);
        else await pool.releaseWorkspace(membership);
      }
      await accountStorage.clearUser();
    });
  }

  // The request is inside the transition, so that a concurrent sync's `unauthorized` does not end the session first.
  function deleteAccount({ confirmedWorkspaceNames = [] } = {}) {
    return lifecycle.runExclusively(async () => {
      const { deletedWorkspaceIds } = await request('DELETE', '/me', { confirmedWorkspaceNames });
      await endSession(deletedWorkspaceIds);
    });
  }

  return {
    state,
    start,
    stop,
    listWorkspaceServices: () => lifecycle?.pool.listServices() ?? [],
    requestCode: (email) => request('POST', '/auth/code', { email }),
    verifyCode,
    refreshAccount: () => requestProfile('GET'),
    async updateProfile(fields) {
      await requestProfile('PATCH', fields);
      state.getState().workspaceServices?.sync.syncNow();
    },
    signOut: () => lifecycle.runExclusively(endSession, []),
    deleteAccount,
    ...createMembershipActions({ platform, state, request, getLifecycle: () => lifecycle }),
  };
}
