import { useCallback, useRef, useState } from 'react';
import { useToast } from './useToast.js';

/** `runAction(action)` ignores calls while an action is running, and shows a rejection as a toast. */
export function useAsyncAction() {
  const { showError } = useToast();
  const [isRunning, setIsRunning] = useState(false);
  // Two presses can arrive before the render that disables the button.
  const isRunningRef = useRef(false);

  const runAction = useCallback(
    async (action) => {
      if (isRunningRef.current) return;
      isRunningRef.current = true;
      setIsRunning(true);
      try {
        await action();
      } catch (error) {
        showError(error);
      } finally {
        isRunningRef.current = false;
        setIsRunning(false);
      }
    },
    [showError],
  );

  return { runAction, isRunning };
}
