// iOS refuses to present a sheet while a system modal is open, and React Native never retries.
import { act, render, screen } from '@testing-library/react-native';
import Sheet from '@workmark/app/src/components/Sheet.js';
import '@workmark/app/src/i18n/i18n.js';
import { imagePicker } from '@workmark/app/src/platform/imagePicker.js';
import { sharing } from '@workmark/app/src/platform/sharing.js';
import { Directory } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchImageLibraryAsync: jest.fn(),
}));

const ANIMATION_TIMEOUT_MS = 1000;
const LINK_SHARE_TIMEOUT_MS = 20_000;

let nativeCall;

function finishAnimations() {
  return act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));
}

function callNativeModule() {
  return new Promise((resolve, reject) => {
    nativeCall = { resolve, reject };
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  shareAsync.mockImplementation(callNativeModule);
  launchImageLibraryAsync.mockImplementation(callNativeModule);
  jest.spyOn(Share, 'share').mockImplementation(callNativeModule);
  jest.spyOn(Directory, 'pickDirectoryAsync').mockImplementation(callNativeModule);
});

afterEach(async () => {
  nativeCall.resolve();
  await finishAnimations();
  jest.useRealTimers();
});

describe.each([
  ['the share sheet of a file', () => sharing.shareFile({ uri: 'file:///cache/Report.pdf' })],
  ['the share sheet of a link', () => sharing.shareLink({ url: 'https://workmark.example/r/1', message: 'Report' })],
  ['the directory picker', () => sharing.saveFiles([])],
  ['the image picker', () => imagePicker.pickImages({ allowsMultiple: true })],
])('a sheet requested while %s is open', (_description, openSystemModal) => {
  beforeEach(async () => {
    openSystemModal().catch(jest.fn());
    render(<Sheet isVisible title="Import result" onClose={jest.fn()} />);
    await finishAnimations();
  });

  it('stays hidden', () => {
    expect(screen.queryByText('Import result')).not.toBeOnTheScreen();
  });

  it.each(['resolve', 'reject'])('appears after the native call ends with %s', async (settleMethod) => {
    nativeCall[settleMethod]();
    await finishAnimations();

    expect(screen.getByText('Import result')).toBeOnTheScreen();
  });
});

it('shows a sheet after the timeout when the native call that shares a link never settles', async () => {
  sharing.shareLink({ url: 'https://workmark.example/r/1', message: 'Report' });
  render(<Sheet isVisible title="Import result" onClose={jest.fn()} />);

  await act(() => jest.advanceTimersByTimeAsync(LINK_SHARE_TIMEOUT_MS));
  await finishAnimations();

  expect(screen.getByText('Import result')).toBeOnTheScreen();
});
