import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useWorkspaceServices } from '../../../hooks/useWorkspaceServices.js';

/** Measures the workspace's files each time the screen gains focus. `usage` is null until the first result. */
export function useStorageUsage() {
  const { storage } = useWorkspaceServices();
  const [result, setResult] = useState({ usage: null, error: null });

  const reload = useCallback(() => {
    storage.getUsage().then(
      (usage) => setResult({ usage, error: null }),
      (error) => setResult({ usage: null, error }),
    );
  }, [storage]);
  useFocusEffect(reload);

  return { ...result, reload };
}
