// Client of the gateway's device bridge, which runs the Node platform on this browser profile's own directory.
import { switchStore } from './switchStore.js';

const DEVICE_ID_KEY = 'workmark-preview.deviceId';

function getDeviceId() {
  if (!localStorage.getItem(DEVICE_ID_KEY)) localStorage.setItem(DEVICE_ID_KEY, crypto.randomUUID());
  return localStorage.getItem(DEVICE_ID_KEY);
}

export const DEVICE_URL = `${location.origin}/__dev/devices/${getDeviceId()}`;

/** Resolves with the Node platform's result, or rejects with its error message. */
export async function requestBridge(url, { method, contentType, body }) {
  const headers = { 'Content-Type': contentType, 'X-Device-Storage': switchStore.getState().storage };
  const response = await fetch(url, { method, headers, body });
  if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}: ${await response.text()}`);
  const { result, errorMessage } = await response.json();
  if (errorMessage !== undefined) throw new Error(errorMessage);
  return result;
}

export function callBridge(operation, parameters = {}) {
  return requestBridge(`${DEVICE_URL}/operations/${operation}`, {
    method: 'POST',
    contentType: 'application/json',
    body: JSON.stringify(parameters),
  });
}
