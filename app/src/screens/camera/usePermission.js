import { useCallback, useEffect, useState } from 'react';
import { usePlatform } from '../../hooks/usePlatform.js';
import { useToast } from '../../hooks/useToast.js';

/**
 * Tracks the permission of `capability` (`platform.camera` or `platform.location`); null until it is known.
 * It is read again on every return to the foreground, because the user may have changed it in Settings.
 */
export function usePermission(capability) {
  const { appState } = usePlatform();
  const { showError } = useToast();
  const [permission, setPermission] = useState(null);

  useEffect(() => {
    const readPermission = () => capability.getPermission().then(setPermission, showError);
    readPermission();
    return appState.subscribe((isActive) => {
      if (isActive) readPermission();
    });
  }, [appState, capability, showError]);

  const requestPermission = useCallback(
    () => capability.requestPermission().then(setPermission, showError),
    [capability, showError],
  );

  return { permission, requestPermission };
}
