import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

export const systemClock = {
  now: () => Date.now(),
  startTimer(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};

/** A clock that stands still, and runs no timer, until `advance` is called. Several devices can share one. */
export function createManualClock(startMs = Date.now()) {
  const timers = new Set();
  let nowMs = startMs;

  function findNextTimer(endMs) {
    return [...timers].filter((timer) => timer.dueMs <= endMs).sort((left, right) => left.dueMs - right.dueMs)[0];
  }

  return {
    now: () => nowMs,

    startTimer(callback, delayMs) {
      const timer = { callback, dueMs: nowMs + Math.max(0, Math.ceil(delayMs)) };
      timers.add(timer);
      return () => timers.delete(timer);
    },

    /**
     * Runs the timers that fall due within `durationMs`, in order.
     * @param waitUntilIdle awaited before each timer. Pass `controls.waitUntilIdle` to let requests finish; without
     *   it, a request in flight reaches its timeout.
     */
    async advance(durationMs, waitUntilIdle = yieldToEventLoop) {
      const endMs = nowMs + durationMs;
      await waitUntilIdle();
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        nowMs = timer.dueMs;
        timer.callback();
        await waitUntilIdle();
      }
      nowMs = endMs;
    },
  };
}
