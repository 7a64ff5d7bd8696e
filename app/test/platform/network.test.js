import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from '../../src/platform/network.js';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

it('counts Wi-Fi without internet access as connected', async () => {
  getNetworkStateAsync.mockResolvedValue({ type: 'WIFI', isConnected: true, isInternetReachable: false });

  expect(await network.isConnected()).toBe(true);
});

it('notifies only when connectivity changes', () => {
  const listener = jest.fn();
  network.subscribe(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;

  emitState({ isConnected: true });
  emitState({ isConnected: true });
  emitState({ isConnected: false });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('removes the native listener on unsubscribe', () => {
  const remove = jest.fn();
  addNetworkStateListener.mockReturnValue({ remove });
  const unsubscribe = network.subscribe(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});
