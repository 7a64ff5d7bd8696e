// Seeded property tests. For a longer search, set PROPERTY_SEED and PROPERTY_RUN_COUNT.
import { randomUUID } from 'node:crypto';
import { buildMutation, buildReportFields } from '@workmark/domain/test/factories.js';
import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { encodeCursor } from '../src/services/cursor.js';
import {
  buildPhotoForm,
  commitMutation,
  createCustomer,
  createPendingPhoto,
  createProject,
  createUploadedReport,
} from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { buildErrorResponse, createOwner } from './support/testClient.js';
import { encodeForm, listStagedFiles } from './support/uploads.js';

const PARAMETERS = {
  seed: Number(process.env.PROPERTY_SEED ?? 1),
  numRuns: Number(process.env.PROPERTY_RUN_COUNT ?? 100),
};

const specialCharacters = fc.constantFrom('\0', '\uD800', '\uDFFF', '"', "'", '\\', '%', '\r\n', 'İ', '😀', 'a', ' ');
const texts = fc.oneof(fc.string({ unit: specialCharacters }), fc.string({ unit: 'binary' }));
const boundaryValues = fc.constantFrom(
  ...[0, -1, 2 ** 31, Number.MAX_SAFE_INTEGER, Number.MAX_VALUE, Number.MIN_VALUE],
  ...['0000-01-01T00:00:00Z', '9999-12-31T23:59:59.999Z', '9999-12-31T23:59:59-23:00', '2027-02-30T00:00:00Z'],
  ...['P-99999999', 'P-2147483648', '€'.repeat(200), 'a'.repeat(6000), null, undefined],
);
const values = fc.oneof(texts, boundaryValues, fc.uuid(), fc.jsonValue({ maxDepth: 2 }), fc.dictionary(texts, texts));

/** Generates copies of `value` in which one value, at any depth, is replaced. */
function generateCorruptions(value) {
  if (typeof value !== 'object' || value === null) return values;
  const nestedCorruptions = Object.entries(value).map(([key, child]) => ({
    weight: JSON.stringify(child).split(',').length,
    arbitrary: generateCorruptions(child).map((replacement) =>
      Object.assign(structuredClone(value), { [key]: replacement }),
    ),
  }));
  return fc.oneof({ weight: 1, arbitrary: values }, ...nestedCorruptions);
}

function assertProperty(arbitrary, check) {
  return fc.assert(fc.asyncProperty(arbitrary, check), PARAMETERS);
}

const server = setUpTestServer();
let owner;
let photo;

beforeAll(async () => {
  owner = await createOwner(server);
  photo = await createPendingPhoto(owner, Buffer.alloc(200, 'photo'));
});

describe('mutations', () => {
  async function buildValidMutations() {
    const customerId = await createCustomer(owner);
    const site = { line1: '14 Mill Lane', town: 'Harrogate', postcode: 'HG1 2AB', lat: 54, lng: -1.5 };
    const siteId = await commitMutation(owner, 'site.create', { fields: { ...site, customerId } });
    const project = { title: 'Loft', reference: 'P-0001', customerId, siteId, notes: 'Key in the safe' };
    const projectId = await createProject(owner, project);
    const markup = [{ type: 'text', colour: '#DB4446', points: [[1, 2]], text: 'Leak' }];
    const annotation = { stage: 'defect', caption: 'Cracked tile', markup, beforePhotoId: null };
    const report = { projectId, version: 1, summary: 'Done', signedBy: 'Jo', pageCount: 1, photoIds: [photo.id] };
    return [
      { type: 'workspace.update', recordId: owner.workspaceId, fields: { name: 'Acme', accentColour: '#FC0' } },
      { type: 'customer.create', fields: { name: 'Jo', phone: '01423 555010', email: 'jo@acme.example' } },
      { type: 'customer.delete', recordId: customerId, updatedAt: photo.capture.capturedAt },
      { type: 'site.update', recordId: siteId, fields: site },
      { type: 'project.create', fields: project, updatedAt: photo.capture.capturedAt },
      { type: 'project.update', recordId: projectId, fields: { ...project, archivedAt: null } },
      { type: 'photo.create', fields: { capture: photo.capture, annotation } },
      { type: 'photo.move', id: randomUUID(), recordId: photo.id, fields: { projectId } },
      { type: 'annotation.update', recordId: photo.id, fields: annotation },
      { type: 'report.create', fields: buildReportFields({ ...report, generatedAt: photo.capture.capturedAt }) },
    ];
  }

  it('answers mutations with one corrupted value, and pulls their effects, without a 5xx', async () => {
    const corruptedMutations = fc.oneof(...(await buildValidMutations()).map(generateCorruptions));
    let cursor;

    await assertProperty(fc.array(corruptedMutations, { minLength: 1, maxLength: 30, size: 'max' }), async (inputs) => {
      const mutations = inputs.map((overrides) => buildMutation(undefined, overrides));

      expect((await owner.request('POST', '/sync', { mutations })).status).toBeLessThan(500);
      ({ cursor } = await owner.pullPage(cursor));
    });
  });

  it('answers arbitrary values in mutations without a 5xx', async () => {
    await assertProperty(fc.oneof(values, fc.array(values)), async (mutations) => {
      expect((await owner.request('POST', '/sync', { mutations })).status).toBeLessThan(500);
    });
  });

  it('stores text without its NUL characters and lone surrogates', async () => {
    const customerId = await createCustomer(owner, { name: 'J.\0 Sam\uD83Dple 😀' });

    expect((await owner.pullRecord('customer', customerId)).name).toBe('J. Sample 😀');
  });

  it('stores a snapshot with NUL characters and lone surrogates as sent', async () => {
    const snapshot = { 'title\0': 'Loft\0\uD83D' };

    const { id } = await createUploadedReport(owner, { snapshot });

    expect((await server.database.records.findRecord(owner.workspaceId, 'report', id)).snapshot).toEqual(snapshot);
  });

  it('rejects a snapshot that is nested 100,000 levels deep', async () => {
    const fields = buildReportFields({ projectId: photo.capture.projectId, snapshot: { photos: 'NESTED' } });
    const json = JSON.stringify({ mutations: [buildMutation('report.create', { fields })] });
    const bytes = Buffer.from(json.replace('"NESTED"', '['.repeat(100_000) + ']'.repeat(100_000)));

    const { body } = await owner.request('POST', '/sync', bytes, { 'content-type': 'application/json' });

    expect(body).toMatchObject({ results: [{ status: 'rejected', code: 'invalid_mutation' }] });
  });
});

