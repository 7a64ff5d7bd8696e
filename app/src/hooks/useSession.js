import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useAppServices } from './useAppServices.js';

/** Selects from the session's state. The result is compared shallowly. */
export function useSession(selector) {
  return useStore(useAppServices().session.state, useShallow(selector));
}
