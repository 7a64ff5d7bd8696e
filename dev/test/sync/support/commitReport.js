import { listProjectReports } from '@workmark/app/src/services/store/selectors.js';
import { createUploadTask } from '@workmark/app/src/services/uploads/uploadTasks.js';
import { buildReportFields } from '@workmark/domain/test/factories.js';
import { computeSha256 } from '@workmark/server/src/computeSha256.js';

/** Stores the project's next report with a few unique bytes as its PDF, because sync does not depend on printing. */
export async function commitReport(device, projectId) {
  const { crypto, files } = device.getPlatform();
  const { paths, store } = device.getServices();
  const id = crypto.createUuid();
  const bytes = Buffer.from(`%PDF-1.7 ${id}`);
  const sha256 = computeSha256(bytes);
  await files.writeBytes(paths.getReportUri(id), bytes);

  const version = listProjectReports(device.getState(), projectId).length + 1;
  const fields = buildReportFields({ projectId, version, pdfSha256: sha256 });
  const uploadTasks = [createUploadTask({ id, kind: 'report', sha256, byteCount: bytes.length })];
  await store.commit([{ type: 'report.create', recordId: id, fields }], { uploadTasks });
  return { id, sha256 };
}
