// The simulated device's settings. They live in localStorage, which the panel and the framed app share.
// The panel loads this module without a bundler, so it has no imports.

const SWITCH_STORAGE_KEY = 'workmark-preview.switches';

const DEFAULT_SWITCHES = {
  cameraPermission: 'undetermined',
  cameraFailure: 'none',
  locationPermission: 'undetermined',
  locationSignal: 'precise',
  isAirplaneMode: false,
  storage: 'normal',
};

function getState() {
  return { ...DEFAULT_SWITCHES, ...JSON.parse(localStorage.getItem(SWITCH_STORAGE_KEY)) };
}

function update(changes) {
  const unknownNames = Object.keys(changes).filter((name) => !(name in DEFAULT_SWITCHES));
  if (unknownNames.length > 0) throw new Error(`Unknown device switches: ${unknownNames.join(', ')}`);
  localStorage.setItem(SWITCH_STORAGE_KEY, JSON.stringify({ ...getState(), ...changes }));
  // The browser dispatches "storage" only to the origin's other documents.
  window.dispatchEvent(new StorageEvent('storage'));
}

function subscribe(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}

export const switchStore = { getState, update, subscribe };
