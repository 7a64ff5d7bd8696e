// Decides when to sync, and runs one push-then-pull at a time.
import { createStore } from 'zustand/vanilla';
import { isConnectionError } from '../errors.js';
import { pullChanges } from './pullChanges.js';
import { pushOutbox } from './pushOutbox.js';
import { resendConfirmedWork } from './resendConfirmedWork.js';

const EDIT_SYNC_DELAY_MS = 400;
const POLL_INTERVAL_MS = 15_000;

/** @param {() => void} options.onSynced Called after each sync that finishes. */
export function createSyncService({ platform, api, store, paths, photoFiles, onSynced }) {
  const { appState, clock, network } = platform;
  const state = createStore(() => ({ connection: 'online', progress: null, error: null }));
  let subscriptions = null;
  let cancelTimer = null;
  let isEditSyncScheduled = false;
  let currentRun = null;
  let queuedRun = null;

  async function pushAndPull() {
    await pushOutbox({ api, store });
    const outcome = await pullChanges({ api, store, photoFiles, clock }, (progress) => state.setState({ progress }));
    if (outcome === 'complete') return;
    await resendConfirmedWork({ platform, store, paths });
    await pushAndPull();
  }

  async function runSync() {
    try {
      await pushAndPull();
      state.setState({ connection: 'online', progress: null, error: null });
      onSynced();
      return true;
    } catch (error) {
      const connection = isConnectionError(error) ? 'offline' : 'error';
      state.setState({ connection, progress: null, error });
      return false;
    } finally {
      currentRun = null;
      if (!isEditSyncScheduled && appState.isActive()) startTimer(POLL_INTERVAL_MS);
    }
  }

  /** Resolves to whether a sync that started after this call finished. Never rejects. */
  function syncNow() {
    if (!currentRun) {
      currentRun = runSync();
      return currentRun;
    }
    queuedRun ??= currentRun.then(() => {
      queuedRun = null;
      return syncNow();
    });
    return queuedRun;
  }

  /** As `syncNow`, but rejects with the error of a sync that did not finish. */
  async function syncOrThrow() {
    const hasFinished = await syncNow();
    if (!hasFinished) throw state.getState().error;
  }

  function startTimer(delayMs) {
    if (!subscriptions) return;
    cancelTimer?.();
    cancelTimer = clock.startTimer(() => {
      isEditSyncScheduled = false;
      syncNow();
    }, delayMs);
  }

  /** Syncs shortly, once for a burst of calls. */
  function scheduleSync() {
    if (isEditSyncScheduled) return;
    isEditSyncScheduled = true;
    startTimer(EDIT_SYNC_DELAY_MS);
  }

  function handleStoreChange({ outbox }, previousState) {
    if (outbox !== previousState.outbox && outbox.some(({ status }) => status === 'pending')) scheduleSync();
  }

  function start() {
    subscriptions = [
      store.state.subscribe(handleStoreChange),
      // Also on a disconnect: only a request tells whether the server is reachable.
      network.subscribe(syncNow),
      appState.subscribe((isActive) => isActive && syncNow()),
    ];
    syncNow();
  }

  async function stop() {
    for (const unsubscribe of subscriptions ?? []) unsubscribe();
    subscriptions = null;
    cancelTimer?.();
    await (queuedRun ?? currentRun);
  }

  return { state, syncNow, syncOrThrow, scheduleSync, start, stop };
}
