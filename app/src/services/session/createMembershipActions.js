// The session's actions for creating, joining, switching and leaving workspaces.
import { createFileSharing } from '../files/createFileSharing.js';
import { createWorkspacePaths } from '../files/workspacePaths.js';

export function createMembershipActions({ platform, state, request, getLifecycle }) {
  /** Stores and publishes the account fields that `getFields(account)` resolves to. */
  function changeAccount(getFields, stateFields) {
    const { accountStorage, publishAccount, runForToken } = getLifecycle();
    return runForToken(accountStorage.getToken(), async () => {
      await accountStorage.updateAccount(await getFields(accountStorage.getAccount()));
      await publishAccount({ isNewWorkspace: false, welcomeMembership: null, ...stateFields });
    });
  }

  function activateMembership(membership, stateFields) {
    const getFields = ({ memberships }) => ({
      memberships: [...omitMembership(memberships, membership.id), membership],
      activeWorkspaceId: membership.workspaceId,
    });
    return changeAccount(getFields, stateFields);
  }

  async function createWorkspace(name) {
    const { workspace, member } = await request('POST', '/workspaces', { name });
    await activateMembership({ ...member, workspaceName: workspace.name }, { isNewWorkspace: true });
  }

  async function acceptInvite(memberId) {
    const invite = state.getState().memberships.find(({ id }) => id === memberId);
    await request('POST', `/members/${memberId}/accept`);
    await activateMembership({ ...invite, status: 'active', userId: state.getState().user.id });
  }

  async function declineInvite(memberId) {
    await request('DELETE', `/members/${memberId}`);
    await changeAccount(({ memberships }) => ({ memberships: omitMembership(memberships, memberId) }));
  }

  // The request is inside the transition, so that a concurrent sync's `member_removed` does not end the session.
  function leaveWorkspace() {
    const { workspaceId } = state.getState().workspaceServices;
    return changeAccount(async ({ memberships }) => {
      const membership = memberships.find((candidate) => candidate.workspaceId === workspaceId);
      await request('DELETE', `/members/${membership.id}`);
      await getLifecycle().pool.releaseWorkspace(membership);
      return { memberships: omitMembership(memberships, membership.id) };
    });
  }

  function dismissRemovalNotice() {
    const { accountStorage, publishAccount, runExclusively } = getLifecycle();
    return runExclusively(async () => {
      await accountStorage.updateAccount({ removalNotice: null });
      await publishAccount();
    });
  }

  // A released workspace keeps only the originals that the server has not confirmed.
  async function saveRetainedPhotos(workspaceId) {
    const { removalNotice, retainedWork } = state.getState();
    const { scopeId, workspaceName } = [removalNotice, ...retainedWork].find(
      (work) => work?.workspaceId === workspaceId,
    );
    const originals = await createWorkspacePaths(platform.files, scopeId).listStoredFiles('photo');
    const namedFiles = originals.map(({ uri }, index) => ({ uri, fileName: `${workspaceName} ${index + 1}.jpg` }));
    return createFileSharing(platform).saveFiles(namedFiles);
  }

  return {
    createWorkspace,
    switchWorkspace: (workspaceId) => changeAccount(() => ({ activeWorkspaceId: workspaceId })),
    acceptInvite,
    declineInvite,
    leaveWorkspace,
    dismissWelcome: () => state.setState({ welcomeMembership: null }),
    dismissRemovalNotice,
    saveRetainedPhotos,
  };
}

function omitMembership(memberships, memberId) {
  return memberships.filter(({ id }) => id !== memberId);
}
