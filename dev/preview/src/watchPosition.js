import { switchStore } from './switchStore.js';

const FIX_INTERVAL_MS = 2000;

const FIX_BY_SIGNAL = {
  precise: { lat: 53.99212, lng: -1.54181, accuracyM: 6, isMocked: false },
  approximate: { lat: 53.99, lng: -1.54, accuracyM: 850, isMocked: false },
  mocked: { lat: 51.50072, lng: -0.12462, accuracyM: 5, isMocked: true },
};

export async function watchPosition({ onFix, onError }) {
  function reportPosition() {
    const { locationPermission, locationSignal } = switchStore.getState();
    if (locationPermission !== 'granted') onError(new Error(`Location permission is ${locationPermission}`));
    else if (locationSignal === 'off') onError(new Error('Location services are disabled'));
    else if (locationSignal !== 'none') onFix({ ...FIX_BY_SIGNAL[locationSignal], timestampMs: Date.now() });
  }

  const intervalId = setInterval(reportPosition, FIX_INTERVAL_MS);
  const unsubscribe = switchStore.subscribe(reportPosition);
  queueMicrotask(reportPosition);
  return () => {
    clearInterval(intervalId);
    unsubscribe();
  };
}
