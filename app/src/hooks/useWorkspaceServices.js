import { useContext } from 'react';
import { WorkspaceContext } from '../context/WorkspaceProvider.js';

export function useWorkspaceServices() {
  return useContext(WorkspaceContext);
}
