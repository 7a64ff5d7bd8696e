// The store operations that the server's answers cause.
import { listUnblockedEntries, toPendingEntry } from './outboxEntries.js';

export function createSyncOperations({ view, cache, pendingWork, history }) {
  async function storePushResults(results) {
    const { outbox } = pendingWork.collections;
    const entries = results
      .filter(({ id }) => outbox.has(id))
      .map(({ id, status, revision, code }) => ({ ...outbox.get(id), status, revision, code }));
    await pendingWork.update({ outbox: { put: entries } });
    if (entries.some(({ status }) => status === 'rejected')) await view.rebuild();
    else view.publish();
  }

  function listConfirmedUploadTasks(changes) {
    return changes.flatMap(({ record }) => {
      const task = pendingWork.collections.uploadTasks.get(record.id);
      const storedSha256 = (record.remoteFile && record.capture.sha256) || (record.pdfRemoteKey && record.pdfSha256);
      return task && task.sha256 === storedSha256 ? [task] : [];
    });
  }

  // Runs only after the last page: a later edit by a colleague moves a record behind its mutation's revision.
  async function confirmAppliedEntries({ revision, serverTime }) {
    const entries = view.listOutbox().filter((entry) => entry.status === 'applied' && entry.revision <= revision);
    if (entries.length === 0) return;
    await history.addEntries(entries, Date.parse(serverTime));
    await pendingWork.update({ outbox: { remove: entries } });
  }

  async function storePulledPage(page, clockOffsetMs) {
    const { changes, cursor, databaseEpoch, hasMore, serverTime } = page;
    const previousOutbox = pendingWork.collections.outbox;
    const unblockedEntries = listUnblockedEntries(view.listOutbox(), new Set(changes.map(({ record }) => record.id)));
    try {
      // Before the cursor advances, because these changes are not pulled a second time.
      await pendingWork.update({
        uploadTasks: { remove: listConfirmedUploadTasks(changes) },
        outbox: { put: unblockedEntries.map(toPendingEntry) },
      });
      const completionFields = hasMore ? {} : { hasCompletedFirstSync: true, lastSyncedAt: serverTime };
      await cache.storeChanges(changes, { cursor, databaseEpoch, clockOffsetMs, ...completionFields });
      if (!hasMore) await confirmAppliedEntries(page);
    } finally {
      if (changes.length > 0 || pendingWork.collections.outbox !== previousOutbox) await view.rebuild();
      else view.publish();
    }
  }

  /** Sets `fields` on the tasks in `ids` that still exist, or removes those tasks when `fields` is null. */
  async function updateUploadTasks(ids, fields) {
    const tasks = ids.map((id) => pendingWork.collections.uploadTasks.get(id)).filter(Boolean);
    const changes = fields ? { put: tasks.map((task) => ({ ...task, ...fields })) } : { remove: tasks };
    await pendingWork.update({ uploadTasks: changes });
    view.publish();
  }

  /** After a server restore: queues the confirmed mutations and `uploadTasks` again, and restarts the pull. */
  async function requeueConfirmedWork(uploadTasks) {
    const appliedEntries = view.listOutbox().filter(({ status }) => status === 'applied');
    const entries = [...(await history.readEntries()), ...appliedEntries].map(toPendingEntry);
    await pendingWork.update({ outbox: { put: entries }, uploadTasks: { put: uploadTasks } });
    await clearConfirmedData({ databaseEpoch: null });
  }

  /** Removes everything except pending work. By default the epoch stays, so that a later restore is noticed. */
  async function clearConfirmedData({ databaseEpoch } = {}) {
    await history.clear();
    await cache.clear(databaseEpoch);
    await view.rebuild();
  }

  return { storePushResults, storePulledPage, updateUploadTasks, requeueConfirmedWork, clearConfirmedData };
}
