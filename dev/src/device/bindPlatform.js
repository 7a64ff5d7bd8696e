// Builds the `platform` object of one app process from the parts of the simulated phone, which outlive the process.
import { createCrypto } from './createCrypto.js';
import { createFiles } from './createFiles.js';
import { createImages } from './createImages.js';
import { createTransfers } from './createTransfers.js';
import { fetchBuffered } from './httpRequests.js';

function bindNetwork({ disk, link }, appProcess) {
  const transfers = createTransfers(disk, link.waitForLink);
  const sendOverLink = (transfer) => (options) =>
    link.runRequest(options.signal, (signal) => transfer({ ...options, signal }));
  appProcess.addCleanup(link.abortRequests);

  return {
    fetch: appProcess.bindCall('fetch', (url, init) =>
      link.runRequest(init?.signal, (signal) => fetchBuffered(url, { ...init, signal })),
    ),
    transfers: appProcess.bindCapability('transfers', {
      upload: sendOverLink(transfers.upload),
      download: sendOverLink(transfers.download),
    }),
    network: {
      isConnected: appProcess.bindCall('network.isConnected', link.isConnected.getValue),
      subscribe: (listener) => appProcess.addCleanup(link.isConnected.subscribe(listener)),
    },
  };
}

function bindClock({ clock, timeSettings }, appProcess) {
  return {
    now: () => clock.now() + timeSettings.skewMs,
    getUtcOffsetMin: () => timeSettings.utcOffsetMin,
    startTimer(callback, delayMs) {
      const cancelTimer = appProcess.addCleanup(
        clock.startTimer(() => {
          cancelTimer();
          callback();
        }, delayMs),
      );
      return cancelTimer;
    },
  };
}

export function bindPlatform(phone, appProcess) {
  const { disk, systemUi, isAppActive } = phone;
  const { bindCapability, addCleanup } = appProcess;
  const { getDocumentUri, getCacheUri, ...fileOperations } = createFiles(disk);
  const { createUuid, ...hashOperations } = createCrypto(disk);

  return {
    ...bindNetwork(phone, appProcess),
    apiUrl: phone.apiUrl,
    clock: bindClock(phone, appProcess),
    storage: { openDatabase: (name) => bindCapability('storage', phone.storage.openDatabase(name)) },
    secureStore: bindCapability('secureStore', phone.secureStore),
    crypto: { createUuid, ...bindCapability('crypto', hashOperations) },
    files: { getDocumentUri, getCacheUri, ...bindCapability('files', fileOperations) },
    images: bindCapability('images', createImages(disk)),
    imagePicker: bindCapability('imagePicker', systemUi.imagePicker),
    camera: bindCapability('camera', systemUi.camera),
    location: bindCapability('location', systemUi.location),
    printer: bindCapability('printer', { printToFile: phone.printer.printToFile }),
    sharing: bindCapability('sharing', systemUi.sharing),
    appState: { isActive: isAppActive.getValue, subscribe: (listener) => addCleanup(isAppActive.subscribe(listener)) },
    device: { model: phone.model, appVersion: '1.0.0', ...bindCapability('device', systemUi.device) },
    haptics: { triggerImpact() {} },
    splashScreen: { async hide() {} },
  };
}
