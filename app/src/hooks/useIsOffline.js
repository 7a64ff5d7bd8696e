import { useSyncState } from './useSyncState.js';

/** Whether the latest sync could not reach the server. */
export function useIsOffline() {
  return useSyncState((state) => state.connection === 'offline');
}
