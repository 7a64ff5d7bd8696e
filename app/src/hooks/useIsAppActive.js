import { useSyncExternalStore } from 'react';
import { usePlatform } from './usePlatform.js';

export function useIsAppActive() {
  const { appState } = usePlatform();
  return useSyncExternalStore(appState.subscribe, appState.isActive);
}
