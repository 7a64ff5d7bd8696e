import { randomBytes } from 'node:crypto';
import { DAY_MS } from '@workmark/domain';
import { computeSha256 } from '@workmark/server/src/computeSha256.js';
import { describe, expect, it } from 'vitest';
import { NO_FAULTS } from '../../src/faults/startFaultProxy.js';
import { capturePhotos, takeUnsavedPicture } from '../support/deviceActions.js';
import { getPendingWork, getUploadTask } from '../support/deviceState.js';
import { waitUntil } from '../support/setUpDevices.js';
import { getSortedHashes, hashServerOriginals, pullServerRecords } from './support/serverState.js';
import { setUpSyncTest } from './support/setUpSyncTest.js';

const { createScenario } = setUpSyncTest();

/** Calls `injectFault` when the first upload starts, which is after the server has applied its `photo.create`. */
function injectFaultAtUpload(controls, injectFault) {
  const unsubscribe = controls.subscribeToCalls(({ name }) => {
    if (name !== 'transfers.upload') return;
    unsubscribe();
    injectFault();
  });
}

async function captureLargePhoto(device, projectId) {
  const { files } = device.getPlatform();
  const { uri, saveCapture } = await takeUnsavedPicture(device, projectId);
  // Decoders ignore the bytes after a JPEG's end marker.
  const bytes = Buffer.concat([await files.readBytes(uri), randomBytes(4 * 1024 * 1024)]);
  await files.writeBytes(uri, bytes);
  return { id: await saveCapture(), sha256: computeSha256(bytes) };
}

describe('a response that is lost after the server commits', () => {
  it('applies a repeated push once and rejects nothing', async () => {
    const { device, proxy } = await createScenario();
    await device.createProject({ title: 'Garage supply' });
    proxy.setFaults({ isLosingResponses: true });
    await device.syncAll();
    const committedRecords = await pullServerRecords(device);

    proxy.setFaults(NO_FAULTS);
    await device.syncAll();

    expect(await pullServerRecords(device)).toEqual(committedRecords);
    expect(device.getState().outbox).toEqual([]);
  });

  it('stores the photo once and ends its upload task', async () => {
    const { device, controls, projectId, proxy, advanceTime } = await createScenario();
    const [photo] = await capturePhotos(device, projectId, 1);
    injectFaultAtUpload(controls, () => proxy.setFaults({ isLosingResponses: true }));

    await advanceTime(60_000);

    expect(await hashServerOriginals(device)).toEqual([photo.sha256]);
    expect(device.getState().uploadTasks.size).toBe(0);
  });
});

describe('48 hours offline', () => {
  async function createOfflineScenario() {
    const scenario = await createScenario();
    const photos = await capturePhotos(scenario.device, scenario.projectId, 5);
    injectFaultAtUpload(scenario.controls, () => scenario.controls.setAirplaneMode(true));
    await scenario.advanceTime(2 * DAY_MS);
    return { ...scenario, photos };
  }

  it('uses no attempt and shows nothing as failed', async () => {
    const { device } = await createOfflineScenario();

    const tasks = [...device.getState().uploadTasks.values()];

    expect(tasks).toMatchObject(Array(5).fill({ uploadState: 'pending', uploadAttempts: 0, errorCode: null }));
  });

  it('uploads everything on reconnecting, without waiting for a timer', async () => {
    const { device, controls, photos } = await createOfflineScenario();

    controls.setAirplaneMode(false);
    await controls.waitUntilIdle();

    expect(await hashServerOriginals(device)).toEqual(getSortedHashes(photos));
  });
});

describe('a slow link', () => {
  it('uploads a 4 MB photo over 256 kbit/s in one attempt of more than two minutes', async () => {
    const { device, controls, projectId, clock } = await createScenario();
    const photo = await captureLargePhoto(device, projectId);
    const isUploading = () => device.getServices().uploads.state.getState().progressById.has(photo.id);
    const waitForNextChunk = () => waitUntil(() => controls.isTransferThrottled() || !isUploading());
    controls.setBitRate(256_000);
    await device.getServices().sync.syncNow();

    await clock.advance(120_000, waitForNextChunk);
    const taskAfterTwoMinutes = getUploadTask(device, photo.id);
    await clock.advance(15_000, waitForNextChunk);
    controls.setBitRate(null);

    expect(taskAfterTwoMinutes).toMatchObject({ uploadState: 'pending', uploadAttempts: 0 });
    expect(await hashServerOriginals(device)).toEqual([photo.sha256]);
  });

  it('times out an upload after 30 seconds without progress', async () => {
    const { device, controls, projectId, clock } = await createScenario();
    const [photo] = await capturePhotos(device, projectId, 1);
    controls.setBitRate(1);
    await device.getServices().sync.syncNow();
    await waitUntil(controls.isTransferThrottled);

    await clock.advance(30_000);
    await controls.waitUntilIdle();

    expect(getUploadTask(device, photo.id)).toMatchObject({ uploadAttempts: 1, errorCode: 'timeout' });
  });
});

describe('a captive portal that answers 200', () => {
  it('keeps an edit pending and reports the connection as offline', async () => {
    const { device, projectId, proxy } = await createScenario();
    await device.commit('project.update', projectId, { title: 'Full rewire' });
    proxy.setFaults({ isCaptivePortal: true });

    await device.syncAll();

    expect(getPendingWork(device).changeCount).toBe(1);
    expect(device.getServices().sync.state.getState().connection).toBe('offline');
  });

  it('counts an upload neither as complete nor as an attempt', async () => {
    const { device, controls, projectId, proxy, advanceTime } = await createScenario();
    const [photo] = await capturePhotos(device, projectId, 1);
    injectFaultAtUpload(controls, () => proxy.setFaults({ isCaptivePortal: true }));

    await advanceTime(60_000);

    expect(getUploadTask(device, photo.id)).toMatchObject({ uploadState: 'pending', uploadAttempts: 0 });
  });

  it('uploads at the next poll once the portal is gone', async () => {
    const { device, controls, projectId, proxy, advanceTime } = await createScenario();
    const [photo] = await capturePhotos(device, projectId, 1);
    injectFaultAtUpload(controls, () => proxy.setFaults({ isCaptivePortal: true }));
    await advanceTime(60_000);

    proxy.setFaults(NO_FAULTS);
    await advanceTime(15_000);

    expect(await hashServerOriginals(device)).toEqual([photo.sha256]);
  });
});
