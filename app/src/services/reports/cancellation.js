import { AppError } from '../errors.js';

function createCancelledError() {
  return new AppError('cancelled', 'signal was aborted');
}

export function throwIfCancelled(signal) {
  if (signal?.aborted) throw createCancelledError();
}

/** Settles like `promise`, but rejects as soon as `signal` aborts. The work behind `promise` continues. */
export function raceWithCancellation(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createCancelledError());
    if (signal?.aborted) handleAbort();
    signal?.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}
