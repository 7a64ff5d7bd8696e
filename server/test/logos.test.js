import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { computeSha256 } from '../src/computeSha256.js';
import { createNoiseImage, createUploadedLogo } from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { addMember, buildErrorResponse, createOwner } from './support/testClient.js';

const INVALID_LOGOS = [
  ['text', Buffer.from('Acme Electrical')],
  ['an empty body', Buffer.alloc(0)],
  ['a GIF', await createNoiseImage().gif().toBuffer()],
  ['a truncated PNG', (await createNoiseImage().png().toBuffer()).subarray(0, 500)],
];

const server = setUpTestServer();

describe('/logos/:id', () => {
  let owner;

  beforeAll(async () => {
    owner = await createOwner(server);
  });

  function uploadLogo({ id = randomUUID(), bytes }) {
    return owner.request('PUT', `/logos/${id}`, bytes, { 'content-type': 'application/octet-stream' });
  }

  it.each(['png', 'jpeg'])('returns an uploaded %s to an engineer', async (format) => {
    const engineer = await addMember(server, owner, 'engineer');
    const bytes = await createNoiseImage().toFormat(format).toBuffer();
    const { body: logo } = await uploadLogo({ bytes });

    const { body, headers } = await engineer.request('GET', `/logos/${logo.id}`);

    expect(body).toEqual(bytes);
    expect(headers.get('content-type')).toBe(`image/${format}`);
  });

  it('accepts a PNG whose metadata precedes its pixels by 20 KB', async () => {
    const bytes = await createNoiseImage()
      .withExif({ IFD0: { ImageDescription: 'a'.repeat(20_000) } })
      .png()
      .toBuffer();

    expect((await uploadLogo({ bytes })).status).toBe(200);
  });

  it('echoes the hash for a repeated upload', async () => {
    const logo = await createUploadedLogo(owner);

    expect((await uploadLogo(logo)).body).toEqual({ id: logo.id, sha256: computeSha256(logo.bytes) });
  });

  it('returns 409 and keeps the logo when its id is reused', async () => {
    const logo = await createUploadedLogo(owner);

    const response = await uploadLogo({ id: logo.id, bytes: await createNoiseImage().png().toBuffer() });

    expect(response).toMatchObject(buildErrorResponse(409, 'hash_conflict'));
    expect(await owner.requestBody('GET', `/logos/${logo.id}`)).toEqual(logo.bytes);
  });

  it.each(INVALID_LOGOS)('returns invalid_image for %s', async (description, bytes) => {
    expect(await uploadLogo({ bytes })).toMatchObject(buildErrorResponse(422, 'invalid_image'));
  });
});
