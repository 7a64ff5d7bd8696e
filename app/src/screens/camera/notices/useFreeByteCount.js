import { useCallback } from 'react';
import { useAsyncResult } from '../../../hooks/useAsyncResult.js';
import { useIsAppActive } from '../../../hooks/useIsAppActive.js';
import { usePlatform } from '../../../hooks/usePlatform.js';

/** The free disk space, or null when unknown. It is read again in the foreground and when `pendingShotCount` changes. */
export function useFreeByteCount(pendingShotCount) {
  const { files } = usePlatform();
  const isActive = useIsAppActive();
  const readFreeByteCount = useCallback(() => files.getFreeByteCount(), [files]);
  const { value, error } = useAsyncResult(isActive ? readFreeByteCount : null, pendingShotCount);

  return error ? null : value;
}
