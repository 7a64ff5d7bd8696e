import { expect, it } from 'vitest';
import { getSyncStatus } from '../../src/utils/getSyncStatus.js';

function buildSyncState({ connection = 'online', hasCompletedFirstSync = true, ...pendingWork }) {
  const noPendingWork = { fileCount: 0, failedCount: 0, rejectedCount: 0, hasPendingWork: false };
  return { connection, hasCompletedFirstSync, pendingWork: { ...noPendingWork, ...pendingWork } };
}

it.each([
  [{}, { status: 'synced' }],
  [{ hasCompletedFirstSync: false }, { status: 'syncing' }],
  [{ hasPendingWork: true }, { status: 'syncing' }],
  [{ fileCount: 3 }, { status: 'uploading', count: 3 }],
  [{ connection: 'offline' }, { status: 'offline' }],
  [
    { connection: 'offline', fileCount: 3 },
    { status: 'offlineWithFiles', count: 3 },
  ],
  [{ connection: 'error', fileCount: 3 }, { status: 'error' }],
  [
    { connection: 'offline', failedCount: 1, rejectedCount: 2 },
    { status: 'failed', count: 3 },
  ],
])('maps %j to %j', (overrides, expectedStatus) => {
  expect(getSyncStatus(buildSyncState(overrides))).toEqual(expectedStatus);
});
