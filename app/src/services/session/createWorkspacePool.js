// The running workspaces of the signed-in user, and the register of workspaces that have data on this device.
// A workspace keeps running after the user switches to another, so its uploads finish.
import { listOriginalUris } from '../photos/unsavedPictures.js';
import { countOverlongCaptions, summarisePendingWork } from '../store/selectors.js';
import { openWorkspaceServices } from '../workspace/openWorkspaceServices.js';
import { createScopeId } from './openAccountStorage.js';

/** @param {(error: Error, request: { token: string, workspaceId: string }) => void} options.onAuthError */
export function createWorkspacePool({ platform, accountStorage, onAuthError }) {
  const entries = new Map();

  function setLocalWorkspace(scopeId, localWorkspace) {
    const localWorkspaces = new Map(accountStorage.getAccount().localWorkspaces.map((item) => [item.scopeId, item]));
    if (localWorkspace) localWorkspaces.set(scopeId, { scopeId, ...localWorkspace });
    else localWorkspaces.delete(scopeId);
    return accountStorage.updateAccount({ localWorkspaces: [...localWorkspaces.values()] });
  }

  async function createEntry(membership) {
    const { email, workspaceId } = membership;
    const scopeId = await createScopeId(platform, email, workspaceId);
    const token = accountStorage.getToken();
    const handleAuthError = (error) => onAuthError(error, { token, workspaceId });
    const services = await openWorkspaceServices({
      platform,
      scopeId,
      membership,
      token,
      onAuthError: handleAuthError,
    });
    return { scopeId, membership, services };
  }

  async function startWorkspace(membership) {
    if (!entries.has(membership.workspaceId)) {
      const entry = await createEntry(membership);
      const local = accountStorage.getAccount().localWorkspaces.find(({ scopeId }) => scopeId === entry.scopeId);
      // A registered workspace starts without a write, which would fail on a full disk.
      if (!local || local.retainedWork) await setLocalWorkspace(entry.scopeId, { membership, retainedWork: null });
      entries.set(membership.workspaceId, entry);
      entry.services.start();
    }
    return entries.get(membership.workspaceId).services;
  }

  async function takeStoppedEntry(membership) {
    const entry = entries.get(membership.workspaceId) ?? (await createEntry(membership));
    entries.delete(membership.workspaceId);
    await entry.services.stop();
    return entry;
  }

  async function summariseRetainedWork(scopeId, { paths, store }) {
    const { id: workspaceId, name: workspaceName } = store.state.getState().workspace;
    const { changeCount, rejectedCount } = summarisePendingWork(store.state.getState());
    const originalUris = await listOriginalUris(platform.files, paths);
    return {
      workspaceId,
      workspaceName,
      scopeId,
      photoCount: originalUris.length,
      changeCount: changeCount + rejectedCount + countOverlongCaptions(store.state.getState()),
    };
  }

  /**
   * Stops the workspace and deletes its local data, except pending work and overlong captions.
   * Resolves to a summary of what stays.
   */
  async function releaseWorkspace(membership) {
    const { scopeId, services } = await takeStoppedEntry(membership);
    const state = services.store.state.getState();
    const hasLocalWork = summarisePendingWork(state).hasPendingWork || countOverlongCaptions(state) > 0;
    await (hasLocalWork ? services.deleteConfirmedData() : services.deleteLocalData());
    const retainedWork = await summariseRetainedWork(scopeId, services);
    await setLocalWorkspace(scopeId, hasLocalWork ? { membership, retainedWork } : null);
    return retainedWork;
  }

  /** Stops a workspace that the server no longer lists. After a restore this may be its only copy, so all of it stays. */
  async function retainWorkspace(membership) {
    const { scopeId, services } = await takeStoppedEntry(membership);
    const retainedWork = await summariseRetainedWork(scopeId, services);
    await setLocalWorkspace(scopeId, { membership, retainedWork });
  }

  /** Stops the workspace and deletes all of its local data, for a workspace that its user has deleted. */
  async function deleteWorkspace(membership) {
    const { scopeId, services } = await takeStoppedEntry(membership);
    await services.deleteLocalData();
    await setLocalWorkspace(scopeId, null);
  }

  /** Stops every workspace and keeps its data. */
  async function stopAll() {
    for (const membership of listMemberships()) await takeStoppedEntry(membership);
  }

  function listMemberships() {
    return [...entries.values()].map((entry) => entry.membership);
  }

  function listServices() {
    return [...entries.values()].map((entry) => entry.services);
  }

  function getMembership(workspaceId) {
    return entries.get(workspaceId)?.membership;
  }

  return {
    startWorkspace,
    releaseWorkspace,
    retainWorkspace,
    deleteWorkspace,
    stopAll,
    listMemberships,
    listServices,
    getMembership,
  };
}
