import { useEffect, useRef, useState } from 'react';
import { useIsAppActive } from '../../hooks/useIsAppActive.js';
import { usePlatform } from '../../hooks/usePlatform.js';
import { usePermission } from './usePermission.js';

function getCaptureLocation(permission, fix) {
  if (permission === 'denied' || permission === 'undetermined') return { status: 'denied' };
  return fix ? { status: 'ok', fix } : { status: 'unavailable' };
}

/** Watches the position while the camera is open, so that `location` is ready whenever the shutter is pressed. */
export function useCaptureLocation() {
  const { location } = usePlatform();
  const { permission, requestPermission } = usePermission(location);
  const isActive = useIsAppActive();
  const [fix, setFix] = useState(null);
  const [hasFailed, setHasFailed] = useState(false);
  const hasPromptedRef = useRef(false);

  useEffect(() => {
    if (permission !== 'undetermined' || hasPromptedRef.current) return;
    hasPromptedRef.current = true;
    requestPermission();
  }, [permission, requestPermission]);

  // Restarting in the foreground picks up location services that were switched on meanwhile.
  useEffect(() => {
    if (permission !== 'granted' || !isActive) return undefined;
    const handleError = () => setHasFailed(true);
    const stopPromise = location.watchPosition({ onFix: setFix, onError: handleError }).catch(handleError);
    return () => {
      stopPromise.then((stopWatching) => stopWatching?.());
    };
  }, [isActive, location, permission]);

  const captureLocation = getCaptureLocation(permission, fix);
  return {
    location: captureLocation,
    isSearching: captureLocation.status === 'unavailable' && !hasFailed,
    canPrompt: permission === 'undetermined',
    requestPermission,
  };
}
