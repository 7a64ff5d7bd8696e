import http from 'node:http';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { gunzipSync } from 'node:zlib';

/** Streams `bodyChunks`, and resolves to the response as soon as its headers arrive. */
export function sendRequest(url, options, bodyChunks) {
  return new Promise((resolve, reject) => {
    const request = (url.startsWith('https:') ? https : http).request(url, options, resolve);
    request.on('error', reject);
    pipeline(bodyChunks, request).catch(reject);
  });
}

/** A `fetch` for text bodies. It resolves after the whole response, so an idle process has none still arriving. */
export async function fetchBuffered(url, { method, headers, body, signal }) {
  const requestHeaders = { ...headers, 'Accept-Encoding': 'gzip', 'Content-Length': Buffer.byteLength(body ?? '') };
  const response = await sendRequest(url, { method, headers: requestHeaders, signal }, body ? [body] : []);
  const receivedBytes = await buffer(response);
  const bytes = response.headers['content-encoding'] === 'gzip' ? gunzipSync(receivedBytes) : receivedBytes;
  return new Response(bytes.length > 0 ? bytes : null, { status: response.statusCode, headers: response.headers });
}
