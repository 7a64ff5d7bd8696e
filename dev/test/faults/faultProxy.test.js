import { once } from 'node:events';
import http from 'node:http';
import { text } from 'node:stream/consumers';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { startFaultProxy } from '../../src/faults/startFaultProxy.js';

let echoServer;
let receivedBodies;
let proxy;

const postBody = (body) => fetch(proxy.url, { method: 'POST', body });

beforeEach(async () => {
  receivedBodies = [];
  echoServer = http.createServer(async (request, response) => {
    receivedBodies.push(await text(request));
    response.writeHead(201).end(receivedBodies.at(-1));
  });
  await once(echoServer.listen(0, '127.0.0.1'), 'listening');
  proxy = await startFaultProxy({ targetUrl: `http://127.0.0.1:${echoServer.address().port}` });
});

afterEach(async () => {
  await proxy.close();
  echoServer.close();
});

it('forwards the status and body', async () => {
  const response = await postBody('photo');

  expect([response.status, await response.text()]).toEqual([201, 'photo']);
});

it('allows the headers that a preflight request names', async () => {
  const headers = { 'access-control-request-headers': 'authorization,x-workspace-id' };

  const response = await fetch(proxy.url, { method: 'OPTIONS', headers });

  expect(response.headers.get('access-control-allow-headers')).toBe('authorization,x-workspace-id');
});

it('drops the request before the server when offline', async () => {
  proxy.setFaults({ isOffline: true });

  await expect(postBody('photo')).rejects.toThrow('fetch failed');
  expect(receivedBodies).toEqual([]);
});

it('drops the response after the server has handled the request', async () => {
  proxy.setFaults({ isLosingResponses: true });

  await expect(postBody('photo')).rejects.toThrow('fetch failed');
  expect(receivedBodies).toEqual(['photo']);
});

it.each([
  ['isRefusing', 503],
  ['isCaptivePortal', 200],
])('answers %s with status %i without reaching the server', async (faultName, expectedStatus) => {
  proxy.setFaults({ [faultName]: true });

  const response = await postBody('photo');

  expect(response.status).toBe(expectedStatus);
  expect(receivedBodies).toEqual([]);
});

it.each([{ delayMs: 110 }, { isLinkSlow: true }])('takes at least 100 ms to echo 2 KB with %o', async (faults) => {
  proxy.setFaults(faults);
  const startMs = performance.now();

  await (await postBody('x'.repeat(2048))).text();

  expect(performance.now() - startMs).toBeGreaterThanOrEqual(100);
});
