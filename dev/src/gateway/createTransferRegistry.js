// Runs file transfers in the background while the browser polls them.
import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_TIMEOUT_MS = 100;

export function createTransferRegistry() {
  const transfersById = new Map();

  function abortTransfer(transferId) {
    transfersById.get(transferId)?.abortController.abort();
    transfersById.delete(transferId);
  }

  return {
    abortTransfer,
    abortAll: () => [...transfersById.keys()].forEach(abortTransfer),

    /** Calls `runTransfer({ signal, onProgress })` and returns the id to poll. */
    startTransfer(runTransfer) {
      const transferId = randomUUID();
      const transfer = { abortController: new AbortController(), progress: null };
      const onProgress = (progress) => Object.assign(transfer, { progress });
      transfer.outcomes = Promise.allSettled([runTransfer({ signal: transfer.abortController.signal, onProgress })]);
      transfersById.set(transferId, transfer);
      return transferId;
    },

    /** Returns the progress since the last poll and, once the transfer has ended, its response. */
    async pollTransfer(transferId) {
      const transfer = transfersById.get(transferId);
      if (!transfer) throw new Error(`No transfer has the id ${transferId}`);
      const [outcome] = await Promise.race([transfer.outcomes, delay(POLL_TIMEOUT_MS, [])]);
      if (outcome) transfersById.delete(transferId);
      if (outcome?.status === 'rejected') throw outcome.reason;

      const { progress } = transfer;
      transfer.progress = null;
      return { progress, response: outcome?.value ?? null };
    },
  };
}
