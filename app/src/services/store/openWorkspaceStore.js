// The local store of one server, user and workspace. Operations run one at a time, and each writes before it publishes.
import { createWorkspaceRecord } from '@workmark/domain';
import pLimit from 'p-limit';
import { openConfirmedCache } from './confirmedCache.js';
import { createEditOperations } from './createEditOperations.js';
import { createStoreView } from './createStoreView.js';
import { createSyncOperations } from './createSyncOperations.js';
import { openMutationHistory } from './mutationHistory.js';
import { filterKeys, openDatabase } from './openDatabase.js';
import { openPendingWork } from './pendingWork.js';

const PREFERENCE_KEY_PREFIX = 'preference:';

export async function openWorkspaceStore({ platform, scopeId, membership }) {
  const { workspaceId, workspaceName, invitedAt, userId, role } = membership;
  const database = await openDatabase(platform, `workspace-${scopeId}`);
  const keys = await database.listKeys();

  const placeholderWorkspace = createWorkspaceRecord({ id: workspaceId, name: workspaceName, createdAt: invitedAt });
  const cache = await openConfirmedCache(database, keys, placeholderWorkspace);
  const pendingWork = await openPendingWork(database, keys);
  const history = openMutationHistory(database, keys);
  const preferences = Object.fromEntries(await database.readMany(filterKeys(keys, PREFERENCE_KEY_PREFIX)));
  const view = await createStoreView({ cache, pendingWork, actor: { userId, role }, preferences });

  /** The device's time, corrected by the last known offset to the server's clock. */
  function getCorrectedTimeMs() {
    return platform.clock.now() + (cache.getPullState().clockOffsetMs ?? 0);
  }

  async function setPreference(key, value) {
    await database.write([[PREFERENCE_KEY_PREFIX + key, [key, value]]]);
    view.publish({ preferences: { ...view.state.getState().preferences, [key]: value } });
  }

  return {
    state: view.state,
    getCorrectedTimeMs,
    getPullState: cache.getPullState,
    ...serialiseOperations({
      ...createEditOperations({ platform, view, pendingWork, history, getCorrectedTimeMs }),
      ...createSyncOperations({ view, cache, pendingWork, history }),
      setPreference,
      readConfirmedPhotos: cache.readPhotos,
      deleteDatabase: database.clear,
      // Resolves once the operations queued before it have finished.
      waitUntilIdle: () => undefined,
    }),
  };
}

function serialiseOperations(operations) {
  const runExclusively = pLimit(1);
  const entries = Object.entries(operations).map(([name, operation]) => [
    name,
    (...args) => runExclusively(operation, ...args),
  ]);
  return Object.fromEntries(entries);
}
