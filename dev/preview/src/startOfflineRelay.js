/**
 * Keeps the device's files usable under the emulated offline mode of DevTools and Playwright, which also blocks the
 * loopback bridge. The emulation does not apply to a shared worker, so a service worker repeats failed requests there.
 */
export async function startOfflineRelay() {
  new SharedWorker(`${location.origin}/relaySharedWorker.js`);
  await navigator.serviceWorker.register('/relayServiceWorker.js');
}
