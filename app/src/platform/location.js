import * as Location from 'expo-location';
import { getPermissionStatus } from './getPermissionStatus.js';

const LAST_KNOWN_FIX_MAX_AGE_MS = 30_000;

const WATCH_OPTIONS = {
  accuracy: Location.Accuracy.High,
  // By default Android sends no new fix until the phone has moved 50 m.
  distanceInterval: 0,
  timeInterval: 2000,
  mayShowUserSettingsDialog: false,
};

function buildFix({ coords, timestamp, mocked }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: coords.accuracy > 0 ? coords.accuracy : null,
    timestampMs: Math.round(timestamp),
    // Only Android reports this, so false does not prove that a fix is real.
    isMocked: mocked === true,
  };
}

async function startWatching({ onFix, onError }) {
  if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are disabled');

  const lastPosition = await Location.getLastKnownPositionAsync({ maxAge: LAST_KNOWN_FIX_MAX_AGE_MS });
  if (lastPosition) onFix(buildFix(lastPosition));

  return Location.watchPositionAsync(
    WATCH_OPTIONS,
    (position) => onFix(buildFix(position)),
    (reason) => onError(new Error(reason)),
  );
}

export const location = {
  getPermission: async () => getPermissionStatus(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => getPermissionStatus(await Location.requestForegroundPermissionsAsync()),

  /** Resolves to a function that stops the watch. Every failure goes to `onError`. */
  async watchPosition({ onFix, onError }) {
    let subscription;
    try {
      subscription = await startWatching({ onFix, onError });
    } catch (error) {
      onError(error);
    }
    return () => subscription?.remove();
  },
};
