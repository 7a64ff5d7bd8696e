import { DAY_MS } from '@workmark/domain';
import { buildMutation } from '@workmark/domain/test/factories.js';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { interleaveAfterCall, interleaveBeforeCall } from './support/concurrency.js';
import {
  commitMutation,
  createPendingPhoto,
  createUploadedPhoto,
  createUploadedReport,
  uploadPhoto,
} from './support/fixtures.js';
import { setUpTestServer } from './support/setUpTestServer.js';
import { startTestServer } from './support/startTestServer.js';
import { buildErrorResponse, createOwner } from './support/testClient.js';
import { listStoredFiles } from './support/uploads.js';

const server = setUpTestServer();

describe('the purge of a deleted photo', () => {
  let owner;
  let photo;

  const deletePhoto = ({ id }) => commitMutation(owner, 'photo.delete', { recordId: id });
  const restorePhoto = ({ id }) => owner.pushMutations(buildMutation('photo.restore', { recordId: id }));
  const downloadFile = ({ id }, query = '') => owner.request('GET', `/photos/${id}/file${query}`);

  function runMaintenanceAfterDays(dayCount) {
    server.clock.advance(dayCount * DAY_MS);
    return server.app.services.maintenance.runTasks();
  }

  async function startReplica() {
    const { database, blobStore, clock } = server;
    const replica = await startTestServer({ database, blobStore, clock });
    onTestFinished(replica.close);
    return replica;
  }

  beforeEach(async () => {
    owner = await createOwner(server);
    photo = await createUploadedPhoto(owner);
    await deletePhoto(photo);
  });

  it('keeps the original for 29 days', async () => {
    await runMaintenanceAfterDays(29);

    expect((await downloadFile(photo)).body).toEqual(photo.bytes);
  });

  it('removes the original and both renditions after 30 days', async () => {
    await downloadFile(photo, '?size=small');
    await downloadFile(photo, '?size=large');

    await runMaintenanceAfterDays(30);

    expect(await listStoredFiles(server, owner)).toEqual([]);
  });

  it('runs when a server starts', async () => {
    server.clock.advance(30 * DAY_MS);

    await startReplica();

    await expect.poll(() => listStoredFiles(server, owner)).toEqual([]);
  });

  it('syncs purgedAt with the unchanged CaptureRecord', async () => {
    const { capture } = await owner.pullRecord('photo', photo.id);
    const { cursor } = await owner.pullPage();

    await runMaintenanceAfterDays(30);

    expect((await owner.pullPage(cursor)).changes).toMatchObject([
      { record: { capture, remoteFile: { purgedAt: expect.any(String) } } },
    ]);
  });

  it('keeps a report that shows the photo', async () => {
    const report = await createUploadedReport(owner, { projectId: photo.capture.projectId, photoIds: [photo.id] });

    await runMaintenanceAfterDays(30);

    expect(await owner.requestBody('GET', report.pdfPath)).toEqual(report.bytes);
  });

  it('answers a download with 410', async () => {
    await runMaintenanceAfterDays(30);

    expect(await downloadFile(photo)).toMatchObject(buildErrorResponse(410, 'photo_purged'));
  });

  it('rejects a later restore', async () => {
    await runMaintenanceAfterDays(30);

    expect(await restorePhoto(photo)).toMatchObject([{ status: 'rejected', code: 'photo_purged' }]);
  });

  it('skips a photo that is restored after it was listed', async () => {
    interleaveAfterCall(server.database.photos, 'listPurgeCandidates', () => restorePhoto(photo));

    await runMaintenanceAfterDays(30);

    expect((await downloadFile(photo)).body).toEqual(photo.bytes);
  });

  it('skips a photo that another replica purges after it was listed', async () => {
    const { revision } = await owner.pullPage();
    interleaveAfterCall(server.database.photos, 'listPurgeCandidates', async () =>
      (await startReplica()).app.services.maintenance.runTasks(),
    );

    await runMaintenanceAfterDays(30);

    expect((await owner.pullPage()).revision).toBe(revision + 1);
  });

  it('skips a photo that has not uploaded', async () => {
    const pendingPhoto = await createPendingPhoto(owner);
    await deletePhoto(pendingPhoto);

    await runMaintenanceAfterDays(30);

    expect(await restorePhoto(pendingPhoto)).toMatchObject([{ status: 'applied' }]);
  });

  it('confirms a repeated upload without storing it', async () => {
    await runMaintenanceAfterDays(30);

    const { body } = await uploadPhoto(owner, photo);

    expect(body.sha256).toBe(photo.capture.sha256);
    expect(await listStoredFiles(server, owner)).toEqual([]);
  });

  it('removes the file that a concurrent repeated upload writes back', async () => {
    interleaveBeforeCall(server.blobStore, 'putFile', () => runMaintenanceAfterDays(30));
    await uploadPhoto(owner, photo);

    await runMaintenanceAfterDays(1);

    expect(await listStoredFiles(server, owner)).toEqual([]);
  });

  it('removes the file on the next run when the store was down', async () => {
    vi.spyOn(server.blobStore, 'deleteBlob').mockRejectedValueOnce(new Error('EIO: i/o error'));
    await runMaintenanceAfterDays(30);

    await runMaintenanceAfterDays(1);

    expect(await listStoredFiles(server, owner)).toEqual([]);
    expect(await server.database.blobDeletions.listDeletions()).toEqual([]);
  });
});
