import { useContext } from 'react';
import { ToastContext } from '../context/ToastContext.js';

/** Returns `{ showToast({ message, isError?, action?: { label, onPress } }), showError(error) }`. */
export function useToast() {
  return useContext(ToastContext);
}
