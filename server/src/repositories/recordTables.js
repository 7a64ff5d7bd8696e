// Where each type of synced record is stored, and how it maps to a row.
import { getReferenceKey } from '@workmark/domain';
import { createRowMapper } from './rowMapper.js';

const KEY_FIELDS = ['id', 'workspaceId'];
const EDIT_FIELDS = ['updatedAt', 'fieldUpdatedAt'];
const COMMON_FIELDS = [...KEY_FIELDS, ...EDIT_FIELDS, 'createdAt', 'deletedAt'];
const BRANDING_FIELDS = ['logoKey', 'accentColour', 'address', 'phone', 'email', 'website', 'regNumber', 'footer'];
const LOCATION_FIELDS = ['locationStatus', 'lat', 'lng', 'accuracyM', 'locationAgeMs', 'isLocationMocked'];
const REPORT_OPTION_FIELDS = ['layout', 'showLocation', 'showTimestamps', 'showEvidenceRecord', 'showPairs'];
const PDF_FIELDS = ['pageCount', 'pdfSha256', 'pdfByteCount', 'pdfRemoteKey', 'pdfReceivedAt'];

const workspaceMapper = createRowMapper(['id', 'name', 'nextRef', 'createdAt', ...BRANDING_FIELDS, ...EDIT_FIELDS]);
const memberMapper = createRowMapper([...KEY_FIELDS, 'userId', 'email', 'name', 'role', 'status', 'invitedAt']);
const customerMapper = createRowMapper([...COMMON_FIELDS, 'name', 'contactName', 'phone', 'email', 'notes']);
const siteMapper = createRowMapper([
  ...COMMON_FIELDS,
  'customerId',
  'line1',
  'line2',
  'town',
  'postcode',
  'lat',
  'lng',
]);
const projectMapper = createRowMapper([
  ...COMMON_FIELDS,
  'customerId',
  'siteId',
  'reference',
  'previousReference',
  'title',
  'jobDetails',
  'notes',
  'status',
  'createdBy',
  'reportedAt',
  'archivedAt',
]);
const captureMapper = createRowMapper([
  'id',
  'source',
  'capturedBy',
  'capturedAt',
  'tzOffsetMin',
  'clockOffsetMs',
  ...LOCATION_FIELDS,
  'deviceModel',
  'widthPx',
  'heightPx',
  'sha256',
]);
const annotationMapper = createRowMapper([
  'projectId',
  'stage',
  'caption',
  'includeInReport',
  'markup',
  'beforePhotoId',
  'deletedAt',
  'updatedBy',
  ...EDIT_FIELDS,
]);
const remoteFileMapper = createRowMapper(['remoteKey', 'byteCount', 'receivedAt', 'purgedAt']);
const reportMapper = createRowMapper([
  ...KEY_FIELDS,
  ...REPORT_OPTION_FIELDS,
  ...PDF_FIELDS,
  'projectId',
  'version',
  'previousVersion',
  'title',
  'summary',
  'photoIds',
  'signedBy',
  'snapshot',
  'contentSha256',
  'generatedBy',
  'generatedAt',
]);

const photoMapper = {
  columns: ['capture_project_id', ...captureMapper.columns, ...annotationMapper.columns, ...remoteFileMapper.columns],
  toRow: ({ capture, annotation, remoteFile }) => ({
    capture_project_id: capture.projectId,
    ...captureMapper.toRow(capture),
    ...annotationMapper.toRow(annotation),
    ...remoteFileMapper.toRow(remoteFile ?? {}),
  }),
  fromRow: (row) => ({
    id: row.id,
    capture: { projectId: row.capture_project_id, ...captureMapper.fromRow(row) },
    annotation: { photoId: row.id, ...annotationMapper.fromRow(row) },
    remoteFile: row.remote_key === null ? null : remoteFileMapper.fromRow(row),
  }),
};

function toProjectRow(project) {
  return { ...projectMapper.toRow(project), reference_key: getReferenceKey(project.reference) };
}

export const RECORD_TABLES = {
  workspace: { name: 'workspaces', workspaceColumn: 'id', ...workspaceMapper },
  member: { name: 'members', workspaceColumn: 'workspace_id', ...memberMapper },
  customer: { name: 'customers', workspaceColumn: 'workspace_id', ...customerMapper },
  site: { name: 'sites', workspaceColumn: 'workspace_id', ...siteMapper },
  project: { name: 'projects', workspaceColumn: 'workspace_id', ...projectMapper, toRow: toProjectRow },
  photo: { name: 'photos', workspaceColumn: 'workspace_id', ...photoMapper },
  report: { name: 'reports', workspaceColumn: 'workspace_id', ...reportMapper },
};

/** The column list of a query for many records. It leaves out a report's snapshot, which can take megabytes. */
export function formatListColumns(type) {
  return RECORD_TABLES[type].columns.filter((column) => column !== 'snapshot').join(', ');
}
