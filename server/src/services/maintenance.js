import pLimit from 'p-limit';
import { HOUR_MS } from '../clock.js';

/**
 * Runs `tasks` at start-up and then hourly. Every replica runs them, so each task must tolerate a concurrent run.
 *
 * @param {{ tasks: ((signal: AbortSignal) => Promise<void>)[] }} options `signal` aborts at shutdown.
 */
export function createMaintenanceService({ tasks, logger }) {
  const runExclusively = pLimit(1);
  const shutdown = new AbortController();
  let interval;

  /** Never rejects: a failed task is logged, and the next run repeats it. */
  function runTasks() {
    return runExclusively(async () => {
      for (const task of tasks) {
        if (shutdown.signal.aborted) return;
        await task(shutdown.signal).catch((error) => logger.error({ err: error, task: task.name }, 'task failed'));
      }
    });
  }

  function startSchedule() {
    runTasks();
    interval = setInterval(runTasks, HOUR_MS);
  }

  /** Resolves once the run in progress has stopped. */
  async function stopSchedule() {
    shutdown.abort();
    await runExclusively(() => clearInterval(interval));
  }

  return { runTasks, startSchedule, stopSchedule };
}
