import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ToastContext } from '../context/ToastContext.js';
import { getErrorMessage } from '../i18n/getErrorMessage.js';
import Toast from './Toast.js';

const SHORT_DURATION_MS = 3000;
const LONG_DURATION_MS = 7000;

/** Shows one toast at a time; a new one replaces the current one. */
export default function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const controls = useMemo(
    () => ({
      showToast: setToast,
      showError: (error) => setToast({ message: getErrorMessage(error), isError: true }),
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
          actionLabel={toast.action?.label}
          onActionPress={handleActionPress}
        />
      )}
    </ToastContext>
  );
}
