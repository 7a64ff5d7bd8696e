import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { skipRepeats } from './skipRepeats.js';

// `isInternetReachable` is ignored: Android reports false on a LAN that can still reach the server.
export const network = {
  async isConnected() {
    const { isConnected } = await getNetworkStateAsync();
    return isConnected;
  },

  subscribe(listener) {
    // Android also emits when only the signal strength changes.
    const notifyListener = skipRepeats(listener);
    const subscription = addNetworkStateListener(({ isConnected }) => notifyListener(isConnected));
    return () => subscription.remove();
  },
};
