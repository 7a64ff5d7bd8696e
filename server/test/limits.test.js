import { randomUUID } from 'node:crypto';
import { LIMITS } from '@workmark/domain';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { runConcurrently } from './support/concurrency.js';
import { buildCustomerMutation, buildPhotoForm, preparePhoto, uploadPhoto } from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { buildErrorResponse, createEmail, createOwner, createTestClient, inviteMember } from './support/testClient.js';
import { encodeForm, listStagedFiles, openRequest } from './support/uploads.js';

const TOO_LARGE_RESPONSE = buildErrorResponse(413, 'too_large');

async function requestCodesFrom(server, forwardedAddresses) {
  const responses = await Promise.all(
    forwardedAddresses.map((address) =>
      createTestClient(server).request('POST', '/auth/code', { email: createEmail() }, { 'x-forwarded-for': address }),
    ),
  );
  return responses.map(({ status }) => status).sort();
}

describe('size limits', () => {
  const server = setUpTestServer();
  let owner;

  beforeAll(async () => {
    owner = await createOwner(server);
  });

  function openUnfinishedRequest(...args) {
    const { request, response } = openRequest(owner, ...args);
    onTestFinished(() => request.destroy());
    return { request, response };
  }

  it.each([
    ['POST', '/photos', 'multipart/form-data; boundary=x', 2 * LIMITS.photoBytes],
    ['PUT', '/reports/:id/pdf', 'application/pdf', LIMITS.pdfBytes + 1],
    ['PUT', '/logos/:id', 'application/octet-stream', LIMITS.logoBytes + 1],
    ['POST', '/sync', 'application/json', LIMITS.pushBytes + 1],
    ['POST', '/auth/code', 'application/json', 100_000],
  ])('refuses %s %s by Content-Length before the body is sent', async (method, route, contentType, byteCount) => {
    const headers = { 'content-type': contentType, 'content-length': byteCount };

    const { response } = openUnfinishedRequest(method, route.replace(':id', randomUUID()), headers);

    expect(await response).toMatchObject(TOO_LARGE_RESPONSE);
  });

  it('refuses a chunked logo as soon as it passes the limit', async () => {
    const { request, response } = openUnfinishedRequest('PUT', `/logos/${randomUUID()}`);

    request.write(Buffer.alloc(LIMITS.logoBytes + 1));

    expect(await response).toMatchObject(TOO_LARGE_RESPONSE);
  });

  it('refuses a chunked photo one byte over the limit, and keeps none of it', async () => {
    const photo = await preparePhoto(owner, Buffer.alloc(LIMITS.photoBytes + 1));
    const { bytes, contentType } = await encodeForm(buildPhotoForm(photo));
    const { request, response } = openUnfinishedRequest('POST', '/photos', { 'content-type': contentType });

    request.write(bytes);

    expect(await response).toMatchObject(TOO_LARGE_RESPONSE);
    expect(await listStagedFiles(server)).toEqual([]);
  });

  it('accepts a photo of exactly the limit', async () => {
    const photo = await preparePhoto(owner, Buffer.alloc(LIMITS.photoBytes));

    expect((await uploadPhoto(owner, photo)).status).toBe(200);
  });

  it('refuses a push of 201 mutations', async () => {
    const mutations = Array.from({ length: 201 }, () => buildCustomerMutation());

    expect(await owner.request('POST', '/sync', { mutations })).toMatchObject(TOO_LARGE_RESPONSE);
  });
});

describe('rate limits behind a trusted proxy', () => {
  const server = setUpTestServer({ config: { rateLimitPerMinute: 2, trustProxy: '127.0.0.1' } });
  let owner;
  let otherOwner;

  beforeAll(async () => {
    [owner, otherOwner] = await runConcurrently(2, () => createOwner(server));
  });

  it('counts each forwarded address separately', async () => {
    expect(await requestCodesFrom(server, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([204, 204, 204]);
  });

  it('ignores addresses that the client put before the one that the proxy appended', async () => {
    const headerValues = ['192.0.2.4, 192.0.2.9', '192.0.2.5, 192.0.2.9', '192.0.2.6, 192.0.2.9'];

    expect(await requestCodesFrom(server, headerValues)).toEqual([204, 204, 429]);
  });

  it('does not limit uploads', async () => {
    const { capture, bytes } = await preparePhoto(owner);

    const responses = await runConcurrently(110, () =>
      uploadPhoto(owner, { bytes, capture: { ...capture, id: randomUUID() } }),
    );

    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([200]));
  });

  it('limits invites to 100 an hour for each user', async () => {
    const invite = { email: createEmail(), role: 'engineer' };
    await runConcurrently(100, () => inviteMember(owner, invite));

    expect(await owner.request('POST', '/members', invite)).toMatchObject(buildErrorResponse(429, 'rate_limited'));
    expect((await otherOwner.request('POST', '/members', invite)).status).toBe(201);
  });
});

describe('rate limits without a trusted proxy', () => {
  const server = setUpTestServer({ config: { rateLimitPerMinute: 2 } });

  it('ignores X-Forwarded-For', async () => {
    expect(await requestCodesFrom(server, ['192.0.2.1', '192.0.2.2', '192.0.2.3'])).toEqual([204, 204, 429]);
  });
});
