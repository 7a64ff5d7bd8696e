import { useIsFocused } from '@react-navigation/native';
import { useAsyncResult } from '../../../hooks/useAsyncResult.js';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';

/** Measures the workspace's files each time the screen gains focus. `usage` is null until the first result. */
export function useStorageUsage() {
  const { storage } = useWorkspaceServices();
  const isFocused = useIsFocused();
  const { value, error, reload } = useAsyncResult(isFocused ? storage.getUsage : null);

  return { usage: error ? null : value, error, reload };
}
