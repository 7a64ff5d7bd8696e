import { randomUUID } from 'node:crypto';
import { applyMutation, getReferenceKey, isPhotoDeleted, parseMutation } from '../src/index.js';
import { buildMutation, buildWorkspace } from './factories.js';

export const RECEIVED_AT = '2027-01-09T12:00:00.000Z';

/** A workspace in memory that stores the changes of each applied mutation. `initialRecords` lists records by type. */
export function createTestWorkspace(initialRecords = {}) {
  const workspace = buildWorkspace();
  const recordsByType = { workspace: [workspace], customer: [], site: [], project: [], photo: [], report: [] };
  Object.assign(recordsByType, initialRecords);
  const listProjects = () => recordsByType.project.filter((project) => !project.deletedAt);

  const records = {
    getRecord: (type, id) => recordsByType[type].find((record) => record.id === id) ?? null,
    findProjectByReferenceKey: (key) => listProjects().find(({ reference }) => getReferenceKey(reference) === key),
    hasCustomerProjects: (id) => listProjects().some(({ customerId }) => customerId === id),
    hasSiteProjects: (id) => listProjects().some(({ siteId }) => siteId === id),
    hasProjectPhotos: (id) =>
      recordsByType.photo.some((photo) => photo.annotation.projectId === id && !isPhotoDeleted(photo)),
    getLatestReportVersion: (id) => recordsByType.report.filter(({ projectId }) => projectId === id).length,
  };

  /** Resolves to the record that the mutation writes. */
  async function applyAndStore(type, { actor = { userId: randomUUID(), role: 'owner' }, ...overrides }) {
    const context = { records, workspaceId: workspace.id, actor, receivedAt: RECEIVED_AT };
    const changes = await applyMutation(parseMutation(buildMutation(type, overrides)), context);
    for (const change of changes) {
      const otherRecords = recordsByType[change.type].filter(({ id }) => id !== change.record.id);
      recordsByType[change.type] = [...otherRecords, change.record];
    }
    return changes.at(-1).record;
  }

  return { id: workspace.id, applyMutation: applyAndStore, getRecord: records.getRecord };
}
