import { once } from 'node:events';
import { readdir } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { expect, vi } from 'vitest';
import { buildPhotoForm } from './fixtures.js';

export async function encodeForm(form) {
  const response = new Response(form);
  return { bytes: Buffer.from(await response.arrayBuffer()), contentType: response.headers.get('content-type') };
}

/**
 * Sends the headers of a request, and leaves its body to the caller.
 * `response` resolves to `{ status, body }`, or to `{ error }` when the connection fails.
 */
export function openRequest(client, method, requestPath, headers) {
  const request = http.request(client.url + requestPath, { method, headers: { ...client.defaultHeaders, ...headers } });
  request.flushHeaders();
  const response = Promise.race([
    once(request, 'error').then(([error]) => ({ error })),
    once(request, 'response').then(async ([message]) => ({ status: message.statusCode, body: await json(message) })),
  ]);
  return { request, response };
}

/** Sends half of a photo upload, and waits until the server stages it. `finish()` sends the rest. */
export async function startPartialUpload(server, client, photo) {
  const { bytes, contentType } = await encodeForm(buildPhotoForm(photo));
  const headers = { 'content-type': contentType, 'content-length': bytes.length };
  const previousFileCount = (await listStagedFiles(server)).length;
  const { request, response } = openRequest(client, 'POST', '/photos', headers);

  const splitIndex = bytes.length - Math.floor(photo.bytes.length / 2);
  request.write(bytes.subarray(0, splitIndex));
  await waitForStagedFileCount(server, previousFileCount + 1);

  return {
    abort: () => request.destroy(),
    finish() {
      request.end(bytes.subarray(splitIndex));
      return response;
    },
  };
}

export function listStagedFiles(server) {
  return readdir(server.blobStore.stagingDirectory);
}

export async function waitForStagedFileCount(server, fileCount) {
  await vi.waitFor(async () => expect(await listStagedFiles(server)).toHaveLength(fileCount), { timeout: 20_000 });
}

/** The names of the workspace's files in the test server's disk store. */
export async function listStoredFiles(server, { workspaceId }) {
  const paths = await readdir(server.storageDirectory, { recursive: true });
  const filePaths = paths.filter((filePath) => filePath.includes(workspaceId) && path.extname(filePath));
  return filePaths.map((filePath) => path.basename(filePath));
}
