import { buildCapture } from '@workmark/domain/test/factories.js';
import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader } from '@zip.js/zip.js';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  commitMutation,
  computeSha256,
  createNoiseImage,
  createProject,
  createUploadedReport,
  uploadPhoto,
} from './support/fixtures.js';
import { createOwner } from './support/testClient.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
let owner;
let projectId;

beforeEach(async () => {
  owner = await createOwner(server);
  projectId = await createProject(owner);
});

async function addPhoto({ isUploaded = true, capture: captureFields, ...annotation } = {}) {
  const bytes = await createNoiseImage().jpeg().toBuffer();
  const capture = buildCapture({ projectId, sha256: computeSha256(bytes), ...captureFields });
  await commitMutation(owner, 'photo.create', { recordId: capture.id, fields: { capture, annotation } });
  if (isUploaded) await uploadPhoto(owner, { capture, bytes });
  return { id: capture.id, bytes };
}

/** Returns the archive's files by path, after checking each CRC. */
async function downloadExport() {
  const bytes = await owner.requestBody('GET', `/projects/${projectId}/export`);
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes)), { checkSignature: true });
  const files = {};
  for (const entry of await reader.getEntries())
    files[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
  return files;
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

    expect(await downloadText('SHA256SUMS')).toBe(`${computeSha256(photo.bytes)}  photos/1 Before/0001.jpg\n`);
  });

  it('lists a photo that is not uploaded', async () => {
    await addPhoto({ stage: 'defect', isUploaded: false });

    expect(await downloadText('README.txt')).toMatch(/Not uploaded yet.*\r\n {2}Photo 1 \(Defect\)/);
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
