// Pure rules about outbox entries: `{ id, sequence, mutation, status, revision?, code? }`.
// `status` is 'pending' until the server answers, then 'applied' until a pull confirms it, or 'rejected'.
import { listReferencedIds, REJECTION_CODES } from '@workmark/domain';

export function toPendingEntry({ sequence, mutation }) {
  return { id: mutation.id, sequence, mutation, status: 'pending' };
}

/** The id of the upload task that must wait until `mutation` is applied, if there can be one. */
export function getUploadId({ type, recordId, fields }) {
  return type === 'photo.create' || type === 'report.create' ? recordId : fields.logoKey;
}

/** Rejected entries that lacked one of the records in `recordIds`, with the entries that depend on them. */
export function listUnblockedEntries(outbox, recordIds) {
  const isUnblocked = ({ code, mutation }) =>
    code === REJECTION_CODES.notFound && listReferencedIds(mutation).some((id) => recordIds.has(id));
  return groupRejectedMutations(outbox)
    .filter((group) => isUnblocked(group.entries[0]))
    .flatMap((group) => group.entries);
}

/**
 * Groups each rejected entry with the later ones that refer to a record that it would have created.
 *
 * @returns {{ id: string, code: string, entries: object[], mutationIds: string[] }[]} `code` is the first entry's.
 */
export function groupRejectedMutations(outbox) {
  const groups = [];
  const groupsByCreatedId = new Map();
  for (const entry of outbox.filter(({ status }) => status === 'rejected')) {
    const { mutation } = entry;
    const createdId = listReferencedIds(mutation).find((id) => groupsByCreatedId.has(id));
    const group = groupsByCreatedId.get(createdId) ?? { id: entry.id, code: entry.code, entries: [], mutationIds: [] };
    if (!createdId) groups.push(group);
    group.entries.push(entry);
    group.mutationIds.push(entry.id);
    if (mutation.type.endsWith('.create')) groupsByCreatedId.set(mutation.recordId, group);
  }
  return groups;
}