describe('URLs and JSON bodies', () => {
  it('answers arbitrary cursors without a 5xx', async () => {
    const { databaseEpoch } = await owner.pullPage();
    const cursors = fc.oneof(
      texts,
      fc.base64String(),
      fc.oneof(texts, boundaryValues, fc.bigInt()).map((revision) => encodeCursor({ databaseEpoch, revision })),
    );

    await assertProperty(cursors, async (since) => {
      expect((await owner.request('GET', `/sync?${new URLSearchParams({ since })}`)).status).toBeLessThan(500);
    });
  });

  it.each([
    ['POST', '/auth/code'],
    ['POST', '/auth/verify'],
    ['PATCH', '/me'],
    ['POST', '/workspaces'],
    ['POST', '/members'],
  ])('answers arbitrary text in %s %s without a 5xx', async (method, path) => {
    await assertProperty(texts, async (text) => {
      const body = { email: `jo${text}@acme.example`, name: text, code: '123456', role: 'office' };

      expect((await owner.request(method, path, body)).status).toBeLessThan(500);
    });
  });

  it.each(['%00', '%E0%A4%A', '..%2F..%2Fstaging', 'a'.repeat(50)])(
    'returns invalid_request for the id %s',
    async (id) => {
      expect(await owner.request('GET', `/logos/${id}`)).toMatchObject(buildErrorResponse(400, 'invalid_request'));
    },
  );
});

describe('multipart bodies', () => {
  it('answers metadata with one corrupted value without a 5xx', async () => {
    await assertProperty(generateCorruptions(photo.capture), async (capture) => {
      const form = buildPhotoForm({ ...photo, capture: { ...capture, id: randomUUID() } });

      expect((await owner.request('POST', '/photos', form)).status).toBeLessThan(500);
    });
  });

  it('answers any sequence of parts without a 5xx or a leftover file', async () => {
    await assertProperty(fc.array(fc.constantFrom('metadata', 'file', 'other', '__proto__')), async (partNames) => {
      expect((await owner.request('POST', '/photos', buildPhotoForm(photo, partNames))).status).toBeLessThan(500);
      expect(await listStagedFiles(server)).toEqual([]);
    });
  });

  it('answers a truncated or spliced body without a 5xx or a leftover file', async () => {
    const { bytes, contentType } = await encodeForm(buildPhotoForm(photo));
    const splices = fc.record({
      offset: fc.nat(bytes.length),
      deleteCount: fc.nat(bytes.length),
      insertion: fc.uint8Array(),
    });

    await assertProperty(splices, async ({ offset, deleteCount, insertion }) => {
      const body = Buffer.concat([bytes.subarray(0, offset), insertion, bytes.subarray(offset + deleteCount)]);

      expect((await owner.request('POST', '/photos', body, { 'content-type': contentType })).status).toBeLessThan(500);
      expect(await listStagedFiles(server)).toEqual([]);
    });
  });

  it.each(['multipart/form-data', 'multipart/form-data; boundary=other'])(
    'returns 400 for the Content-Type %s',
    async (contentType) => {
      const { bytes } = await encodeForm(buildPhotoForm(photo));

      const response = await owner.request('POST', '/photos', bytes, { 'content-type': contentType });

      expect(response).toMatchObject(buildErrorResponse(400, 'invalid_request'));
    },
  );
});
