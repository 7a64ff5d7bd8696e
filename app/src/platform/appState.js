import { AppState } from 'react-native';
import { skipRepeats } from './skipRepeats.js';

// iOS is 'inactive' behind a permission prompt or Control Centre, where the app still runs.
function isForeground(state) {
  return state !== 'background';
}

export const appState = {
  isActive: () => isForeground(AppState.currentState),

  subscribe(listener) {
    const notifyListener = skipRepeats(listener, isForeground(AppState.currentState));
    const subscription = AppState.addEventListener('change', (state) => notifyListener(isForeground(state)));
    return () => subscription.remove();
  },
};
