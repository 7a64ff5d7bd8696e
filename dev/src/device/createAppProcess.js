// One run of the app, from launch until it is killed. Every call into the platform and every callback out of it passes
// through here, so that the services of a killed app, which still exist in this Node process, have no further effect.
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** @param onCall receives `{ name, phase: 'start' | 'end', args }` for each asynchronous call, and may kill the process */
export function createAppProcess(onCall) {
  const pendingCalls = new Set();
  const cleanupCallbacks = new Set();
  let isKilled = false;

  /** After a kill, the returned function starts nothing and its promises never settle. */
  function bindCall(name, operation) {
    return (...args) =>
      new Promise((resolve) => {
        if (!isKilled) onCall({ name, phase: 'start', args });
        if (isKilled) return;

        const result = operation(...args);
        const pendingCall = Promise.allSettled([result]).then(() => {
          pendingCalls.delete(pendingCall);
          if (!isKilled) onCall({ name, phase: 'end', args });
          if (!isKilled) resolve(result);
        });
        pendingCalls.add(pendingCall);
      });
  }

  function addCleanup(cleanUp) {
    cleanupCallbacks.add(cleanUp);
    if (isKilled) cleanUp();
    return () => {
      cleanupCallbacks.delete(cleanUp);
      cleanUp();
    };
  }

  /** Resolves once no call is in flight and the code that awaited the last one has started no other. */
  async function waitUntilIdle() {
    do {
      await Promise.all(pendingCalls);
      await yieldToEventLoop();
    } while (pendingCalls.size > 0);
  }

  return {
    bindCall,
    addCleanup,
    waitUntilIdle,

    bindCapability: (capabilityName, operations) =>
      Object.fromEntries(
        Object.entries(operations).map(([name, operation]) => [name, bindCall(`${capabilityName}.${name}`, operation)]),
      ),

    /** Takes effect at once; resolves when the file and storage calls that had already started have finished. */
    kill() {
      isKilled = true;
      for (const cleanUp of cleanupCallbacks) cleanUp();
      cleanupCallbacks.clear();
      return waitUntilIdle();
    },
  };
}
