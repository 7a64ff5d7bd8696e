import { MutationRejectedError, REJECTION_CODES } from '../errors.js';
import { createEditableRecord, mergeFields } from '../mergeFields.js';
import { canDeleteRecords } from '../permissions.js';
import { requirePermission, requireRecord, requireUnusedId } from './preconditions.js';

export async function createCustomer(mutation, { records, workspaceId }) {
  await requireUnusedId(records, 'customer', mutation.recordId);
  const defaults = {
    id: mutation.recordId,
    workspaceId,
    contactName: null,
    phone: null,
    email: null,
    notes: null,
    createdAt: mutation.updatedAt,
    deletedAt: null,
  };
  return [{ type: 'customer', record: createEditableRecord(defaults, mutation) }];
}

export async function updateCustomer(mutation, { records }) {
  const customer = await requireRecord(records, 'customer', mutation.recordId);
  return [{ type: 'customer', record: mergeFields(customer, mutation) }];
}

export async function deleteCustomer(mutation, { records, actor, receivedAt }) {
  requirePermission(canDeleteRecords(actor), mutation, actor);
  const customer = await requireRecord(records, 'customer', mutation.recordId);
  if (await records.hasCustomerProjects(customer.id)) {
    throw new MutationRejectedError(REJECTION_CODES.customerHasProjects, `customer ${customer.id} has projects`);
  }
  return [{ type: 'customer', record: { ...customer, deletedAt: customer.deletedAt ?? receivedAt } }];
}

/** Returns the change that undeletes the customer, or no change when it is not deleted. */
export async function restoreCustomer(customerId, { records }) {
  const customer = await requireRecord(records, 'customer', customerId);
  return customer.deletedAt ? [{ type: 'customer', record: { ...customer, deletedAt: null } }] : [];
}
