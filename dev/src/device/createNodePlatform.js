// A simulated phone for tests, benchmarks and dev commands: the app's `platform` without its views, and the `controls`
// with which a test plays the user and the operating system.
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { bindPlatform } from './bindPlatform.js';
import { systemClock } from './clocks.js';
import { createAppProcess } from './createAppProcess.js';
import { createPicture } from './createCameraSource.js';
import { createDisk } from './createDisk.js';
import { createFakeSystemUi } from './createFakeSystemUi.js';
import { createMemorySecureStore } from './createMemorySecureStore.js';
import { createMemoryStorage } from './createMemoryStorage.js';
import { createNetworkLink } from './createNetworkLink.js';
import { createObservable } from './createObservable.js';
import { createPrinter } from './createPrinter.js';
import { createTestPicture } from './createTestPicture.js';

/** The phone's files are in a temporary directory, which `controls.close()` removes. */
export async function createNodePlatform({ apiUrl, clock = systemClock, model = 'Test phone' }) {
  const rootDirectory = await mkdtemp(path.join(tmpdir(), 'workmark-device-'));
  const disk = createDisk(rootDirectory);
  const phone = {
    apiUrl,
    model,
    clock,
    disk,
    link: createNetworkLink(clock),
    storage: createMemoryStorage(disk),
    secureStore: createMemorySecureStore(),
    printer: createPrinter(disk),
    systemUi: createFakeSystemUi(disk),
    isAppActive: createObservable(true),
    timeSettings: { skewMs: 0, utcOffsetMin: 0 },
  };
  const latestCall = createObservable(null);
  let appProcess = createAppProcess(latestCall.setValue);

  const controls = {
    ...disk.controls,
    ...phone.link.controls,
    ...phone.storage.controls,
    ...phone.systemUi.controls,
    setAppActive: phone.isAppActive.setValue,
    subscribeToCalls: latestCall.subscribe,
    waitUntilIdle: () => appProcess.waitUntilIdle(),
    kill: () => appProcess.kill(),

    /** Returns a camera picture: a copy of `imagePath`, or without it a small JPEG with a unique hash. */
    takePicture: (imagePath) => (imagePath ? createPicture(disk, imagePath) : createTestPicture(disk)),

    setClockSkew(skewMs) {
      phone.timeSettings.skewMs = skewMs;
    },

    setUtcOffset(utcOffsetMin) {
      phone.timeSettings.utcOffsetMin = utcOffsetMin;
    },

    /** Kills the app and returns the platform of a new process, on the same storage and files. */
    async restart() {
      await appProcess.kill();
      appProcess = createAppProcess(latestCall.setValue);
      return bindPlatform(phone, appProcess);
    },

    async close() {
      await appProcess.kill();
      await phone.printer.close();
      await rm(rootDirectory, { recursive: true, force: true });
    },
  };

  return { platform: bindPlatform(phone, appProcess), controls };
}
