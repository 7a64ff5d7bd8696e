import { MutationRejectedError, REJECTION_CODES } from '../errors.js';
import { createEditableRecord, mergeFields } from '../mergeFields.js';
import { canDeleteRecords } from '../permissions.js';
import { getProjectStatus } from '../projects.js';
import { assignReference } from './assignReference.js';
import { restoreCustomer } from './customerMutations.js';
import { requirePermission, requireRecord, requireUnusedId } from './preconditions.js';

export async function createProject(mutation, context) {
  await requireUnusedId(context.records, 'project', mutation.recordId);
  const defaults = {
    id: mutation.recordId,
    workspaceId: context.workspaceId,
    siteId: null,
    reference: null,
    previousReference: null,
    jobDetails: null,
    notes: null,
    createdBy: context.actor.userId,
    createdAt: mutation.updatedAt,
    reportedAt: null,
    archivedAt: null,
    deletedAt: null,
  };
  const project = createEditableRecord(defaults, mutation);
  if (await hasSiteOfOtherCustomer(project, context)) throw createSiteMismatchError(project);
  return buildProjectChanges(project, context);
}

export async function updateProject(mutation, context) {
  const project = mergeFields(await requireRecord(context.records, 'project', mutation.recordId), mutation);
  await requireRecord(context.records, 'customer', project.customerId);
  if (await hasSiteOfOtherCustomer(project, context)) {
    if (project.siteId === mutation.fields.siteId) throw createSiteMismatchError(project);
    // The mutation changed the customer, and the stored site belongs to the previous one.
    project.siteId = null;
  }
  return project.deletedAt ? [toProjectChange(project)] : buildProjectChanges(project, context);
}

export async function deleteProject(mutation, { records, actor, receivedAt }) {
  requirePermission(canDeleteRecords(actor), mutation, actor);
  const project = await requireRecord(records, 'project', mutation.recordId);
  if ((await records.hasProjectPhotos(project.id)) || (await records.getLatestReportVersion(project.id)) > 0) {
    throw new MutationRejectedError(REJECTION_CODES.projectNotEmpty, `project ${project.id} has photos or reports`);
  }
  return [toProjectChange({ ...project, deletedAt: project.deletedAt ?? receivedAt })];
}

/** Returns the changes that undelete the project, or no change when it is not deleted. */
export async function restoreProject(projectId, context) {
  const project = await requireRecord(context.records, 'project', projectId);
  return project.deletedAt ? buildProjectChanges({ ...project, deletedAt: null }, context) : [];
}

/** Returns the changes that store `project` with a unique reference and an undeleted customer and site. */
export async function buildProjectChanges(project, context) {
  const customerChanges = await restoreCustomer(project.customerId, context);
  const site = await getProjectSite(project, context);
  const siteChanges = site?.deletedAt ? [{ type: 'site', record: { ...site, deletedAt: null } }] : [];
  const assignment = await assignReference(project, context);
  return [...assignment.workspaceChanges, ...customerChanges, ...siteChanges, toProjectChange(assignment.project)];
}

function toProjectChange(project) {
  return { type: 'project', record: { ...project, status: getProjectStatus(project) } };
}

async function getProjectSite(project, { records }) {
  return project.siteId ? requireRecord(records, 'site', project.siteId) : null;
}

async function hasSiteOfOtherCustomer(project, context) {
  const site = await getProjectSite(project, context);
  return site !== null && site.customerId !== project.customerId;
}

function createSiteMismatchError({ siteId, customerId }) {
  return new MutationRejectedError(
    REJECTION_CODES.siteCustomerMismatch,
    `site ${siteId} does not belong to customer ${customerId}`,
  );
}
