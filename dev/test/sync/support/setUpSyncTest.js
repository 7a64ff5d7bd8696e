import { createManualClock } from '../../../src/device/clocks.js';
import { setUpDevices } from '../../support/setUpDevices.js';

/** Starts one server for the test file. The server and every device share a manual clock. */
export function setUpSyncTest() {
  const clock = createManualClock();
  const { getServer, startProxy, createOwner, createMember } = setUpDevices({ clock });

  /** An idle owner's device with one synced project, behind a fault proxy. */
  async function createScenario() {
    const proxy = await startProxy();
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
