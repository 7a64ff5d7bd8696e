import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK_NAME = 'background-sync';
// The shortest interval that Android accepts. Both systems choose the actual time.
const MINIMUM_INTERVAL_MIN = 15;

/** Call at module scope: the system can start the bundle only to run the task, without mounting a component. */
export function registerBackgroundSync(runSync) {
  defineTask(TASK_NAME, async () => {
    try {
      await runSync();
      return BackgroundTaskResult.Success;
    } catch {
      return BackgroundTaskResult.Failed;
    }
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MIN });
}
