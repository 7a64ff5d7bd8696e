import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastContext } from '../context/ToastContext.js';
import { getErrorMessage } from '../i18n/getErrorMessage.js';
import Toast from './Toast.js';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/** Shows one toast at a time, above every view that `useToastClearance` has measured. A new one replaces the last. */
export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const [clearances, setClearances] = useState([]);
  const controls = useMemo(
    () => ({
      showToast: setToast,
      showError: (error) => setToast({ message: getErrorMessage(error), isError: true }),
      addClearance(height) {
        const clearance = { height };
        setClearances((current) => [...current, clearance]);
        return () => setClearances((current) => current.filter((other) => other !== clearance));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError || toast.action ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  async function handleActionPress() {
    setToast(null);
    try {
      await toast.action.onPress();
    } catch (error) {
      controls.showError(error);
    }
  }

  return (
    <ToastContext value={controls}>
      {children}
      {toast && (
        <Toast
          message={toast.message}
          isError={toast.isError}
          clearance={Math.max(0, ...clearances.map(({ height }) => height))}
          actionLabel={toast.action?.label}
          onActionPress={handleActionPress}
        />
      )}
    </ToastContext>
  );
}
