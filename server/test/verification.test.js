import { describe, expect, it, onTestFinished } from 'vitest';
import { computeSha256 } from '../src/computeSha256.js';
import {
  createPendingPhoto,
  createPendingReport,
  createUploadedPhoto,
  createUploadedReport,
} from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { startTestServer } from './support/startTestServer.js';
import { createOwner } from './support/testClient.js';

const server = setUpTestServer();

async function getResultPage({ bytes }) {
  return (await fetch(`${server.url}/verify?sha256=${computeSha256(bytes)}`)).text();
}

describe('GET /verify', () => {
  it("names the company and its owner's e-mail for an uploaded photo", async () => {
    const owner = await createOwner(server);

    const page = await getResultPage(await createUploadedPhoto(owner));

    expect(page).toContain('This photo is unchanged');
    expect(page).toContain('Acme Electrical');
    expect(page).toContain(owner.user.email);
  });

  it('names only the company that uploaded the file first', async () => {
    const photo = await createUploadedPhoto(await createOwner(server, 'First Firm'));
    await createUploadedPhoto(await createOwner(server, 'Second Firm'), photo.bytes);

    expect((await getResultPage(photo)).match(/\w+ Firm/g)).toEqual(['First Firm']);
  });

  it.each([
    ['photo', createUploadedPhoto],
    ['report', createUploadedReport],
  ])('reveals no customer, project or location of a %s', async (_type, createFile) => {
    const page = await getResultPage(await createFile(await createOwner(server)));

    expect(page).not.toMatch(/J\. Sample|Kitchen|53\.99/);
  });

  it.each([
    ['photo', createPendingPhoto],
    ['report', createPendingReport],
  ])('has no record of a %s whose file is not uploaded', async (_type, createFile) => {
    expect(await getResultPage(await createFile(await createOwner(server)))).toContain(
      'We have no record of this file',
    );
  });

  it("counts a report's photos that are stored with their printed hashes", async () => {
    const owner = await createOwner(server);
    const stored = (await createUploadedPhoto(owner)).capture;
    const pending = (await createPendingPhoto(owner)).capture;
    const misprinted = { ...(await createUploadedPhoto(owner)).capture, sha256: 'c'.repeat(64) };
    const photos = [stored, pending, misprinted];

    const report = await createUploadedReport(owner, { photoIds: photos.map(({ id }) => id), snapshot: { photos } });

    expect(await getResultPage(report)).toContain('1 of 3');
  });

  it('sends a content security policy that allows only its own origin', async () => {
    const { headers } = await fetch(`${server.url}/verify`);

    expect(headers.get('content-security-policy')).toMatch(/^default-src 'none'(; [a-z-]+ '(self|none)')+$/);
  });

  it('answers a malformed hash with an HTML page', async () => {
    const response = await fetch(`${server.url}/verify?sha256=abc`);

    expect(response.status).toBe(400);
    expect(await response.text()).toContain('This address is incomplete');
  });
});

it.each(['/verify', '/r/unknown-token'])('GET %s is rate limited', async (path) => {
  const limitedServer = await startTestServer({ database: server.database, config: { rateLimitPerMinute: 1 } });
  onTestFinished(limitedServer.close);
  await fetch(limitedServer.url + path);

  expect((await fetch(limitedServer.url + path)).status).toBe(429);
});
