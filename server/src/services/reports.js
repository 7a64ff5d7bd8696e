import { getTimestamp } from '../clock.js';
import { createNotFoundError } from '../errors.js';
import { getReportKey } from '../storage/blobKeys.js';
import { requireMatchingHash } from './blobs.js';
import { writeAsMember } from './lockWorkspace.js';
import { requireRecord } from './requireRecord.js';

export function createReportService({ database, clock, blobs }) {
  /** `receiveFile()` stages the request body. It is called only once the report is known to exist. */
  async function storePdf(membership, reportId, receiveFile) {
    const report = await requireRecord(database, membership.workspaceId, 'report', reportId);

    const file = await receiveFile();
    requireMatchingHash(file, report.pdfSha256, `report ${reportId}`);
    const pdfRemoteKey = getReportKey(membership.workspaceId, reportId);
    await blobs.storeFile(pdfRemoteKey, file);

    await writeAsMember(database, membership, async ({ records, saveRecord }) => {
      const currentReport = await records.getRecord('report', reportId);
      if (currentReport.pdfRemoteKey) return;
      await saveRecord('report', { ...currentReport, pdfRemoteKey, pdfReceivedAt: getTimestamp(clock) });
    });
    return { id: reportId, sha256: file.sha256 };
  }

  async function openPdf(workspaceId, reportId) {
    const report = await database.records.findRecord(workspaceId, 'report', reportId);
    if (!report?.pdfRemoteKey) throw createNotFoundError('PDF of report', reportId);
    return blobs.openBlob(report.pdfRemoteKey);
  }

  return { storePdf, openPdf };
}
