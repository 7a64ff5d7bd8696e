import { DAY_MS, LIMITS } from '@workmark/domain';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { capturePhotos, scheduleKill, takeUnsavedPicture } from '../support/deviceActions.js';
import { getPendingWork, getUploadTask } from '../support/deviceState.js';
import { waitUntil } from '../support/setUpDevices.js';
import { commitReport } from './support/commitReport.js';
import { getSortedHashes, hashServerFile, hashServerOriginals } from './support/serverState.js';
import { setUpSyncTest } from './support/setUpSyncTest.js';

const MINUTE_MS = 60_000;

const { getServer, createScenario } = setUpSyncTest();

/** Returns an array that receives `{ startMs, activeCount }` for each upload that starts. */
function recordUploads({ controls, clock }) {
  const uploads = [];
  let activeCount = 0;
  controls.subscribeToCalls(({ name, phase }) => {
    if (name !== 'transfers.upload') return;
    activeCount += phase === 'start' ? 1 : -1;
    if (phase === 'start') uploads.push({ startMs: clock.now(), activeCount });
  });
  return uploads;
}

it('uploads 3 files at a time', async () => {
  const { device, controls, clock, projectId } = await createScenario();
  await capturePhotos(device, projectId, 8);
  const uploads = recordUploads({ controls, clock });

  await device.syncAll();

  expect(uploads).toHaveLength(8);
  expect(Math.max(...uploads.map(({ activeCount }) => activeCount))).toBe(3);
});

it('uploads the PDF of a report that was made before a restart', async () => {
  const { device, projectId } = await createScenario();
  const report = await commitReport(device, projectId);

  await device.restart();
  await device.controls.waitUntilIdle();

  expect(await hashServerFile(device, `/reports/${report.id}/pdf`)).toBe(report.sha256);
});

it('fails the task of a missing file and uploads the rest', async () => {
  const { device, projectId } = await createScenario();
  const [missingPhoto, ...otherPhotos] = await capturePhotos(device, projectId, 5);
  await device.getPlatform().files.remove(device.getServices().paths.getPhotoUri(missingPhoto.id, 'original'));

  await device.syncAll();

  expect(getUploadTask(device, missingPhoto.id)).toMatchObject({ uploadState: 'failed', errorCode: 'file_missing' });
  expect(otherPhotos.map(({ id }) => device.getPhoto(id).remoteFile)).not.toContain(null);
});

describe('a photo above the size limit', () => {
  async function uploadOversizedPhoto() {
    const { device, projectId } = await createScenario();
    const { uri, saveCapture } = await takeUnsavedPicture(device, projectId);
    await device.getPlatform().files.writeBytes(uri, Buffer.alloc(LIMITS.photoBytes + 1));
    const photoId = await saveCapture();
    await device.syncAll();
    return { device, task: getUploadTask(device, photoId) };
  }

  it('fails at its first attempt', async () => {
    const { task } = await uploadOversizedPhoto();

    expect(task).toMatchObject({ uploadState: 'failed', uploadAttempts: 1, errorCode: 'too_large' });
  });

  it('cannot be removed from the queue', async () => {
    const { device, task } = await uploadOversizedPhoto();

    await device.getServices().uploads.removeTask(task);

    expect(getPendingWork(device).photoCount).toBe(1);
  });
});

it('uploads queued photos after the documents directory moves', async () => {
  const { device, controls, projectId } = await createScenario();
  const photos = await capturePhotos(device, projectId, 2);
  await controls.kill();

  await controls.moveDocumentsDirectory();
  await device.restart();
  await controls.waitUntilIdle();

  expect(await hashServerOriginals(device)).toEqual(getSortedHashes(photos));
});

describe('an app that is killed while uploading', () => {
  it('uploads the interrupted photos at the next launch', async () => {
    const { device, controls, projectId } = await createScenario();
    const photos = await capturePhotos(device, projectId, 4);
    controls.setBitRate(1);
    await device.getServices().sync.syncNow();
    await waitUntil(controls.isTransferThrottled);

    await controls.kill();
    controls.setBitRate(null);
    await device.restart();
    await controls.waitUntilIdle();

    expect(await hashServerOriginals(device)).toEqual(getSortedHashes(photos));
  });

  it('stores a photo once when the server had already received it', async () => {
    const { device, controls, projectId } = await createScenario();
    const [photo] = await capturePhotos(device, projectId, 1);
    const { killed } = scheduleKill(controls, ({ name, phase }) => name === 'transfers.upload' && phase === 'end');
    device.syncAll();
    await killed;

    await device.restart();
    await controls.waitUntilIdle();

    expect(await hashServerOriginals(device)).toEqual([photo.sha256]);
    expect(getPendingWork(device).hasPendingWork).toBe(false);
  });
});

describe('a server that cannot store files', () => {
  async function createFailingScenario() {
    const scenario = await createScenario();
    const putFile = vi.spyOn(getServer().blobStore, 'putFile').mockRejectedValue(new Error('EIO: i/o error'));
    onTestFinished(() => putFile.mockRestore());
    const [photo] = await capturePhotos(scenario.device, scenario.projectId, 1);
    // An inactive app does not poll, which saves thousands of requests in a simulated day.
    scenario.controls.setAppActive(false);
    return { ...scenario, photo, repairServer: () => putFile.mockRestore() };
  }

  it('retries after 30 seconds, 2 minutes, 10 minutes and then hourly', async () => {
    const { controls, clock, advanceTime } = await createFailingScenario();
    const uploads = recordUploads({ controls, clock });

    await advanceTime(3 * 60 * MINUTE_MS);

    const delaysMin = uploads.slice(1).map(({ startMs }, index) => (startMs - uploads[index].startMs) / MINUTE_MS);
    expect(delaysMin).toEqual([0.5, 2, 10, 60, 60]);
  });

  it('marks the upload as failed after 10 attempts', async () => {
    const { device, controls, clock, photo, advanceTime } = await createFailingScenario();
    const uploads = recordUploads({ controls, clock });

    await advanceTime(DAY_MS);

    expect(uploads).toHaveLength(10);
    expect(getUploadTask(device, photo.id)).toMatchObject({ uploadState: 'failed', errorCode: 'storage_unavailable' });
  });

  it('keeps the retry delay across a restart', async () => {
    const { device, photo, advanceTime } = await createFailingScenario();
    await advanceTime(MINUTE_MS);

    await device.restart();
    await advanceTime(MINUTE_MS);

    expect(getUploadTask(device, photo.id).uploadAttempts).toBe(2);
  });

  it('uploads a failed photo on a manual retry', async () => {
    const { device, controls, photo, advanceTime, repairServer } = await createFailingScenario();
    await advanceTime(DAY_MS);
    repairServer();

    await device.getServices().uploads.retry([photo.id]);
    await controls.waitUntilIdle();

    expect(await hashServerOriginals(device)).toEqual([photo.sha256]);
  });
});
