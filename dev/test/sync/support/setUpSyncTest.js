import { summarisePendingWork } from '@workmark/app/src/services/store/selectors.js';
import { onTestFinished } from 'vitest';
import { createManualClock } from '../../../src/device/clocks.js';
import { startFaultProxy } from '../../../src/faults/startFaultProxy.js';
import { setUpDevices } from '../../support/setUpDevices.js';

/** Starts one server for the test file. The server and every device share a manual clock. */
export function setUpSyncTest() {
  const clock = createManualClock();
  const { getServer, createOwner, createMember } = setUpDevices({ clock });

  /** An idle owner's device with one synced project, behind a fault proxy. */
  async function createScenario() {
    const proxy = await startFaultProxy({ targetUrl: getServer().url });
    onTestFinished(proxy.close);
    const device = await createOwner({ clock, apiUrl: proxy.url });
    const advanceTime = (durationMs) => clock.advance(durationMs, device.controls.waitUntilIdle);

    const projectId = await device.createProject();
    await device.syncAll();
    await device.controls.waitUntilIdle();
    return { device, controls: device.controls, projectId, proxy, clock, advanceTime };
  }

  function createColleague(ownerDevice) {
    return createMember(ownerDevice, { clock });
  }

  return { getServer, createScenario, createColleague };
}

export const getPendingWork = (device) => summarisePendingWork(device.getState());

export const getUploadTask = (device, id) => device.getState().uploadTasks.get(id);

/** Resolves to `{ id, sha256 }` of each new photo. */
export async function capturePhotos(device, projectId, photoCount) {
  const photos = [];
  while (photos.length < photoCount) {
    const { sha256, saveCapture } = await takeUnsavedPicture(device, projectId);
    photos.push({ id: await saveCapture(), sha256 });
  }
  return photos;
}

/** Takes a picture and hashes it before the app has touched it. */
export async function takeUnsavedPicture(device, projectId) {
  const { clock, crypto } = device.getPlatform();
  const picture = await device.controls.takePicture();
  const shot = { projectId, picture, capturedAtMs: clock.now(), annotation: { stage: 'before' } };
  return {
    uri: picture.uri,
    sha256: await crypto.hashFile(picture.uri),
    saveCapture: () => device.getServices().captures.saveCapture(shot),
  };
}

/** Kills the app at the first platform call event that satisfies `isTarget`. `killed` resolves afterwards. */
export function scheduleKill(controls, isTarget) {
  let cancelKill;
  const killed = new Promise((resolve) => {
    cancelKill = controls.subscribeToCalls((call) => {
      if (!isTarget(call)) return;
      cancelKill();
      resolve(controls.kill());
    });
  });
  return { killed, cancelKill };
}
