// The Node half of one browser profile's platform. The browser names files by URL; the disk names them by file URI.
import { createCameraSource } from '../device/createCameraSource.js';
import { createCrypto } from '../device/createCrypto.js';
import { createDisk } from '../device/createDisk.js';
import { createFiles } from '../device/createFiles.js';
import { createImages } from '../device/createImages.js';
import { createPrinter } from '../device/createPrinter.js';
import { createTransfers } from '../device/createTransfers.js';
import { createTransferRegistry } from './createTransferRegistry.js';

const FREE_BYTES_BY_STORAGE_LEVEL = { normal: 32e9, low: 80e6, full: 0 };

/** @param filesUrl the URL under which the browser sees the directories `documents` and `cache` */
export async function createBridgedDevice({ directory, filesUrl, faultProxy, cameraDirectory }) {
  const disk = createDisk(directory);
  const files = createFiles(disk);
  const crypto = createCrypto(disk);
  const images = createImages(disk);
  const printer = createPrinter(disk);
  const transfers = createTransfers(disk, faultProxy.waitForLink);
  const transferRegistry = createTransferRegistry();
  const camera = await createCameraSource(disk, cameraDirectory);
  const containerUri = disk.getDocumentUri('..');

  function toFileUri(url) {
    if (!url.startsWith(`${filesUrl}/`)) throw new Error(`EACCES: permission denied, ${url} is outside ${filesUrl}`);
    return containerUri + url.slice(filesUrl.length);
  }

  function exposeFile(file) {
    return { ...file, uri: filesUrl + file.uri.slice(containerUri.length) };
  }

  function startTransfer({ direction, path, uri, ...options }) {
    if (!path.startsWith('/')) throw new Error(`path must start with "/", received ${path}`);
    const runTransfer = direction === 'upload' ? transfers.upload : transfers.download;
    const request = { ...options, url: faultProxy.url + path, uri: toFileUri(uri) };
    return transferRegistry.startTransfer((callbacks) => runTransfer({ ...request, ...callbacks }));
  }

  return {
    operations: {
      'files.exists': ({ uri }) => files.exists(toFileUri(uri)),
      'files.getByteCount': ({ uri }) => files.getByteCount(toFileUri(uri)),
      'files.readBase64': ({ uri }) => files.readBase64(toFileUri(uri)),
      'files.move': ({ from, to }) => files.move(toFileUri(from), toFileUri(to)),
      'files.copy': ({ from, to }) => files.copy(toFileUri(from), toFileUri(to)),
      'files.remove': ({ uri }) => files.remove(toFileUri(uri)),
      'files.removeDirectory': ({ uri }) => files.removeDirectory(toFileUri(uri)),
      'files.listFiles': ({ uri }) => files.listFiles(toFileUri(uri)),
      'files.excludeFromBackup': ({ uri }) => files.excludeFromBackup(toFileUri(uri)),
      'files.getFreeByteCount': () => files.getFreeByteCount(),
      'crypto.hashFile': ({ uri }) => crypto.hashFile(toFileUri(uri)),
      'crypto.hashText': ({ text }) => crypto.hashText(text),
      'images.getSize': ({ uri }) => images.getSize(toFileUri(uri)),
      'images.resize': async (options) => exposeFile(await images.resize({ ...options, uri: toFileUri(options.uri) })),
      'printer.printToFile': async ({ html }) => exposeFile(await printer.printToFile(html)),
      'camera.takePicture': async () => exposeFile(await camera.takePicture()),
      'transfers.start': startTransfer,
      'transfers.poll': ({ transferId }) => transferRegistry.pollTransfer(transferId),
      'transfers.abort': ({ transferId }) => transferRegistry.abortTransfer(transferId),
    },

    readBytes: (url) => files.readBytes(toFileUri(url)),
    writeBytes: (url, bytes) => files.writeBytes(toFileUri(url), bytes),
    getViewfinderPath: camera.getImagePath,

    setStorageLevel(level) {
      disk.controls.setDiskFull(level === 'full');
      disk.controls.setFreeByteCount(FREE_BYTES_BY_STORAGE_LEVEL[level]);
    },

    async close() {
      transferRegistry.abortAll();
      await printer.close();
    },
  };
}
