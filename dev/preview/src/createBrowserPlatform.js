import appPackage from '@workmark/app/package.json';
import { appState } from './appState.js';
import { callBridge } from './bridge.js';
import CameraView from './CameraView.js';
import { files } from './files.js';
import { imagePicker } from './imagePicker.js';
import { API_URL, fetchWhileOnline, network, transfers } from './network.js';
import Pager from './Pager.js';
import PdfView from './PdfView.js';
import { cameraPermission, locationPermission, openSettings } from './permissions.js';
import { sharing } from './sharing.js';
import { showSystemAlert } from './showSystemDialog.js';
import { secureStore, storage } from './storage.js';
import { watchPosition } from './watchPosition.js';

const clock = {
  now: () => Date.now(),
  getUtcOffsetMin: () => -new Date().getTimezoneOffset(),
  startTimer(callback, delayMs) {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};

async function openUrl(url) {
  await showSystemAlert({ title: 'Open in another app', message: url, actions: ['OK'] });
}

export function createBrowserPlatform() {
  return {
    apiUrl: API_URL,
    fetch: fetchWhileOnline,
    clock,
    storage,
    secureStore,
    crypto: {
      createUuid: () => crypto.randomUUID(),
      hashFile: (uri) => callBridge('crypto.hashFile', { uri }),
      hashText: (text) => callBridge('crypto.hashText', { text }),
    },
    files,
    transfers,
    images: {
      getSize: (uri) => callBridge('images.getSize', { uri }),
      resize: (options) => callBridge('images.resize', options),
    },
    imagePicker,
    camera: { ...cameraPermission, View: CameraView },
    location: { ...locationPermission, watchPosition },
    printer: { printToFile: (html) => callBridge('printer.printToFile', { html }) },
    PdfView,
    Pager,
    sharing,
    network,
    appState,
    device: { model: 'Browser preview', appVersion: appPackage.version, openSettings, openUrl },
    // A browser has neither haptics nor a splash screen.
    haptics: { triggerImpact() {} },
    splashScreen: { async hide() {} },
  };
}
