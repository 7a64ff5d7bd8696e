import { buildCapture } from '@workmark/domain/test/factories.js';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { computeSha256 } from '../src/computeSha256.js';
import {
  commitMutation,
  createNoiseImage,
  createProject,
  createUploadedReport,
  uploadPhoto,
} from './support/fixtures.js';
import { readArchive } from './support/readArchive.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { createOwner } from './support/testClient.js';

const server = setUpTestServer();
let owner;
let projectId;

beforeEach(async () => {
  owner = await createOwner(server);
  projectId = await createProject(owner);
});

async function addPhoto({ isUploaded = true, size, capture: captureFields, ...annotation } = {}) {
  const bytes = await createNoiseImage(size).jpeg().toBuffer();
  const capture = buildCapture({ projectId, sha256: computeSha256(bytes), ...captureFields });
  await commitMutation(owner, 'photo.create', { recordId: capture.id, fields: { capture, annotation } });
  if (isUploaded) await uploadPhoto(owner, { capture, bytes });
  return { id: capture.id, bytes };
}

async function downloadExport() {
  return readArchive(await owner.requestBody('GET', `/projects/${projectId}/export`));
}

async function downloadText(path) {
  return (await downloadExport())[path].toString();
}

describe('GET /projects/:id/export', () => {
  it('contains the untouched originals by stage, and the reports', async () => {
    const after = await addPhoto({ stage: 'after' });
    const before = await addPhoto({ stage: 'before' });
    const report = await createUploadedReport(owner, { projectId, title: 'Łazienka' });

    expect(await downloadExport()).toMatchObject({
      'photos/1 Before/0001.jpg': before.bytes,
      'photos/4 After/0002.jpg': after.bytes,
      'reports/Version 1 Łazienka.pdf': report.bytes,
    });
  });

  it('lists the hash of each included file in SHA256SUMS', async () => {
    const photo = await addPhoto({ stage: 'before' });
    await addPhoto({ stage: 'after', isUploaded: false });

    const files = await downloadExport();

    expect(files.SHA256SUMS.toString().split('\n')).toEqual([
      `${computeSha256(files['README.txt'])}  README.txt`,
      `${computeSha256(files['photos.csv'])}  photos.csv`,
      `${computeSha256(photo.bytes)}  photos/1 Before/0001.jpg`,
      '',
    ]);
  });

  it('lists a photo that is not uploaded', async () => {
    await addPhoto({ stage: 'defect', isUploaded: false });

    expect(await downloadText('README.txt')).toMatch(/Not uploaded yet.*\r\n {2}Photo 1 \(Defect\)/);
  });

  it('keeps consecutive photos intact when each is larger than a socket buffer', async () => {
    const size = { width: 4000, height: 3000 };
    const photos = await Promise.all(['before', 'defect', 'during'].map((stage) => addPhoto({ stage, size })));

    const exportedFiles = Object.values(await downloadExport()).slice(-photos.length);

    expect(exportedFiles.map((bytes) => computeSha256(bytes))).toEqual(photos.map(({ bytes }) => computeSha256(bytes)));
  });

  it('omits a deleted photo', async () => {
    await commitMutation(owner, 'photo.delete', { recordId: (await addPhoto()).id });

    expect(Object.keys(await downloadExport())).toEqual(['README.txt', 'photos.csv', 'SHA256SUMS']);
  });

  it('keeps a title that contains "../" inside the archive', async () => {
    await createUploadedReport(owner, { projectId, title: '/../../..\\outside' });

    expect(Object.keys(await downloadExport())).toContain('reports/Version 1 .. .. .. outside.pdf');
  });

  it('aborts the response when a file cannot be read', async () => {
    await addPhoto();
    vi.spyOn(server.blobStore, 'openBlob').mockResolvedValue(null);

    await expect(owner.requestBody('GET', `/projects/${projectId}/export`)).rejects.toThrow();
  });
});

describe('photos.csv', () => {
  it('starts with a byte order mark', async () => {
    expect(await downloadText('photos.csv')).toMatch(/^\uFEFFNo\.,File,/);
  });

  it.each([
    ['=1+1', ",'=1+1,"],
    ['@home', ",'@home,"],
    ['Tap, 1/2"\nfitted', ',"Tap, 1/2""\nfitted",'],
  ])('keeps the caption %j as text', async (caption, expectedField) => {
    await addPhoto({ caption });

    expect(await downloadText('photos.csv')).toContain(expectedField);
  });

  it('writes the local time and numeric coordinates of a capture', async () => {
    await addPhoto({ capture: { tzOffsetMin: 60 } });

    expect(await downloadText('photos.csv')).toContain(',Camera,2027-01-08 11:00:00,,60,53.99212,-1.54181,6,');
  });

  it('gives an imported photo no time taken', async () => {
    await addPhoto({ capture: { source: 'import', locationStatus: 'unavailable', lat: null, lng: null } });

    expect(await downloadText('photos.csv')).toContain(',Imported,,2027-01-08 10:00:00,');
  });
});
