import { AppError, isAuthError } from '../errors.js';
import { readImageFormat } from '../files/readImageFormat.js';
import { parseResponse } from './parseResponse.js';
import { runWithTimeout } from './runWithTimeout.js';

const REQUEST_TIMEOUT_MS = 30_000;
// `fetch` reports no upload progress, so a large JSON body gets the time that it needs at 64 kbit/s.
const MIN_UPLOAD_BYTES_PER_MS = 8;

// The native download exposes no error body. Any other status is from a proxy, and counts as a connection error.
const DOWNLOAD_ERROR_CODES = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  410: 'not_found',
  422: 'invalid_image',
  429: 'rate_limited',
  500: 'internal_error',
  503: 'internal_error',
};

/**
 * @param {object} options
 * @param {string} [options.token] The session token. A client never outlives its token.
 * @param {string} [options.workspaceId]
 * @param {AbortSignal} [options.signal] Cancels every request of this client.
 * @param {(error: AppError) => void} [options.onAuthError] Called for `unauthorized` and `member_removed`.
 */
export function createApiClient({ platform, token, workspaceId, signal: clientSignal, onAuthError }) {
  const { apiUrl, clock, crypto, files, transfers } = platform;
  const headers = {
    ...(token && { Authorization: `Bearer ${token}` }),
    ...(workspaceId && { 'X-Workspace-Id': workspaceId }),
  };

  function runOperation({ timeoutMs = REQUEST_TIMEOUT_MS, signal }, operation) {
    return runWithTimeout({ clock, timeoutMs, signals: [clientSignal, signal].filter(Boolean) }, operation);
  }

  function runTransfer(transfer, { path, signal, onProgress, ...options }) {
    return runOperation({ signal }, (operationSignal, restartTimeout) => {
      function handleProgress(progress) {
        restartTimeout();
        onProgress?.(progress);
      }
      return transfer({ ...options, url: apiUrl + path, headers, signal: operationSignal, onProgress: handleProgress });
    });
  }

  function handleResponse(response) {
    try {
      return parseResponse(response);
    } catch (error) {
      if (isAuthError(error)) onAuthError?.(error);
      throw error;
    }
  }

  async function request(method, path, { body } = {}) {
    const bodyText = body && JSON.stringify(body);
    const timeoutMs = Math.max(REQUEST_TIMEOUT_MS, (bodyText?.length ?? 0) / MIN_UPLOAD_BYTES_PER_MS);
    const requestHeaders = body ? { ...headers, 'Content-Type': 'application/json' } : headers;
    const result = await runOperation({ timeoutMs }, async (signal) => {
      const response = await platform.fetch(apiUrl + path, { method, headers: requestHeaders, body: bodyText, signal });
      return { status: response.status, body: await response.text() };
    });
    return handleResponse(result);
  }

  async function uploadFile(options) {
    return handleResponse(await runTransfer(transfers.upload, options));
  }

  /** `uri` exists only once the file is complete and `isValid(temporaryUri)` has accepted it. */
  async function downloadValidFile({ uri, ...options }, isValid) {
    const temporaryUri = files.getCacheUri(`downloads/${crypto.createUuid()}`);
    try {
      const { status } = await runTransfer(transfers.download, { ...options, uri: temporaryUri });
      if (status >= 300) {
        throw new AppError(DOWNLOAD_ERROR_CODES[status] ?? 'network', `GET ${options.path} returned ${status}`);
      }
      if (!(await isValid(temporaryUri))) {
        throw new AppError('invalid_response', `GET ${options.path} returned unexpected content`);
      }
      await files.move(temporaryUri, uri);
      await files.excludeFromBackup(uri);
    } finally {
      await files.remove(temporaryUri);
    }
  }

  function downloadFile({ sha256, ...options }) {
    return downloadValidFile(options, async (uri) => !sha256 || (await crypto.hashFile(uri)) === sha256);
  }

  /** For renditions and logos, whose hash the device does not know. */
  function downloadImage(options) {
    return downloadValidFile(options, async (uri) => (await readImageFormat(files, uri)) !== null);
  }

  return { request, uploadFile, downloadFile, downloadImage };
}
