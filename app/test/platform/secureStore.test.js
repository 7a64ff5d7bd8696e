import * as SecureStore from 'expo-secure-store';
import { secureStore } from '../../src/platform/secureStore.js';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

it('stores an item that stays readable while the phone is locked', async () => {
  await secureStore.setItem('session.token', 'secret');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session.token', 'secret', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('rejects on a read error instead of reporting a missing item', async () => {
  SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStore.getItem('session.token')).rejects.toThrow('not allowed');
});
