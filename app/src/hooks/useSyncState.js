import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspaceServices } from './useWorkspaceServices.js';

/** Selects from the sync service's state. The result is compared shallowly. */
export function useSyncState(selector) {
  return useStore(useWorkspaceServices().sync.state, useShallow(selector));
}
