import { DAY_MS } from '@workmark/domain';
import { describe, expect, it } from 'vitest';
import { finishRestore } from '../src/index.js';
import { createPendingReport, createUploadedReport } from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { buildErrorResponse, createOwner } from './support/testClient.js';

const server = setUpTestServer();

async function createLink(reportFields) {
  const owner = await createOwner(server);
  const report = await createUploadedReport(owner, reportFields);
  const link = await owner.requestBody('POST', `/reports/${report.id}/links`);
  const listLinks = async () => (await owner.requestBody('GET', `/reports/${report.id}/links`)).links;
  return { owner, report, link, listLinks, pageUrl: server.url + new URL(link.url).pathname };
}

describe('a report link', () => {
  it("serves the report's PDF without a session", async () => {
    const { report, pageUrl } = await createLink();

    const response = await fetch(`${pageUrl}/pdf`);

    expect(Buffer.from(await response.arrayBuffer())).toEqual(report.bytes);
  });

  it("encodes the report's title in the file name", async () => {
    const { pageUrl } = await createLink({ title: 'Flat "2"/3 – Łódź' });

    const { headers } = await fetch(`${pageUrl}/pdf`);

    expect(decodeURIComponent(headers.get('content-disposition'))).toContain("UTF-8''Flat 2 3 – Łódź.pdf");
  });

  it.each(['.', ').', '%20', '/'])('opens the same page with a trailing "%s"', async (suffix) => {
    const { pageUrl } = await createLink();
    const expectedPage = await (await fetch(pageUrl)).text();

    const response = await fetch(pageUrl + suffix);

    expect(await response.text()).toBe(expectedPage);
  });

  it('forbids indexing', async () => {
    const { pageUrl } = await createLink();

    expect((await fetch(`${pageUrl}/pdf`)).headers.get('x-robots-tag')).toContain('noindex');
  });

  it.each([
    ['the page', '', null],
    ['the PDF', '/pdf', expect.any(String)],
  ])('records openedAt for the PDF only: a request for %s', async (_description, suffix, openedAt) => {
    const { pageUrl, listLinks } = await createLink();

    await fetch(pageUrl + suffix);

    expect(await listLinks()).toMatchObject([{ openedAt }]);
  });

  it('works on its 30th day', async () => {
    const { pageUrl } = await createLink();

    server.clock.advance(29.9 * DAY_MS);

    expect((await fetch(pageUrl)).status).toBe(200);
  });

  it('is refused until the PDF is uploaded', async () => {
    const owner = await createOwner(server);
    const { id } = await createPendingReport(owner);

    expect(await owner.request('POST', `/reports/${id}/links`)).toMatchObject(
      buildErrorResponse(409, 'pdf_not_uploaded'),
    );
  });
});

describe.each([
  ['expiry', () => server.clock.advance(30 * DAY_MS)],
  ['revocation', ({ owner, link }) => owner.requestBody('DELETE', `/links/${link.id}`)],
  ['a restore', () => finishRestore(server)],
])('after %s', (_event, invalidateLink) => {
  it.each(['', '/pdf', '/logo'])('GET /r/:token%s returns the page of an unknown link', async (suffix) => {
    const created = await createLink();
    const expectedPage = await (await fetch(`${server.url}/r/unknown-token`)).text();

    await invalidateLink(created);

    const response = await fetch(created.pageUrl + suffix);
    expect([response.status, await response.text()]).toEqual([404, expectedPage]);
  });
});
