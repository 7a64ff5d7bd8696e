// Connectivity, API requests and file transfers. Airplane mode and the browser's offline state cut all of them.
import { callBridge } from './bridge.js';
import { switchStore } from './switchStore.js';

export const API_URL = `${location.origin}/api`;

const NETWORK_ERROR_MESSAGE = 'Network request failed';

function isOnline() {
  return navigator.onLine && !switchStore.getState().isAirplaneMode;
}

function subscribe(listener) {
  let wasOnline = isOnline();
  function handleChange() {
    if (isOnline() === wasOnline) return;
    wasOnline = !wasOnline;
    listener(wasOnline);
  }
  const unsubscribeFromSwitches = switchStore.subscribe(handleChange);
  window.addEventListener('online', handleChange);
  window.addEventListener('offline', handleChange);
  return () => {
    unsubscribeFromSwitches();
    window.removeEventListener('online', handleChange);
    window.removeEventListener('offline', handleChange);
  };
}

export const network = { isConnected: async () => isOnline(), subscribe };

/** Calls `request` with a signal that aborts when `callerSignal` does or the connection drops. */
async function runWhileOnline(callerSignal, request) {
  if (!isOnline()) throw new TypeError(NETWORK_ERROR_MESSAGE);
  const connection = new AbortController();
  const unsubscribe = subscribe(() => connection.abort(new TypeError(NETWORK_ERROR_MESSAGE)));
  try {
    return await request(AbortSignal.any([connection.signal, callerSignal].filter(Boolean)));
  } finally {
    unsubscribe();
  }
}

export function fetchWhileOnline(url, init = {}) {
  return runWhileOnline(init.signal, async (signal) => {
    const response = await fetch(url, { ...init, signal });
    if (response.headers.has('X-Connection-Failed')) throw new TypeError(NETWORK_ERROR_MESSAGE);
    return response;
  });
}

// Transfers are polled because open requests would occupy the browser's six connections and block file operations.
function runTransfer(direction, { url, signal: callerSignal, onProgress, ...options }) {
  return runWhileOnline(callerSignal, async (signal) => {
    signal.throwIfAborted();
    const path = url.slice(API_URL.length);
    const transferId = await callBridge('transfers.start', { ...options, direction, path });
    while (!signal.aborted) {
      const { progress, response } = await callBridge('transfers.poll', { transferId });
      if (progress) onProgress?.(progress);
      if (response) return response;
    }
    await callBridge('transfers.abort', { transferId });
    throw signal.reason;
  });
}

export const transfers = {
  upload: (options) => runTransfer('upload', options),
  download: (options) => runTransfer('download', options),
};
