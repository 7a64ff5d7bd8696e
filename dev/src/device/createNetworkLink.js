// The simulated phone's connection: airplane mode, and a bit rate for file transfers that follows the given clock.
import { createObservable } from './createObservable.js';

const NETWORK_ERROR_MESSAGE = 'Network request failed';

export function createNetworkLink(clock) {
  const isConnected = createObservable(true);
  const activeRequests = new Set();
  let bitsPerSecond = null;
  let throttledChunkCount = 0;

  function abortRequests() {
    for (const abortController of activeRequests) abortController.abort();
  }

  return {
    isConnected,
    abortRequests,

    /** Runs `sendRequest(signal)`. As in expo/fetch, an abort rejects with a plain Error, not an AbortError. */
    async runRequest(callerSignal, sendRequest) {
      if (!isConnected.getValue() || callerSignal?.aborted) throw new Error(NETWORK_ERROR_MESSAGE);

      const abortController = new AbortController();
      const abortRequest = () => abortController.abort();
      callerSignal?.addEventListener('abort', abortRequest);
      activeRequests.add(abortController);
      try {
        return await sendRequest(abortController.signal);
      } catch (error) {
        throw abortController.signal.aborted ? new Error(NETWORK_ERROR_MESSAGE) : error;
      } finally {
        callerSignal?.removeEventListener('abort', abortRequest);
        activeRequests.delete(abortController);
      }
    },

    async waitForLink(byteCount) {
      if (bitsPerSecond === null) return;
      const durationMs = (byteCount * 8 * 1000) / bitsPerSecond;
      throttledChunkCount += 1;
      await new Promise((resolve) => {
        clock.startTimer(() => {
          throttledChunkCount -= 1;
          resolve();
        }, durationMs);
      });
    },

    controls: {
      /** Whether a transfer is waiting for the clock because of `setBitRate`. */
      isTransferThrottled: () => throttledChunkCount > 0,
      setAirplaneMode(isEnabled) {
        isConnected.setValue(!isEnabled);
        if (isEnabled) abortRequests();
      },
      /** @param rate bits per second for each file transfer, or null for no limit */
      setBitRate(rate) {
        bitsPerSecond = rate;
      },
    },
  };
}
