import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useWorkspaceServices } from './useWorkspaceServices.js';

/** Selects from the workspace store's state. The result is compared shallowly. */
export function useRecords(selector) {
  return useStore(useWorkspaceServices().store.state, useShallow(selector));
}
