// Runs the phone's entry point, under both the iOS and the Android preset.
import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hideAsync } from 'expo-splash-screen';
import { isTaskDefined } from 'expo-task-manager';
import { createNativePlatform } from '../../src/platform/createNativePlatform.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hideAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.0.0' } }));
jest.mock('expo-background-task', () => ({ registerTaskAsync: jest.fn() }));
// jest-expo mocks the native modules of Expo's packages only.
jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('react-native-blob-util', () => ({}));

// index.js reads the variable as it loads, and an import would be hoisted above this assignment.
process.env.EXPO_PUBLIC_API_URL = 'https://api.workmark.example';
require('../../index.js');
const [RootComponent] = registerRootComponent.mock.lastCall;

it('defines the background task without mounting a component', () => {
  expect(isTaskDefined('background-sync')).toBe(true);
});

it('replaces the splash screen with Sign In on the native platform', async () => {
  render(<RootComponent />);

  expect(await screen.findByRole('button', { name: 'Send code' }, { timeout: 60_000 })).toBeOnTheScreen();
  expect(hideAsync).toHaveBeenCalled();
});

it('removes a trailing slash from EXPO_PUBLIC_API_URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.workmark.example/';

  expect(createNativePlatform().apiUrl).toBe('https://api.workmark.example');
});

it('throws when EXPO_PUBLIC_API_URL is not set', () => {
  process.env.EXPO_PUBLIC_API_URL = '';

  expect(createNativePlatform).toThrow('EXPO_PUBLIC_API_URL was not set');
});
