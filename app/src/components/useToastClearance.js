import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useContext, useState } from 'react';
import { ToastContext } from '../context/ToastContext.js';

/**
 * Keeps toasts above a view pinned to the bottom of the focused screen. Returns that view's `onLayout` handler.
 * `bottomOffset` is the distance in points from the bottom of the window to the bottom of the view.
 */
export function useToastClearance({ bottomOffset = 0, isEnabled = true } = {}) {
  const { addClearance } = useContext(ToastContext);
  const [height, setHeight] = useState(0);

  useFocusEffect(
    useCallback(
      () => (isEnabled ? addClearance(bottomOffset + height) : undefined),
      [addClearance, bottomOffset, height, isEnabled],
    ),
  );

  return (event) => setHeight(event.nativeEvent.layout.height);
}
