import { switchStore } from './switchStore.js';

function isActive() {
  return document.visibilityState === 'visible';
}

function getPermissionsKey() {
  const { cameraPermission, locationPermission } = switchStore.getState();
  return `${cameraPermission}/${locationPermission}`;
}

function subscribe(listener) {
  let permissionsKey = getPermissionsKey();
  // On a phone a permission changes only while the app is out of the foreground.
  const unsubscribeFromSwitches = switchStore.subscribe(() => {
    if (getPermissionsKey() === permissionsKey) return;
    permissionsKey = getPermissionsKey();
    listener(false);
    listener(true);
  });
  const handleVisibilityChange = () => listener(isActive());
  document.addEventListener('visibilitychange', handleVisibilityChange);
  return () => {
    unsubscribeFromSwitches();
    document.removeEventListener('visibilitychange', handleVisibilityChange);
  };
}

export const appState = { isActive, subscribe };
