// Record and mutation factories for the tests of every workspace.
import { randomUUID } from 'node:crypto';
import { createEditableRecord, createPhotoRecord, createWorkspaceRecord, getProjectStatus } from '../src/index.js';

export const DEFAULT_TIMESTAMP = '2027-01-08T10:00:00.000Z';

function buildEditableRecord(fields, { updatedAt = DEFAULT_TIMESTAMP, ...overrides }) {
  const defaults = { id: randomUUID(), workspaceId: randomUUID(), createdAt: DEFAULT_TIMESTAMP, deletedAt: null };
  return { ...createEditableRecord(defaults, { fields, updatedAt }), ...overrides };
}

export function buildWorkspace(overrides = {}) {
  const workspace = createWorkspaceRecord({ id: randomUUID(), name: 'Acme Electrical', createdAt: DEFAULT_TIMESTAMP });
  return { ...workspace, ...overrides };
}

export function buildMember(overrides = {}) {
  return {
    id: randomUUID(),
    workspaceId: randomUUID(),
    userId: randomUUID(),
    email: 'sam@acme.example',
    name: 'Sam Taylor',
    role: 'owner',
    status: 'active',
    invitedAt: DEFAULT_TIMESTAMP,
    ...overrides,
  };
}

export function buildCustomer(overrides = {}) {
  return buildEditableRecord(
    { name: 'J. Sample', contactName: null, phone: null, email: null, notes: null },
    overrides,
  );
}

export function buildSite(overrides = {}) {
  const fields = { line1: '14 Mill Lane', line2: null, town: 'Harrogate', postcode: 'HG1 2AB', lat: null, lng: null };
  return buildEditableRecord(fields, { customerId: randomUUID(), ...overrides });
}

export function buildProject(overrides = {}) {
  const fields = {
    title: 'Kitchen rewire',
    reference: 'P-0001',
    customerId: randomUUID(),
    siteId: null,
    jobDetails: null,
    notes: null,
    archivedAt: null,
  };
  const serverFields = { createdBy: randomUUID(), previousReference: null, reportedAt: null };
  const project = buildEditableRecord(fields, { ...serverFields, ...overrides });
  return { ...project, status: getProjectStatus(project) };
}

export function buildCapture(overrides = {}) {
  return {
    id: randomUUID(),
    projectId: randomUUID(),
    source: 'camera',
    capturedBy: randomUUID(),
    capturedAt: DEFAULT_TIMESTAMP,
    tzOffsetMin: 0,
    clockOffsetMs: 0,
    locationStatus: 'ok',
    lat: 53.99212,
    lng: -1.54181,
    accuracyM: 6,
    locationAgeMs: 1000,
    isLocationMocked: false,
    deviceModel: 'Pixel 8',
    widthPx: 4000,
    heightPx: 3000,
    sha256: 'a'.repeat(64),
    ...overrides,
  };
}

export function buildAnnotation({ updatedAt = DEFAULT_TIMESTAMP, ...fields } = {}) {
  return createEditableRecord(createPhotoRecord(buildCapture()).annotation, { fields, updatedAt });
}

/** `capture` and `annotation` are overrides of those parts. */
export function buildPhoto({ capture = {}, annotation = {}, remoteFile = null } = {}) {
  const photo = createPhotoRecord(buildCapture(capture));
  const { updatedAt = DEFAULT_TIMESTAMP, ...fields } = annotation;
  return { ...photo, annotation: createEditableRecord(photo.annotation, { fields, updatedAt }), remoteFile };
}

/** The `fields` of a `report.create` mutation. */
export function buildReportFields(overrides = {}) {
  return {
    projectId: randomUUID(),
    title: 'Kitchen rewire – completed works',
    layout: 'four',
    showLocation: true,
    showTimestamps: true,
    photoIds: [],
    pdfSha256: 'b'.repeat(64),
    snapshot: {},
    ...overrides,
  };
}

export function buildMutation(type, overrides = {}) {
  return { id: randomUUID(), type, recordId: randomUUID(), fields: {}, updatedAt: DEFAULT_TIMESTAMP, ...overrides };
}
