import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

// Android's threshold for a large screen.
const MIN_ROTATING_EDGE = 600;

function subscribeToDimensions(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

// Measures the screen, because an Android tablet held in landscape launches the app in a narrow portrait window.
function getOrientation() {
  const { width, height } = Dimensions.get('screen');
  return Math.min(width, height) >= MIN_ROTATING_EDGE ? 'default' : 'portrait_up';
}

/** The stack's `orientation` option: tablets rotate and phones stay in portrait. */
export function useScreenOrientation() {
  return useSyncExternalStore(subscribeToDimensions, getOrientation);
}
