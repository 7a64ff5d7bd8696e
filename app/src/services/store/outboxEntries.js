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

export function listCreatedPhotoIds(entries) {
  return entries.filter(({ mutation }) => mutation.type === 'photo.create').map(({ mutation }) => mutation.recordId);
}

/** Returns an entry other than a `photo.create` unchanged. */
export function setCaptureProject(entry, projectId) {
  const { mutation } = entry;
  if (mutation.type !== 'photo.create') return entry;
  const fields = { ...mutation.fields, capture: { ...mutation.fields.capture, projectId } };
  return { ...entry, mutation: { ...mutation, fields } };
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
 * The photos of one project are also one group.
 *
 * @returns {{ id: string, code: string, entries: object[], mutationIds: string[] }[]} `code` is the first entry's.
 */
export function groupRejectedMutations(outbox) {
  const groups = [];
  const groupsByRecordId = new Map();
  for (const entry of outbox.filter(({ status }) => status === 'rejected')) {
    const { mutation } = entry;
    const sharedId = listReferencedIds(mutation).find((id) => groupsByRecordId.has(id));
    const group = groupsByRecordId.get(sharedId) ?? { id: entry.id, code: entry.code, entries: [], mutationIds: [] };
    if (!sharedId) groups.push(group);
    group.entries.push(entry);
    group.mutationIds.push(entry.id);
    if (mutation.type.endsWith('.create')) groupsByRecordId.set(mutation.recordId, group);
    if (mutation.type === 'photo.create') groupsByRecordId.set(mutation.fields.capture.projectId, group);
  }
  return groups;
}
