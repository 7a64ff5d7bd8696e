import { randomBytes, randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { computeSha256 } from '../src/computeSha256.js';
import { interleaveAfterCall, runConcurrently } from './support/concurrency.js';
import {
  buildPhotoForm,
  commitMutation,
  createNoiseImage,
  createPendingPhoto,
  createUploadedPhoto,
  preparePhoto,
  uploadPhoto,
} from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { buildErrorResponse, createOwner } from './support/testClient.js';
import { listStagedFiles, listStoredFiles, startPartialUpload, waitForStagedFileCount } from './support/uploads.js';

const UNDECODABLE_FILES = [
  ['a damaged JPEG', Buffer.from('ffd8ffe000104a46494600deadbeef', 'hex')],
  ['a truncated PNG', Buffer.from('89504e470d0a1a0a0000', 'hex')],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ['an empty file', Buffer.alloc(0)],
];

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await createOwner(server);
});

const downloadOriginal = ({ id }) => owner.request('GET', `/photos/${id}/file`);
const downloadRendition = ({ id }, size = 'small') => owner.request('GET', `/photos/${id}/file?size=${size}`);

describe('POST /photos', () => {
  it.each([
    ['metadata', 'file'],
    ['file', 'metadata'],
  ])('echoes the hash when %s precedes %s', async (...partNames) => {
    const photo = await preparePhoto(owner, randomBytes(1_000_000));

    const body = await owner.requestBody('POST', '/photos', buildPhotoForm(photo, partNames));

    expect(body).toEqual({ id: photo.id, sha256: photo.capture.sha256 });
  });

  it('accepts metadata sent as an application/json part', async () => {
    const photo = await preparePhoto(owner);
    const form = buildPhotoForm(photo, ['file']);
    form.append('metadata', new Blob([JSON.stringify(photo.capture)], { type: 'application/json' }));

    expect((await owner.request('POST', '/photos', form)).status).toBe(200);
  });

  it('announces the stored file in the next pull', async () => {
    const photo = await createPendingPhoto(owner);
    const { cursor } = await owner.pullPage();

    await uploadPhoto(owner, photo);

    expect((await owner.pullPage(cursor)).changes).toMatchObject([
      { record: { id: photo.id, remoteFile: { byteCount: photo.bytes.length, purgedAt: null } } },
    ]);
  });

  it('creates the record of a new photo', async () => {
    const photo = await preparePhoto(owner);

    await uploadPhoto(owner, photo);

    expect((await owner.pullRecord('photo', photo.id)).capture).toEqual({
      ...photo.capture,
      capturedBy: owner.user.id,
    });
  });

  it('lets a later photo.create set the annotation', async () => {
    const photo = await preparePhoto(owner);
    await uploadPhoto(owner, photo);

    const fields = { capture: photo.capture, annotation: { stage: 'before' } };
    await commitMutation(owner, 'photo.create', { recordId: photo.id, fields });

    expect(await owner.pullRecord('photo', photo.id)).toMatchObject({
      annotation: { stage: 'before' },
      remoteFile: { byteCount: photo.bytes.length },
    });
  });

  it('keeps a caption that is written during the upload', async () => {
    const photo = await createPendingPhoto(owner);
    interleaveAfterCall(server.blobStore, 'putFile', () =>
      commitMutation(owner, 'annotation.update', { recordId: photo.id, fields: { caption: 'Cracked tile' } }),
    );

    await uploadPhoto(owner, photo);

    expect((await owner.pullRecord('photo', photo.id)).annotation.caption).toBe('Cracked tile');
  });

  it('confirms concurrent repeats and stores one file', async () => {
    const photo = await preparePhoto(owner);

    const responses = await runConcurrently(3, () => uploadPhoto(owner, photo));

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
    expect(await listStoredFiles(server, owner)).toEqual([`${photo.id}.jpg`]);
  });

  it('changes no record for a repeat with other metadata', async () => {
    const photo = await createUploadedPhoto(owner);
    const { cursor } = await owner.pullPage();

    await uploadPhoto(owner, { ...photo, capture: { ...photo.capture, lat: 0 } });

    expect((await owner.pullPage(cursor)).changes).toEqual([]);
  });

  it.each(UNDECODABLE_FILES)('keeps %s whose hash matches', async (description, bytes) => {
    const photo = await createUploadedPhoto(owner, bytes);

    expect((await downloadOriginal(photo)).body).toEqual(bytes);
  });

  it('returns 422 when sha256 does not match the file', async () => {
    const photo = await preparePhoto(owner);

    const response = await uploadPhoto(owner, { ...photo, bytes: randomBytes(100) });

    expect(response).toMatchObject(buildErrorResponse(422, 'hash_mismatch'));
  });

  it('keeps no file after a hash mismatch', async () => {
    await uploadPhoto(owner, { ...(await preparePhoto(owner)), bytes: randomBytes(100) });

    expect(await listStoredFiles(server, owner)).toEqual([]);
    expect(await listStagedFiles(server)).toEqual([]);
  });

  it('returns 409 and keeps the original when the id has another hash', async () => {
    const photo = await createUploadedPhoto(owner);
    const bytes = await createNoiseImage().jpeg().toBuffer();

    const response = await uploadPhoto(owner, { bytes, capture: { ...photo.capture, sha256: computeSha256(bytes) } });

    expect(response).toMatchObject(buildErrorResponse(409, 'hash_conflict'));
    expect((await downloadOriginal(photo)).body).toEqual(photo.bytes);
  });

  it('returns 404 for an unknown project', async () => {
    const photo = await preparePhoto(owner);

    const response = await uploadPhoto(owner, { ...photo, capture: { ...photo.capture, projectId: randomUUID() } });

    expect(response).toMatchObject(buildErrorResponse(404, 'not_found'));
  });

  it.each(['metadata', 'file'])('returns 400 when %s is the only part', async (partName) => {
    const form = buildPhotoForm(await preparePhoto(owner), [partName]);

    expect(await owner.request('POST', '/photos', form)).toMatchObject(buildErrorResponse(400, 'invalid_request'));
  });

  it('returns 415 for a JSON body', async () => {
    expect(await owner.request('POST', '/photos', {})).toMatchObject(buildErrorResponse(415, 'unsupported_media_type'));
  });

  it('discards the partial file when the client disconnects', async () => {
    const upload = await startPartialUpload(server, owner, await createPendingPhoto(owner));

    upload.abort();

    await waitForStagedFileCount(server, 0);
    expect(await listStoredFiles(server, owner)).toEqual([]);
  });
});

