import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { HOUR_MS } from '../src/clock.js';
import { createMaintenanceService } from '../src/services/maintenance.js';

describe('createMaintenanceService', () => {
  const logger = { error: vi.fn() };

  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());

  it('runs a task at the start and then hourly', async () => {
    const task = vi.fn().mockResolvedValue();
    createMaintenanceService({ tasks: [task], logger }).startSchedule();

    await vi.advanceTimersByTimeAsync(2 * HOUR_MS);

    expect(task).toHaveBeenCalledTimes(3);
  });

  it('runs the tasks that follow a failed one', async () => {
    const tasks = [vi.fn().mockRejectedValue(new Error('EIO')), vi.fn().mockResolvedValue()];

    await createMaintenanceService({ tasks, logger }).runTasks();

    expect(tasks[1]).toHaveBeenCalledOnce();
  });

  it('leaves no timer after stopSchedule', async () => {
    const maintenance = createMaintenanceService({ tasks: [], logger });
    maintenance.startSchedule();

    await maintenance.stopSchedule();

    expect(vi.getTimerCount()).toBe(0);
  });
});
