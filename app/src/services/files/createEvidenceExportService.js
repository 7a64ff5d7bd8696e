import { AppError } from '../errors.js';
import { listProjectPhotos, listProjectReports } from '../store/selectors.js';

/** What the server holds of a project whose photos are loaded. */
export function summariseExport(state, projectId) {
  const photos = listProjectPhotos(state, projectId);
  const reports = listProjectReports(state, projectId);
  const photoSizes = photos.filter((photo) => photo.remoteFile).map((photo) => photo.remoteFile.byteCount);
  const reportSizes = reports.filter((report) => report.pdfRemoteKey).map((report) => report.pdfByteCount);
  return {
    photoCount: photoSizes.length,
    reportCount: reportSizes.length,
    missingCount: photos.length + reports.length - photoSizes.length - reportSizes.length,
    byteCount: [...photoSizes, ...reportSizes].reduce((total, byteCount) => total + byteCount, 0),
  };
}

export function createEvidenceExportService({ platform: { files }, api, store, sync, fileSharing }) {
  /** Downloads the project's archive to the cache under a readable name. Resolves to `{ uri, byteCount }`. */
  async function downloadExport(projectId, { signal, onProgress }) {
    // The archive must have this device's latest captions.
    await sync.syncOrThrow();
    await store.loadProjectPhotos(projectId);
    const state = store.state.getState();
    const { reference, title } = state.projects.get(projectId);
    const { byteCount } = summariseExport(state, projectId);

    await fileSharing.removeCopies();
    const freeByteCount = (await files.getFreeByteCount()) ?? Infinity;
    if (freeByteCount < byteCount) {
      throw new AppError('disk_full', `export needs ${byteCount} bytes, and ${freeByteCount} are free`);
    }
    const uri = fileSharing.createNamedUri(`${reference} ${title} evidence.zip`);
    await api.downloadFile({ path: `/projects/${projectId}/export`, uri, signal, onProgress });
    return { uri, byteCount: await files.getByteCount(uri) };
  }

  return { downloadExport };
}
