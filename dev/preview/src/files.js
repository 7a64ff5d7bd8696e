// File URIs are bridge URLs, so that an <img> can show them.
import { callBridge, DEVICE_URL, requestBridge } from './bridge.js';

function getFileUri(rootName, relativePath) {
  return `${DEVICE_URL}/files/${rootName}/${relativePath.split('/').map(encodeURIComponent).join('/')}`;
}

export function getFileName(uri) {
  return decodeURIComponent(uri.split('/').at(-1));
}

async function readBytes(uri) {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`Cannot read ${uri}: status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

function writeBytes(uri, bytes) {
  return requestBridge(uri, { method: 'PUT', contentType: 'application/octet-stream', body: new Blob([bytes]) });
}

export const files = {
  getDocumentUri: (relativePath) => getFileUri('documents', relativePath),
  getCacheUri: (relativePath) => getFileUri('cache', relativePath),
  readBytes,
  writeBytes,
  exists: (uri) => callBridge('files.exists', { uri }),
  getByteCount: (uri) => callBridge('files.getByteCount', { uri }),
  readBase64: (uri) => callBridge('files.readBase64', { uri }),
  move: (from, to) => callBridge('files.move', { from, to }),
  copy: (from, to) => callBridge('files.copy', { from, to }),
  remove: (uri) => callBridge('files.remove', { uri }),
  removeDirectory: (uri) => callBridge('files.removeDirectory', { uri }),
  listFiles: (uri) => callBridge('files.listFiles', { uri }),
  excludeFromBackup: (uri) => callBridge('files.excludeFromBackup', { uri }),
  getFreeByteCount: () => callBridge('files.getFreeByteCount'),
};
