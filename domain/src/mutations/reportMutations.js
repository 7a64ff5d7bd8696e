import { requireRecord, requireUnusedId } from './preconditions.js';
import { buildProjectChanges } from './projectMutations.js';

export async function createReport({ recordId, fields, updatedAt }, context) {
  const { records, workspaceId, actor } = context;
  await requireUnusedId(records, 'report', recordId);
  const project = await requireRecord(records, 'project', fields.projectId);

  const version = (await records.getLatestReportVersion(project.id)) + 1;
  const requestedVersion = fields.version ?? version;
  const report = {
    ...fields,
    id: recordId,
    workspaceId,
    version,
    previousVersion: requestedVersion === version ? null : requestedVersion,
    summary: fields.summary ?? null,
    signedBy: fields.signedBy ?? null,
    generatedBy: actor.userId,
    generatedAt: fields.generatedAt ?? updatedAt,
    pdfRemoteKey: null,
    pdfReceivedAt: null,
  };

  // A project with a report cannot be deleted, so only the first report changes its project.
  const projectChanges = project.reportedAt
    ? []
    : await buildProjectChanges({ ...project, reportedAt: report.generatedAt, deletedAt: null }, context);
  return [...projectChanges, { type: 'report', record: report }];
}