describe('GET /photos/:id/file', () => {
  it.each(['jpeg', 'png', 'webp'])('returns an unchanged %s original with its content type', async (format) => {
    const photo = await createUploadedPhoto(owner, await createNoiseImage().toFormat(format).toBuffer());

    const { body, headers } = await downloadOriginal(photo);

    expect(body).toEqual(photo.bytes);
    expect(headers.get('content-type')).toBe(`image/${format}`);
  });

  it('returns 404 before the file is uploaded', async () => {
    expect(await downloadOriginal(await createPendingPhoto(owner))).toMatchObject(buildErrorResponse(404, 'not_found'));
  });

  it.each([
    ['small', 720],
    ['large', 1200],
  ])('returns the %s rendition upright with a long edge of %i px', async (size, height) => {
    const image = createNoiseImage({ width: 1600, height: 160 }).withMetadata({ orientation: 6 });
    const photo = await createUploadedPhoto(owner, await image.jpeg().toBuffer());

    const { body } = await downloadRendition(photo, size);

    expect(await sharp(body).metadata()).toMatchObject({ format: 'jpeg', width: height / 10, height });
  });

  it('strips metadata from a rendition', async () => {
    const image = createNoiseImage().withExif({ IFD0: { Model: 'Pixel 8' } });
    const photo = await createUploadedPhoto(owner, await image.jpeg().toBuffer());

    const { body } = await downloadRendition(photo);

    expect((await sharp(body).metadata()).exif).toBeUndefined();
  });

  it('does not enlarge a small original', async () => {
    const { body } = await downloadRendition(await createUploadedPhoto(owner));

    expect(await sharp(body).metadata()).toMatchObject({ width: 32, height: 24 });
  });

  it('makes a rendition on the first request only', async () => {
    const photo = await createUploadedPhoto(owner);
    const putFile = vi.spyOn(server.blobStore, 'putFile');

    await downloadRendition(photo);
    await downloadRendition(photo);

    expect(putFile).toHaveBeenCalledOnce();
  });

  it.each(UNDECODABLE_FILES)('returns invalid_image for a rendition of %s', async (description, bytes) => {
    const photo = await createUploadedPhoto(owner, bytes);

    expect(await downloadRendition(photo)).toMatchObject(buildErrorResponse(422, 'invalid_image'));
  });
});
