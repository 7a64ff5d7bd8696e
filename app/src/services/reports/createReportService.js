// Makes and opens reports. Making one has two steps, so that the user can be warned between them:
// `prepareReport` gathers a draft, and `generateReport` prints and stores it.
import { LIMITS, reportOptionsSchema } from '@workmark/domain';
import { t } from '../../i18n/i18n.js';
import { buildReportSnapshot, serialisePrintableContent } from '../../reports/buildReportSnapshot.js';
import { paginateReport } from '../../reports/paginateReport.js';
import { AppError } from '../errors.js';
import { getMemberName, listProjectReports } from '../store/selectors.js';
import { createUploadTask } from '../uploads/uploadTasks.js';
import { raceWithCancellation, throwIfCancelled } from './cancellation.js';
import { printReport } from './printReport.js';
import {
  filterSelectedPhotos,
  getInitialReportOptions,
  getReportRecords,
  OPTIONS_PREFERENCE_KEY,
  pickRememberedOptions,
} from './reportSelectors.js';
import { resolveReportImages } from './resolveReportImages.js';

// On a weak signal a sync can run until its request times out. The report goes ahead without it after this delay.
const SYNC_TIMEOUT_MS = 6000;

export function createReportService({ platform, store, api, sync, paths, photoFiles, logos }) {
  const { clock, crypto, files, network } = platform;

  async function syncRecordsAndLogo() {
    const isSynced = await sync.syncNow();
    if (isSynced) await logos.refreshLogo();
    return isSynced;
  }

  /** Resolves to whether a sync finished in time. */
  async function syncWithTimeout() {
    if (!(await network.isConnected())) return false;
    return new Promise((resolve, reject) => {
      const cancelTimer = clock.startTimer(() => resolve(false), SYNC_TIMEOUT_MS);
      syncRecordsAndLogo().then(resolve, reject).finally(cancelTimer);
    });
  }

  function resolveImages(request) {
    const { logoUri } = logos.state.getState();
    return raceWithCancellation(resolveReportImages({ files, photoFiles }, { ...request, logoUri }), request.signal);
  }

  function hashPrintableContent(records, photoIds) {
    return crypto.hashText(serialisePrintableContent(records, photoIds));
  }

  function getTimestamp() {
    return new Date(store.getCorrectedTimeMs()).toISOString();
  }

  /** Returns the `signOff` option for a signature made now. */
  function createSignOff({ name, strokes }) {
    return { name, strokes, signedAt: getTimestamp(), tzOffsetMin: clock.getUtcOffsetMin() };
  }

  function buildSnapshot({ records, options, images }) {
    const state = store.state.getState();
    const getUserName = (userId) => getMemberName(state, userId) ?? t('pdf.unknownUser');
    const issue = {
      reportId: crypto.createUuid(),
      generatedAt: getTimestamp(),
      tzOffsetMin: clock.getUtcOffsetMin(),
      preparedBy: getUserName(state.actor.userId),
      verifyUrl: `${platform.apiUrl}/verify`,
    };
    const { unavailablePhotoIds } = images;
    return buildReportSnapshot({ records, options, issue, unavailablePhotoIds, getUserName });
  }

  function countPages({ projectId, photos, options, images }) {
    const records = { ...getReportRecords(store.state.getState(), projectId), photos };
    return paginateReport(buildSnapshot({ records, options, images })).length;
  }

  /**
   * Syncs and downloads if the server can be reached, and returns the draft for `generateReport`.
   *
   * @param request.options Overrides of `getInitialReportOptions`.
   * @param request.onProgress Receives `{ step, completedCount, totalCount }`.
   */
  async function prepareReport({ projectId, options: overrides, signal, onProgress }) {
    const isSynced = await raceWithCancellation(syncWithTimeout(), signal);
    await store.loadProjectPhotos(projectId);

    const state = store.state.getState();
    const options = { ...getInitialReportOptions(state, projectId), ...overrides };
    const records = getReportRecords(state, projectId);
    const photos = filterSelectedPhotos(records.photos, options.photoSelection);
    if (photos.length > LIMITS.reportPhotoCount) {
      throw new AppError('too_many_photos', `photo count ${photos.length} exceeds ${LIMITS.reportPhotoCount}`);
    }
    const fields = reportOptionsSchema.parse({ ...options, photoIds: photos.map((photo) => photo.id) });
    await store.setPreference(OPTIONS_PREFERENCE_KEY, pickRememberedOptions(options));
    const contentSha256 = await hashPrintableContent(records, fields.photoIds);
    const images = await resolveImages({ photos, quality: options.quality, canDownload: isSynced, signal, onProgress });

    return {
      isSynced,
      images,
      records: { ...records, photos },
      options: { ...options, ...fields },
      fields: { ...fields, projectId, contentSha256, signedBy: options.signOff?.name },
    };
  }

  /** Resolves to the id of the new report. The record is written last, so a failure or cancellation leaves none. */
  async function generateReport(draft, { signal, onProgress } = {}) {
    const snapshot = buildSnapshot(draft);
    const printing = printReport(platform, { snapshot, images: draft.images, signal, onProgress });
    const { bytes, pageCount } = await raceWithCancellation(printing, signal);

    const { reportId, generatedAt } = snapshot;
    const uri = paths.getReportUri(reportId);
    try {
      await files.writeBytes(uri, bytes);
      const pdfSha256 = await crypto.hashFile(uri);
      throwIfCancelled(signal);
      await commitReport(reportId, {
        ...draft.fields,
        generatedAt,
        snapshot,
        pageCount,
        pdfSha256,
        pdfByteCount: bytes.length,
      });
    } catch (error) {
      await files.remove(uri);
      throw error;
    }
    return reportId;
  }

  function commitReport(reportId, fields) {
    const versions = listProjectReports(store.state.getState(), fields.projectId).map((report) => report.version);
    const mutation = {
      type: 'report.create',
      recordId: reportId,
      fields: { ...fields, version: Math.max(0, ...versions) + 1 },
    };
    const uploadTask = createUploadTask({
      id: reportId,
      kind: 'report',
      sha256: fields.pdfSha256,
      byteCount: fields.pdfByteCount,
    });
    return store.commit([mutation], { uploadTasks: [uploadTask] });
  }

  /** Resolves to the local PDF, downloading it if needed, or to null while only another device holds it. */
  async function getPdfUri(reportId, { signal, onProgress } = {}) {
    const uri = paths.getReportUri(reportId);
    if (await files.exists(uri)) return uri;

    const { pdfRemoteKey, pdfSha256 } = store.state.getState().reports.get(reportId);
    if (!pdfRemoteKey) return null;
    await api.downloadFile({ path: `/reports/${reportId}/pdf`, uri, sha256: pdfSha256, signal, onProgress });
    return uri;
  }

  async function isReportOutOfDate({ projectId, photoIds, contentSha256 }) {
    if (contentSha256 === null) return false;
    await store.loadProjectPhotos(projectId);
    const records = getReportRecords(store.state.getState(), projectId);
    return (await hashPrintableContent(records, photoIds)) !== contentSha256;
  }

  return { resolveImages, countPages, createSignOff, prepareReport, generateReport, getPdfUri, isReportOutOfDate };
}
