import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { NO_FAULTS, startFaultProxy } from '../../src/faults/startFaultProxy.js';
import { startGateway } from '../../src/gateway/startGateway.js';
import { startMailbox } from '../../src/mailbox/startMailbox.js';
import { startApi } from '../../src/runner/startApi.js';

let directory;
let mailbox;
let api;
let faultProxy;
let gateway;

function createBridgeClient() {
  const deviceUrl = `${gateway.url}/__dev/devices/${randomUUID()}`;

  async function sendRequest(url, init) {
    const response = await fetch(url, init);
    return response.json();
  }

  return {
    getFileUrl: (relativePath) => `${deviceUrl}/files/documents/${relativePath}`,
    writeFile: (url, body, storageLevel = 'normal') =>
      sendRequest(url, {
        method: 'PUT',
        headers: { 'Content-Type': 'application/octet-stream', 'X-Device-Storage': storageLevel },
        body,
      }),
    callOperation: (name, parameters) =>
      sendRequest(`${deviceUrl}/operations/${name}`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(parameters),
      }),
  };
}

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'workmark-gateway-'));
  await writeFile(path.join(directory, 'index.html'), 'exported app');
  await writeFile(path.join(directory, 'scene.jpg'), '');
  mailbox = await startMailbox();
  api = await startApi({ databaseUrl: null, smtpUrl: mailbox.smtpUrl, publicUrl: 'https://workmark.example' });
  faultProxy = await startFaultProxy({ targetUrl: api.url });
  const directories = { devicesDirectory: directory, cameraDirectory: directory };
  gateway = await startGateway({ bundle: { exportDirectory: directory }, faultProxy, mailbox, ...directories });
});

afterEach(() => faultProxy.setFaults(NO_FAULTS));

afterAll(async () => {
  for (const server of [gateway, faultProxy, api, mailbox]) await server.close();
  await rm(directory, { recursive: true });
});

describe('pages', () => {
  it.each([
    ['/', 'Development panel'],
    ['/?frame=none', 'exported app'],
  ])('serves %s with "%s"', async (pagePath, expectedText) => {
    const response = await fetch(gateway.url + pagePath);

    expect(await response.text()).toContain(expectedText);
  });

  it.each([{ Origin: 'https://other.example' }, { Host: 'other.example' }])('returns 403 for %o', async (headers) => {
    const [response] = await once(http.get(`${gateway.url}/__dev/mail`, { headers }), 'response');

    expect(response.statusCode).toBe(403);
  });
});

describe('API proxy', () => {
  it('passes on a refusal', async () => {
    faultProxy.setFaults({ isRefusing: true });

    const response = await fetch(`${gateway.url}/api/health`);

    expect(response.status).toBe(503);
  });

  it("redirects the verification page to the API's origin", async () => {
    const response = await fetch(`${gateway.url}/api/verify`);

    expect(response.url).toBe(`${faultProxy.url}/verify`);
  });

  it('marks a dropped connection with a header', async () => {
    faultProxy.setFaults({ isOffline: true });

    const response = await fetch(`${gateway.url}/api/health`);

    expect(response.headers.get('X-Connection-Failed')).toBe('true');
  });
});

describe('device bridge', () => {
  it('serves a written file whose name needs escaping', async () => {
    const client = createBridgeClient();
    const url = client.getFileUrl(encodeURIComponent('Café #2 100%.pdf'));
    await client.writeFile(url, 'content');

    const response = await fetch(url);

    expect(await response.text()).toBe('content');
  });

  it.each(['../../../index.html', '%2e%2e/%2e%2e/%2e%2e/index.html'])('rejects the path %s', async (relativePath) => {
    const client = createBridgeClient();

    const { errorMessage } = await client.callOperation('files.readBase64', { uri: client.getFileUrl(relativePath) });

    expect(errorMessage).toContain('EACCES');
  });

  it('rejects a file of another browser profile', async () => {
    const otherClient = createBridgeClient();
    const uri = otherClient.getFileUrl('photo.jpg');
    await otherClient.writeFile(uri, 'content');

    const { errorMessage } = await createBridgeClient().callOperation('files.readBase64', { uri });

    expect(errorMessage).toContain('EACCES');
  });

  it('rejects a write when storage is full', async () => {
    const client = createBridgeClient();

    const { errorMessage } = await client.writeFile(client.getFileUrl('photo.jpg'), 'content', 'full');

    expect(errorMessage).toContain('ENOSPC');
  });

  it('reports the response of a finished transfer', async () => {
    const client = createBridgeClient();
    const transfer = { direction: 'download', path: '/health', uri: client.getFileUrl('health.json') };

    const { result: transferId } = await client.callOperation('transfers.start', transfer);

    await expect
      .poll(() => client.callOperation('transfers.poll', { transferId }))
      .toMatchObject({ result: { response: { status: 200 } } });
  });
});
