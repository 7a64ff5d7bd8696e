import * as Location from 'expo-location';
import { location } from '../../src/platform/location.js';

jest.mock('expo-location', () => ({
  Accuracy: jest.requireActual('expo-location').Accuracy,
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const onFix = jest.fn();
const onError = jest.fn();
const subscription = { remove: jest.fn() };

function buildPosition({ accuracy = 5, ...overrides } = {}) {
  return { coords: { latitude: 53.99, longitude: -1.54, accuracy }, timestamp: 1000.6, ...overrides };
}

async function startWatch() {
  const stop = await location.watchPosition({ onFix, onError });
  const [options, emitPosition, emitError] = Location.watchPositionAsync.mock.lastCall;
  return { stop, options, emitPosition, emitError };
}

beforeEach(() => {
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.watchPositionAsync.mockResolvedValue(subscription);
});

it('reports a position as a fix with a whole-millisecond timestamp', async () => {
  const { emitPosition } = await startWatch();

  emitPosition(buildPosition({ mocked: true }));

  expect(onFix).toHaveBeenCalledWith({ lat: 53.99, lng: -1.54, accuracyM: 5, timestampMs: 1001, isMocked: true });
});

it.each([null, 0, -1])('treats an accuracy of %s as unknown', async (accuracy) => {
  const { emitPosition } = await startWatch();

  emitPosition(buildPosition({ accuracy }));

  expect(onFix).toHaveBeenCalledWith(expect.objectContaining({ accuracyM: null }));
});

it('requests fixes while stationary, without the Android settings dialog', async () => {
  const { options } = await startWatch();

  expect(options).toMatchObject({ distanceInterval: 0, timeInterval: 2000, mayShowUserSettingsDialog: false });
});

it('starts with a recent last known position', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue(buildPosition());

  await startWatch();

  expect(Location.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 30_000 });
  expect(onFix).toHaveBeenCalledTimes(1);
});

it('reports disabled location services to onError', async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);

  await location.watchPosition({ onFix, onError });

  expect(onError).toHaveBeenCalledWith(new Error('Location services are disabled'));
});

it('returns a usable stop function when the watch fails to start', async () => {
  Location.watchPositionAsync.mockRejectedValue(new Error('Not authorized to use location services'));

  const { stop } = await startWatch();

  expect(stop).not.toThrow();
});

it('reports an iOS stream error, which is a string, as an Error', async () => {
  const { emitError } = await startWatch();

  emitError('Location unknown');

  expect(onError).toHaveBeenCalledWith(new Error('Location unknown'));
});

it('removes the subscription on stop', async () => {
  const { stop } = await startWatch();

  stop();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
