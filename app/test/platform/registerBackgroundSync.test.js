import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { registerBackgroundSync } from '../../src/platform/registerBackgroundSync.js';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  ...jest.requireActual('expo-background-task'),
  registerTaskAsync: jest.fn(),
}));

let runRegisteredTask;

beforeEach(() => {
  registerTaskAsync.mockImplementation(async (taskName) => {
    runRegisteredTask = new Map(defineTask.mock.calls).get(taskName);
    if (!runRegisteredTask) throw new Error(`Task '${taskName}' is not defined`);
  });
});

it('does not sync until the system runs the task', async () => {
  const runSync = jest.fn();

  await registerBackgroundSync(runSync);

  expect(runSync).not.toHaveBeenCalled();
});

it('syncs and reports success when the system runs the task', async () => {
  const runSync = jest.fn().mockResolvedValue();
  await registerBackgroundSync(runSync);

  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Success);
  expect(runSync).toHaveBeenCalledTimes(1);
});

it('reports failure when the sync rejects', async () => {
  await registerBackgroundSync(jest.fn().mockRejectedValue(new Error('database is locked')));

  expect(await runRegisteredTask()).toBe(BackgroundTaskResult.Failed);
});
