import { getErrorCode } from '@workmark/app/src/services/errors.js';
import { describe, expect, it } from 'vitest';
import { capturePhotos, scheduleKill, takeUnsavedPicture } from '../support/deviceActions.js';
import { getPendingWork } from '../support/deviceState.js';
import { hashServerOriginals } from './support/serverState.js';
import { setUpSyncTest } from './support/setUpSyncTest.js';

const { createScenario, createColleague } = setUpSyncTest();

const isEndOf = (callName) => (call) => call.name === callName && call.phase === 'end';
const isOutboxWrite = (call) =>
  isEndOf('storage.setMany')(call) && Object.keys(call.args[0]).some((key) => key.startsWith('outbox:'));

/** Resolves to the picture's hash once the app has been killed at `isTarget`. */
async function interruptCapture(device, projectId, isTarget) {
  const { sha256, saveCapture } = await takeUnsavedPicture(device, projectId);
  const { killed } = scheduleKill(device.controls, isTarget);
  saveCapture();
  await killed;
  return sha256;
}

describe('a capture that a crash interrupts', () => {
  it.each([
    ['storing its draft', isEndOf('storage.setMany')],
    ['moving the file out of the cache', isEndOf('files.move')],
    ['hashing the file', isEndOf('crypto.hashFile')],
    ['storing the mutation and upload task', isOutboxWrite],
    ['resizing the first rendition', isEndOf('images.resize')],
  ])('is completed once at the next launch, after %s', async (stepName, isTarget) => {
    const { device, projectId, advanceTime } = await createScenario();
    const expectedHash = await interruptCapture(device, projectId, isTarget);

    await device.restart();
    await advanceTime(2000);

    expect(await hashServerOriginals(device)).toEqual([expectedHash]);
    expect(getPendingWork(device).hasPendingWork).toBe(false);
  });

  it('is completed when an app update has moved the cache that holds its picture', async () => {
    const { device, controls, projectId, advanceTime } = await createScenario();
    const expectedHash = await interruptCapture(device, projectId, isEndOf('storage.setMany'));

    await controls.moveDocumentsDirectory();
    await device.restart();
    await advanceTime(2000);

    expect(await hashServerOriginals(device)).toEqual([expectedHash]);
  });
});

describe('a full disk', () => {
  async function captureOnFullDisk() {
    const scenario = await createScenario();
    const { sha256, saveCapture } = await takeUnsavedPicture(scenario.device, scenario.projectId);
    scenario.controls.setDiskFull(true);
    return { ...scenario, sha256, errorCode: await saveCapture().catch(getErrorCode) };
  }

  it('rejects a capture with disk_full and counts it as unsaved', async () => {
    const { device, errorCode } = await captureOnFullDisk();

    expect(errorCode).toBe('disk_full');
    expect(device.getServices().captures.state.getState().unsavedCount).toBe(1);
  });

  it('saves and uploads the capture once there is space', async () => {
    const { device, controls, sha256, advanceTime } = await captureOnFullDisk();

    controls.setDiskFull(false);
    await advanceTime(20_000);

    expect(await hashServerOriginals(device)).toEqual([sha256]);
  });

  it('keeps the capture when the system purges the cache to make space', async () => {
    const { device, controls, sha256, advanceTime } = await captureOnFullDisk();

    await controls.purgeCache();
    controls.setDiskFull(false);
    await advanceTime(20_000);

    expect(await hashServerOriginals(device)).toEqual([sha256]);
  });

  it('launches with its pending work', async () => {
    const { device, controls, projectId } = await createScenario();
    await capturePhotos(device, projectId, 2);
    controls.setDiskFull(true);

    await device.restart();

    expect(getPendingWork(device).photoCount).toBe(2);
  });

  it('pulls a page again that it could not store', async () => {
    const { device, controls, projectId } = await createScenario();
    const colleague = await createColleague(device);
    await colleague.commit('project.update', projectId, { title: 'Full rewire' });
    await colleague.syncAll();
    controls.setDiskFull(true);
    await device.syncAll();

    controls.setDiskFull(false);
    await device.syncAll();

    expect(device.getState().projects.get(projectId).title).toBe('Full rewire');
  });
});
