import { beforeEach, describe, expect, it } from 'vitest';
import { computeSha256 } from '../src/computeSha256.js';
import { createPendingReport } from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { buildErrorResponse, createOwner } from './support/testClient.js';

const server = setUpTestServer();

describe('/reports/:id/pdf', () => {
  let owner;
  let report;

  beforeEach(async () => {
    owner = await createOwner(server);
    report = await createPendingReport(owner, { snapshot: { title: 'Kitchen rewire', photos: [{ lat: 1e-7 }] } });
  });

  const uploadPdf = (bytes) => owner.request('PUT', report.pdfPath, bytes, { 'content-type': 'application/pdf' });

  it('returns the uploaded bytes as a PDF', async () => {
    await uploadPdf(report.bytes);

    const { body, headers } = await owner.request('GET', report.pdfPath);

    expect(body).toEqual(report.bytes);
    expect(headers.get('content-type')).toBe('application/pdf');
  });

  it('announces the stored PDF in the next pull', async () => {
    const { cursor } = await owner.pullPage();

    await uploadPdf(report.bytes);

    expect((await owner.pullPage(cursor)).changes).toMatchObject([
      { record: { id: report.id, pdfRemoteKey: expect.any(String), pdfReceivedAt: expect.any(String) } },
    ]);
  });

  it('echoes the hash for a repeated upload', async () => {
    await uploadPdf(report.bytes);

    expect((await uploadPdf(report.bytes)).body).toEqual({ id: report.id, sha256: computeSha256(report.bytes) });
  });

  it('returns 422 and keeps the PDF when other bytes are uploaded', async () => {
    await uploadPdf(report.bytes);

    const response = await uploadPdf(Buffer.from('%PDF-1.7 changed'));

    expect(response).toMatchObject(buildErrorResponse(422, 'hash_mismatch'));
    expect(await owner.requestBody('GET', report.pdfPath)).toEqual(report.bytes);
  });

  it('returns 404 before the PDF is uploaded', async () => {
    expect(await owner.request('GET', report.pdfPath)).toMatchObject(buildErrorResponse(404, 'not_found'));
  });
});
