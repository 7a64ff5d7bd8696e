import { MutationRejectedError, REJECTION_CODES } from '../errors.js';
import { createEditableRecord, mergeFields } from '../mergeFields.js';
import { canDeleteRecords } from '../permissions.js';
import { restoreCustomer } from './customerMutations.js';
import { requirePermission, requireRecord, requireUnusedId } from './preconditions.js';

export async function createSite(mutation, context) {
  await requireUnusedId(context.records, 'site', mutation.recordId);
  const customerChanges = await restoreCustomer(mutation.fields.customerId, context);
  const defaults = {
    id: mutation.recordId,
    workspaceId: context.workspaceId,
    line2: null,
    postcode: null,
    lat: null,
    lng: null,
    createdAt: mutation.updatedAt,
    deletedAt: null,
  };
  return [...customerChanges, { type: 'site', record: createEditableRecord(defaults, mutation) }];
}

export async function updateSite(mutation, { records }) {
  const site = await requireRecord(records, 'site', mutation.recordId);
  return [{ type: 'site', record: mergeFields(site, mutation) }];
}

export async function deleteSite(mutation, { records, actor, receivedAt }) {
  requirePermission(canDeleteRecords(actor), mutation, actor);
  const site = await requireRecord(records, 'site', mutation.recordId);
  if (await records.hasSiteProjects(site.id)) {
    throw new MutationRejectedError(REJECTION_CODES.siteHasProjects, `site ${site.id} has projects`);
  }
  return [{ type: 'site', record: { ...site, deletedAt: site.deletedAt ?? receivedAt } }];
}
