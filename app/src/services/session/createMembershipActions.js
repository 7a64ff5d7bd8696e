// The session's actions for creating, joining, switching and leaving workspaces.
import { createFileSharing } from '../files/createFileSharing.js';
import { createWorkspacePaths } from '../files/workspacePaths.js';
import { listOriginalUris } from '../photos/unsavedPictures.js';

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

  // An earlier attempt may have created the workspace and lost its response.
  async function findOrCreateOwnership(name) {
    const { memberships } = await request('GET', '/me');
    const ownerships = memberships.filter(({ role, status }) => role === 'owner' && status === 'active');
    const ownership = ownerships.find(({ workspaceName }) => workspaceName === name);
    if (ownership) return ownership;
    const { workspace, member } = await request('POST', '/workspaces', { name });
    return { ...member, workspaceName: workspace.name };
  }

  async function createWorkspace(name) {
    await activateMembership(await findOrCreateOwnership(name), { isNewWorkspace: true });
  }

  async function acceptInvite(memberId) {
    const { workspaceName } = state.getState().memberships.find(({ id }) => id === memberId);
    const member = await request('POST', `/members/${memberId}/accept`);
    await activateMembership({ ...member, workspaceName });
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

  async function saveRetainedPhotos(workspaceId) {
    const { removalNotice, retainedWork } = state.getState();
    const { scopeId, workspaceName } = [removalNotice, ...retainedWork].find(
      (work) => work?.workspaceId === workspaceId,
    );
    const uris = await listOriginalUris(platform.files, createWorkspacePaths(platform.files, scopeId));
    const namedFiles = uris.map((uri, index) => ({ uri, fileName: `${workspaceName} ${index + 1}.jpg` }));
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
