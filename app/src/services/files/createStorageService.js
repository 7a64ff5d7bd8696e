import { FILE_KIND_NAMES } from './workspacePaths.js';

/** Measures the workspace's files on this device and removes those that the server has confirmed. */
export function createStorageService({ platform: { files }, store, paths, photoFiles }) {
  async function listFiles() {
    const storedFiles = (await Promise.all(FILE_KIND_NAMES.map(paths.listStoredFiles))).flat();
    const photos = await store.readConfirmedPhotos([...new Set(storedFiles.map((file) => file.id))]);
    const { reports, uploadTasks } = store.state.getState();
    return storedFiles.map((file) => ({
      ...file,
      isConfirmed: Boolean(photos.get(file.id)?.remoteFile ?? reports.get(file.id)?.pdfRemoteKey),
      isPending: uploadTasks.has(file.id),
    }));
  }

  async function getUsage() {
    const storedFiles = await listFiles();
    return {
      totalBytes: sumByteCounts(storedFiles),
      freeableBytes: sumByteCounts(storedFiles.filter((file) => file.isConfirmed)),
      pendingBytes: sumByteCounts(storedFiles.filter((file) => file.isPending)),
      freeBytes: await files.getFreeByteCount(),
    };
  }

  async function freeUpSpace() {
    const confirmedFiles = (await listFiles()).filter((file) => file.isConfirmed);
    try {
      for (const file of confirmedFiles) await files.remove(file.uri);
    } finally {
      photoFiles.clearUriCache();
    }
    return sumByteCounts(confirmedFiles);
  }

  return { getUsage, freeUpSpace };
}

function sumByteCounts(storedFiles) {
  return storedFiles.reduce((total, file) => total + file.byteCount, 0);
}
