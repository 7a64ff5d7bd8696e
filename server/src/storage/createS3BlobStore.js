import { mkdir } from 'node:fs/promises';
import http from 'node:http';
import https from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'minio';
import pLimit from 'p-limit';

// The client holds one whole part in memory per upload, so these two values bound its memory use.
const PART_BYTES = 8 * 1024 * 1024;
const UPLOAD_CONCURRENCY = 8;

// Long, because the socket is also idle while a download waits for a slow device.
const SOCKET_IDLE_TIMEOUT_MS = 120_000;

/** A BlobStore on an existing bucket of an S3-compatible service. */
export async function createS3BlobStore({ bucket, ...connection }) {
  const client = createS3Client(connection);
  const limitUpload = pLimit(UPLOAD_CONCURRENCY);
  const stagingDirectory = path.join(tmpdir(), `workmark-staging-${bucket}`);
  await mkdir(stagingDirectory, { recursive: true, mode: 0o700 });

  async function putFile(key, stagedPath) {
    await limitUpload(() => client.fPutObject(bucket, key, stagedPath));
  }

  async function openBlob(key) {
    try {
      const response = await client.getObject(bucket, key);
      return { stream: response, byteCount: Number(response.headers['content-length']) };
    } catch (error) {
      if (error.code === 'NoSuchKey') return null;
      throw error;
    }
  }

  async function deleteBlob(key) {
    await client.removeObject(bucket, key);
  }

  async function deletePrefix(prefix) {
    for await (const { name } of client.listObjectsV2(bucket, prefix, true)) await deleteBlob(name);
  }

  return { stagingDirectory, putFile, openBlob, deleteBlob, deletePrefix };
}

export function createS3Client({ endpoint, region, accessKey, secretKey }) {
  const { protocol, hostname, port } = new URL(endpoint);
  const useSSL = protocol === 'https:';
  return new Client({
    endPoint: hostname,
    port: Number(port),
    useSSL,
    transport: addIdleTimeout(useSSL ? https : http),
    region,
    accessKey,
    secretKey,
    partSize: PART_BYTES,
  });
}

// The client has no timeout, so stalled connections would use up UPLOAD_CONCURRENCY for good.
function addIdleTimeout(transport) {
  return {
    request(options, handleResponse) {
      const request = transport.request({ ...options, timeout: SOCKET_IDLE_TIMEOUT_MS }, handleResponse);
      return request.on('timeout', () => request.destroy(new Error(`S3 was idle for ${SOCKET_IDLE_TIMEOUT_MS} ms`)));
    },
  };
}
