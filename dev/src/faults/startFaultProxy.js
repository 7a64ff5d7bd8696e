// An HTTP proxy that injects network faults in front of either API server, and adds the browser preview's CORS headers.
import { once } from 'node:events';
import http from 'node:http';
import { pipeline } from 'node:stream/promises';
import { setTimeout as delay } from 'node:timers/promises';

export const NO_FAULTS = Object.freeze({
  delayMs: 0,
  // The connection drops before the request reaches the server.
  isOffline: false,
  // The request gets a 503 and does not reach the server.
  isRefusing: false,
  isLinkSlow: false,
  // The server handles a write, and the connection drops before its response.
  isLosingResponses: false,
  // The request gets a Wi-Fi sign-in page with status 200.
  isCaptivePortal: false,
});

const SLOW_LINK_BYTES_PER_MS = 32; // 256 kbit/s
const CORS_HEADERS = { 'access-control-allow-origin': '*', 'access-control-expose-headers': '*' };
const REFUSAL_BODY = JSON.stringify({ code: 'unavailable', message: 'The fault proxy refused the request.' });
const CAPTIVE_PORTAL_BODY = '<!doctype html><title>Guest Wi-Fi</title><h1>Accept the terms to get online</h1>';

function answerPreflight(request, response) {
  response.writeHead(204, {
    ...CORS_HEADERS,
    'access-control-allow-methods': 'GET, POST, PUT, PATCH, DELETE',
    'access-control-allow-headers': request.headers['access-control-request-headers'] ?? '',
    'access-control-max-age': '7200',
  });
  response.end();
}

async function answerWithoutServer(request, response, { status, contentType, body }) {
  await once(request.resume(), 'end');
  response.writeHead(status, { ...CORS_HEADERS, 'content-type': contentType }).end(body);
}

export async function startFaultProxy({ targetUrl, port = 0, host = '127.0.0.1' }) {
  const agent = new http.Agent({ keepAlive: true });
  let faults = NO_FAULTS;

  async function waitForLink(byteCount) {
    if (faults.isLinkSlow) await delay(byteCount / SLOW_LINK_BYTES_PER_MS);
  }

  async function* throttleChunks(chunks) {
    for await (const chunk of chunks) {
      await waitForLink(chunk.length);
      yield chunk;
    }
  }

  function forwardRequest(request) {
    return new Promise((resolve, reject) => {
      const { method, headers, url } = request;
      const serverRequest = http.request(targetUrl, { method, headers, path: url, agent }, resolve);
      serverRequest.on('error', reject);
      pipeline(request, throttleChunks, serverRequest).catch(reject);
    });
  }

  async function handleRequest(request, response) {
    if (request.method === 'OPTIONS') return answerPreflight(request, response);
    if (faults.delayMs > 0) await delay(faults.delayMs, undefined, { ref: false });
    if (faults.isOffline) return response.destroy();
    if (faults.isRefusing) {
      return answerWithoutServer(request, response, {
        status: 503,
        contentType: 'application/json',
        body: REFUSAL_BODY,
      });
    }
    if (faults.isCaptivePortal) {
      return answerWithoutServer(request, response, {
        status: 200,
        contentType: 'text/html',
        body: CAPTIVE_PORTAL_BODY,
      });
    }

    const serverResponse = await forwardRequest(request);
    if (faults.isLosingResponses && request.method !== 'GET') {
      serverResponse.resume();
      return response.destroy();
    }
    response.writeHead(serverResponse.statusCode, { ...serverResponse.headers, ...CORS_HEADERS });
    return pipeline(serverResponse, throttleChunks, response);
  }

  // A failure on either side reaches the client as a dropped connection, as it would without the proxy.
  const server = http.createServer({ requestTimeout: 0, keepAliveTimeout: 0 }, (request, response) => {
    handleRequest(request, response).catch(() => response.destroy());
  });
  await once(server.listen(port, host), 'listening');

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    getFaults: () => faults,
    // Loopback buffers absorb megabytes, so a sender on this machine reports true progress only if it also waits.
    waitForLink,

    setFaults(changes) {
      const unknownName = Object.keys(changes).find((name) => !(name in NO_FAULTS));
      if (unknownName) throw new Error(`unknown fault ${unknownName}; expected one of ${Object.keys(NO_FAULTS)}`);
      faults = { ...faults, ...changes };
    },

    async close() {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      agent.destroy();
      await closed;
    },
  };
}
