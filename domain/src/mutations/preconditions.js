import { MutationRejectedError, REJECTION_CODES } from '../errors.js';

export async function requireRecord(records, type, id) {
  const record = await records.getRecord(type, id);
  if (!record) throw new MutationRejectedError(REJECTION_CODES.notFound, `${type} ${id} does not exist`);
  return record;
}

export async function requireUnusedId(records, type, id) {
  if (await records.getRecord(type, id)) {
    throw new MutationRejectedError(REJECTION_CODES.recordExists, `${type} ${id} already exists`);
  }
}

export function requirePermission(isPermitted, mutation, actor) {
  if (isPermitted) return;
  throw new MutationRejectedError(
    REJECTION_CODES.forbidden,
    `role ${actor.role} may not apply ${mutation.type} to ${mutation.recordId}`,
  );
}
