import { useStore } from 'zustand';
import { useWorkspaceServices } from './useWorkspaceServices.js';

export function useLogoUri() {
  return useStore(useWorkspaceServices().logos.state, (state) => state.logoUri);
}
