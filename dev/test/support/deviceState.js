import { summarisePendingWork } from '@workmark/app/src/services/store/selectors.js';
import { waitUntil } from './setUpDevices.js';

export const getSessionState = (device) => device.getSession().state.getState();
export const getMemberId = (device) => getSessionState(device).memberships[0].id;
export const getPendingWork = (device) => summarisePendingWork(device.getState());
export const getUploadTask = (device, id) => device.getState().uploadTasks.get(id);

export function waitUntilSignedOut(device) {
  return waitUntil(() => getSessionState(device).status === 'signedOut');
}

/** Every value in the device's key-value storage, as one text. */
export function readStoredText(device) {
  return [...device.controls.databases.values()].flatMap((values) => [...values.values()]).join();
}
