// Composes the services of one server, user and workspace.
import { createApiClient } from '../api/createApiClient.js';
import { ignoreFailure } from '../errors.js';
import { createEvidenceExportService } from '../files/createEvidenceExportService.js';
import { createFileSharing } from '../files/createFileSharing.js';
import { createStorageService } from '../files/createStorageService.js';
import { createWorkspacePaths } from '../files/workspacePaths.js';
import { createCaptureService } from '../photos/createCaptureService.js';
import { createPhotoFiles } from '../photos/createPhotoFiles.js';
import { createReportLinkService } from '../reports/createReportLinkService.js';
import { createReportService } from '../reports/createReportService.js';
import { openWorkspaceStore } from '../store/openWorkspaceStore.js';
import { createSyncService } from '../sync/createSyncService.js';
import { createUploadQueue } from '../uploads/createUploadQueue.js';
import { createTeamService } from './createTeamService.js';
import { openLogoService } from './openLogoService.js';

export async function openWorkspaceServices({ platform, scopeId, membership, token, onAuthError }) {
  const { workspaceId } = membership;
  const abortController = new AbortController();
  const api = createApiClient({ platform, token, workspaceId, signal: abortController.signal, onAuthError });
  const paths = createWorkspacePaths(platform.files, scopeId);
  const store = await openWorkspaceStore({ platform, scopeId, membership });
  const dependencies = { platform, api, paths, store };

  const photoFiles = createPhotoFiles(dependencies);
  const captures = createCaptureService({ ...dependencies, photoFiles });
  const logos = await openLogoService(dependencies);
  const sync = createSyncService({ ...dependencies, photoFiles, onSynced: handleSynced });
  const uploads = createUploadQueue({ ...dependencies, onUploaded: sync.scheduleSync });
  const storage = createStorageService({ ...dependencies, photoFiles });
  const fileSharing = createFileSharing(platform);

  function handleSynced() {
    uploads.resume();
    captures.resumeCaptures();
    ignoreFailure(logos.refreshLogo());
  }

  function start() {
    captures.resumeCaptures();
    sync.start();
    uploads.start();
  }

  /** Cancels network work and waits for the writes in progress. The store stays writable. */
  async function stop() {
    abortController.abort();
    await Promise.all([sync.stop(), uploads.stop(), captures.finishCaptures()]);
    await photoFiles.waitUntilIdle();
    await store.waitUntilIdle();
  }

  async function deleteLocalData() {
    await store.deleteDatabase();
    await platform.files.removeDirectory(paths.getRootUri());
  }

  /** Deletes everything except pending work. */
  async function deleteConfirmedData() {
    await storage.freeUpSpace();
    await store.clearConfirmedData();
  }

  return {
    workspaceId,
    api,
    paths,
    store,
    sync,
    uploads,
    captures,
    photoFiles,
    logos,
    storage,
    team: createTeamService({ api, sync }),
    fileSharing,
    evidenceExport: createEvidenceExportService({ ...dependencies, sync, fileSharing }),
    reportLinks: createReportLinkService({ ...dependencies, sync, uploads }),
    reports: createReportService({ ...dependencies, sync, photoFiles, logos }),
    start,
    stop,
    deleteLocalData,
    deleteConfirmedData,
  };
}
