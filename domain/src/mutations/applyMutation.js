import { createCustomer, deleteCustomer, updateCustomer } from './customerMutations.js';
import { createPhoto, deletePhoto, movePhoto, restorePhoto, updateAnnotation } from './photoMutations.js';
import { createProject, deleteProject, updateProject } from './projectMutations.js';
import { createReport } from './reportMutations.js';
import { createSite, deleteSite, updateSite } from './siteMutations.js';
import { updateWorkspace } from './workspaceMutations.js';

const HANDLERS = {
  'workspace.update': updateWorkspace,
  'customer.create': createCustomer,
  'customer.update': updateCustomer,
  'customer.delete': deleteCustomer,
  'site.create': createSite,
  'site.update': updateSite,
  'site.delete': deleteSite,
  'project.create': createProject,
  'project.update': updateProject,
  'project.delete': deleteProject,
  'photo.create': createPhoto,
  'photo.move': movePhoto,
  'photo.delete': deletePhoto,
  'photo.restore': restorePhoto,
  'annotation.update': updateAnnotation,
  'report.create': createReport,
};

/**
 * Read access to one workspace: SQL on the server, the local store on a device. Any method may return a promise.
 *
 * @typedef {object} RecordReader
 * @property {(type: string, id: string) => object | null} getRecord Includes deleted records.
 * @property {(referenceKey: string) => object | null} findProjectByReferenceKey Ignores deleted projects.
 * @property {(customerId: string) => boolean} hasCustomerProjects Ignores deleted projects.
 * @property {(siteId: string) => boolean} hasSiteProjects Ignores deleted projects.
 * @property {(projectId: string) => boolean} hasProjectPhotos By `annotation.projectId`; ignores deleted photos.
 * @property {(projectId: string) => number} getLatestReportVersion 0 when the project has no report.
 */

/**
 * Computes the effect of a mutation without writing it. Throws MutationRejectedError when a rule refuses it.
 *
 * @param mutation A result of `parseMutation`.
 * @param {{ records: RecordReader, workspaceId: string, actor: object, receivedAt: string }} context
 *   `mutation.updatedAt` is capped at `receivedAt`, so a fast clock cannot win later conflicts.
 * @returns {Promise<{ type: string, record: object }[]>} At least one changed record, parents before children.
 */
export function applyMutation(mutation, context) {
  const isFutureDated = Date.parse(mutation.updatedAt) > Date.parse(context.receivedAt);
  const updatedAt = isFutureDated ? context.receivedAt : mutation.updatedAt;
  return HANDLERS[mutation.type]({ ...mutation, updatedAt }, context);
}

/** The ids of the record that `mutation` writes and of the records that it refers to. */
export function listReferencedIds({ recordId, fields }) {
  return [recordId, fields.customerId, fields.siteId, fields.projectId, fields.capture?.projectId].filter(Boolean);
}
