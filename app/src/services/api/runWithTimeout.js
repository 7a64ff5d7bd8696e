import { AppError, getErrorCode } from '../errors.js';

/**
 * Runs a network operation and aborts it after `timeoutMs` without progress, or when one of `signals` aborts.
 * Failures become an AppError with the code `timeout`, `cancelled` or `network`.
 *
 * @param {(signal: AbortSignal, restartTimeout: () => void) => Promise} operation
 */
export async function runWithTimeout({ clock, timeoutMs, signals }, operation) {
  const controller = new AbortController();
  const abortOperation = () => controller.abort();
  const isCancelled = () => signals.some((signal) => signal.aborted);
  let cancelTimer = null;

  function restartTimeout() {
    cancelTimer?.();
    cancelTimer = clock.startTimer(abortOperation, timeoutMs);
  }

  if (isCancelled()) throw new AppError('cancelled', 'request was cancelled before it started');
  for (const signal of signals) signal.addEventListener('abort', abortOperation);
  restartTimeout();
  try {
    return await operation(controller.signal, restartTimeout);
  } catch (error) {
    if (getErrorCode(error) === 'disk_full') throw error;
    if (isCancelled()) throw new AppError('cancelled', 'request was cancelled', { cause: error });
    if (controller.signal.aborted) throw new AppError('timeout', `no progress for ${timeoutMs} ms`, { cause: error });
    throw new AppError('network', `request failed: ${error.message}`, { cause: error });
  } finally {
    cancelTimer();
    for (const signal of signals) signal.removeEventListener('abort', abortOperation);
  }
}
