/** Reduces the sync state to its most urgent `{ status, count? }`. `pendingWork` is from `summarisePendingWork`. */
export function getSyncStatus({ pendingWork, connection, hasCompletedFirstSync }) {
  const { fileCount, failedCount, rejectedCount, hasPendingWork } = pendingWork;
  if (failedCount + rejectedCount > 0) return { status: 'failed', count: failedCount + rejectedCount };
  if (connection === 'offline' && fileCount > 0) return { status: 'offlineWithFiles', count: fileCount };
  if (connection !== 'online') return { status: connection };
  if (fileCount > 0) return { status: 'uploading', count: fileCount };
  return { status: hasPendingWork || !hasCompletedFirstSync ? 'syncing' : 'synced' };
}
