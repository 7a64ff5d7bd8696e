import { useEffect, useState, useSyncExternalStore } from 'react';
import { usePlatform } from '../../../hooks/usePlatform.js';

/** The free disk space, or null when unknown. It is read again when `pendingShotCount` or the app state changes. */
export function useFreeByteCount(pendingShotCount) {
  const { appState, files } = usePlatform();
  const isActive = useSyncExternalStore(appState.subscribe, appState.isActive);
  const [freeByteCount, setFreeByteCount] = useState(null);

  useEffect(() => {
    files.getFreeByteCount().then(setFreeByteCount, () => setFreeByteCount(null));
  }, [files, isActive, pendingShotCount]);

  return freeByteCount;
}
