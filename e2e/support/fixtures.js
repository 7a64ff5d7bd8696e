import { test as baseTest } from '@playwright/test';
import { startBackend } from './startBackend.js';
import { startDevice } from './startDevice.js';

export { expect } from '@playwright/test';

export const test = baseTest.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  async backend({}, use) {
    const backend = await startBackend();
    await use(backend);
    await backend.close();
  },

  /** The device whose screen is `page`. */
  async device({ backend, page }, use) {
    const device = await startDevice({ page, backend });
    await use(device);
    await device.close();
  },

  /** Returns a further device on the same server. Its screen is `device.page`. */
  async openDevice({ backend, browser }, use) {
    const devices = [];
    await use(async () => {
      const device = await startDevice({ page: await browser.newPage(), backend });
      devices.push(device);
      return device;
    });
    for (const device of devices) {
      await device.close();
      await device.page.close();
    }
  },
});
