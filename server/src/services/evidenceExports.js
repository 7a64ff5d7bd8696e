import { canExportEvidence } from '@workmark/domain';
import { getTimestamp } from '../clock.js';
import { requirePermission } from '../errors.js';
import { listArchiveEntries } from '../exports/listArchiveEntries.js';
import { writeZip } from '../exports/writeZip.js';
import { requireRecord } from './requireRecord.js';

export function createEvidenceExportService({ config, database, clock, blobs }) {
  /** Returns the project and `writeArchive(response)`, which sends its ZIP archive. */
  async function exportProject(membership, projectId) {
    requirePermission(canExportEvidence(membership), membership, 'export evidence');
    const { workspaceId } = membership;
    const project = await requireRecord(database, workspaceId, 'project', projectId);

    const entries = listArchiveEntries({
      project,
      workspace: await database.records.findRecord(workspaceId, 'workspace', workspaceId),
      members: await database.members.listMembers(workspaceId),
      photos: await database.evidence.listProjectPhotos(workspaceId, projectId),
      reports: await database.evidence.listProjectReports(workspaceId, projectId),
      exportedAt: getTimestamp(clock),
      verifyUrl: `${config.publicUrl}/verify`,
    });
    return { project, writeArchive: (response) => writeZip(entries, blobs.openBlob, response) };
  }

  return { exportProject };
}
