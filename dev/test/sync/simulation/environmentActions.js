// What happens to a simulated device. Each action receives `{ device, proxy, clock, pick }`.
import { DAY_MS } from '@workmark/domain';
import { NO_FAULTS } from '../../../src/faults/startFaultProxy.js';

const CLOCK_SKEWS_MS = [0, 90_000, -90_000, 365 * DAY_MS, -365 * DAY_MS];
const PROXY_FAULT_NAMES = ['isOffline', 'isRefusing', 'isCaptivePortal'];

export function clearFaults({ device, proxy }) {
  proxy.setFaults(NO_FAULTS);
  device.controls.setDiskFull(false);
  device.controls.setAirplaneMode(false);
  device.controls.setAppActive(true);
}

export const ENVIRONMENT_ACTIONS = {
  clearFaults,
  sync: ({ device }) => device.syncAll(),
  restart: ({ device }) => device.restart(),
  enterAirplaneMode: ({ device }) => device.controls.setAirplaneMode(true),
  enterBackground: ({ device }) => device.controls.setAppActive(false),
  fillDisk: ({ device }) => device.controls.setDiskFull(true),
  skewClock: ({ device, pick }) => device.controls.setClockSkew(pick(CLOCK_SKEWS_MS)),
  injectProxyFault: ({ proxy, pick }) => proxy.setFaults({ [pick(PROXY_FAULT_NAMES)]: true }),

  // Does not wait for requests, so the longer durations make those in flight time out.
  advanceTime: ({ clock, pick }) => clock.advance(pick([1, 500, 16_000, 45_000])),

  // Does not wait, so the following steps run concurrently with the sync.
  startSync({ device }) {
    device.getServices().sync.syncNow();
  },

  async syncWithLostResponses({ device, proxy }) {
    proxy.setFaults({ isLosingResponses: true });
    await device.syncAll();
    proxy.setFaults({ isLosingResponses: false });
  },

  async updateApp({ device }) {
    await device.controls.kill();
    await device.controls.moveDocumentsDirectory();
    await device.restart();
  },
};
