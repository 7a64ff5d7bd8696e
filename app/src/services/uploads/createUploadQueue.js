import { createStore } from 'zustand/vanilla';
import { getErrorCode, ignoreFailure, isAuthError, isConnectionError } from '../errors.js';
import { getUploadId } from '../store/outboxEntries.js';
import { sortBySequence } from '../store/pendingWork.js';
import { uploadTaskFile } from './uploadTaskFile.js';
import { canRemoveTask, getFailedAttemptFields, getRemainingDelayMs, INITIAL_ATTEMPT_FIELDS } from './uploadTasks.js';

const MAX_CONCURRENT_UPLOADS = 3;
const PROGRESS_STEP_COUNT = 20;

/**
 * Uploads the store's tasks. While the server is unreachable the queue is paused and uses no attempt, until `resume`.
 *
 * @param {() => void} options.onUploaded Called after each upload that succeeds.
 */
export function createUploadQueue({ platform, api, store, paths, onUploaded }) {
  const { appState, clock, files, network } = platform;
  const state = createStore(() => ({ progressById: new Map() }));
  const activeRuns = new Map();
  let subscriptions = null;
  let cancelTimer = null;
  let isPaused = false;
  // Counts suspensions and connectivity changes, to tell whether one happened during an upload.
  let interruptionCount = 0;

  function setProgress(id, progress) {
    const progressById = new Map(state.getState().progressById);
    if (progressById.get(id) === progress) return;
    if (progress === null) progressById.delete(id);
    else progressById.set(id, progress);
    state.setState({ progressById });
  }

  function listWaitingTasks() {
    const { outbox, uploadTasks, hasCompletedFirstSync } = store.state.getState();
    // A first sync drops the tasks of the files that the server already has.
    if (!hasCompletedFirstSync) return [];
    const unappliedEntries = outbox.filter(({ status }) => status !== 'applied');
    const blockedIds = new Set(unappliedEntries.map(({ mutation }) => getUploadId(mutation)));
    const isWaiting = ({ id, uploadState }) => uploadState === 'pending' && !blockedIds.has(id) && !activeRuns.has(id);
    return sortBySequence([...uploadTasks.values()].filter(isWaiting));
  }

  function startDueUploads() {
    cancelTimer?.();
    if (!subscriptions || isPaused || activeRuns.size >= MAX_CONCURRENT_UPLOADS) return;
    const nowMs = clock.now();
    let shortestDelayMs = Infinity;
    for (const task of listWaitingTasks()) {
      const delayMs = getRemainingDelayMs(task, nowMs);
      if (delayMs > 0) shortestDelayMs = Math.min(shortestDelayMs, delayMs);
      else if (activeRuns.size < MAX_CONCURRENT_UPLOADS) activeRuns.set(task.id, runTask(task));
    }
    if (shortestDelayMs < Infinity) cancelTimer = clock.startTimer(startDueUploads, shortestDelayMs);
  }

  async function runTask(task) {
    try {
      await attemptUpload(task);
    } catch {
      // The outcome could not be stored, so the task is still pending and would be retried in a tight loop.
      isPaused = true;
    }
    activeRuns.delete(task.id);
    setProgress(task.id, null);
    startDueUploads();
  }

  async function attemptUpload(task) {
    const initialInterruptionCount = interruptionCount;
    setProgress(task.id, 0);
    try {
      await uploadTaskFile({ api, files, paths }, task, ({ transferredBytes, totalBytes }) => {
        const fraction = Math.min(1, transferredBytes / (totalBytes ?? task.byteCount));
        if (activeRuns.has(task.id))
          setProgress(task.id, Math.floor(fraction * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT);
      });
    } catch (error) {
      if (await isCountedFailure(error, interruptionCount !== initialInterruptionCount)) {
        await store.updateUploadTasks([task.id], getFailedAttemptFields(task, getErrorCode(error), clock.now()));
      } else {
        isPaused = true;
      }
      return;
    }
    // A logo has no record whose pull would confirm it, so its task ends here.
    await store.updateUploadTasks(
      [task.id],
      task.kind === 'logo' ? null : { uploadState: 'uploaded', errorCode: null },
    );
    onUploaded();
  }

  // Time offline, suspended or signed out uses no attempt.
  async function isCountedFailure(error, wasInterrupted) {
    if (isAuthError(error) || getErrorCode(error) === 'cancelled') return false;
    if (!isConnectionError(error)) return true;
    if (wasInterrupted || !appState.isActive()) return false;
    const health = await api.request('GET', '/health').catch(() => null);
    return health?.status === 'ok';
  }

  function resume() {
    isPaused = false;
    startDueUploads();
  }

  async function retry(ids) {
    const { uploadTasks } = store.state.getState();
    const unconfirmedIds = ids.filter((id) => uploadTasks.get(id)?.uploadState !== 'uploaded');
    await store.updateUploadTasks(unconfirmedIds, INITIAL_ATTEMPT_FIELDS);
    resume();
  }

  /** Puts a task ahead of the others. Resolves when its attempt ends, or when the queue cannot start it. */
  async function uploadNow(id) {
    await store.updateUploadTasks([id], { sequence: -1 });
    await retry([id]);
    const isQueued = () => listWaitingTasks().some((task) => task.id === id && task.uploadAttempts === 0);
    while (activeRuns.size > 0 && isQueued()) await Promise.race(activeRuns.values());
    await activeRuns.get(id);
  }

  async function removeTask(task) {
    if (canRemoveTask(task)) await store.updateUploadTasks([task.id], null);
  }

  async function handleConnectivityChange(isConnected) {
    interruptionCount += 1;
    if (!isConnected) return;
    const delayedTasks = listWaitingTasks().filter((task) => task.nextAttemptAt !== null);
    const delayedIds = delayedTasks.map((task) => task.id);
    await ignoreFailure(store.updateUploadTasks(delayedIds, { nextAttemptAt: null }));
    resume();
  }

  function handleAppStateChange() {
    interruptionCount += 1;
  }

  async function waitUntilIdle() {
    while (activeRuns.size > 0) await Promise.all(activeRuns.values());
  }

  function start() {
    subscriptions = [
      store.state.subscribe(startDueUploads),
      network.subscribe(handleConnectivityChange),
      appState.subscribe(handleAppStateChange),
    ];
    startDueUploads();
  }

  async function stop() {
    for (const unsubscribe of subscriptions ?? []) unsubscribe();
    subscriptions = null;
    cancelTimer?.();
    await waitUntilIdle();
  }

  return { state, retry, uploadNow, removeTask, resume, waitUntilIdle, start, stop };
}
